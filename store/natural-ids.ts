import { v5 as createUuidV5 } from 'uuid';

import { NATURAL_KEY_NAMESPACE } from '@/domain/natural-keys';

/** `naturalKey` comes from one of the functions in domain/natural-keys.ts. */
export function getNaturalId(naturalKey: string): string {
  return createUuidV5(naturalKey, NATURAL_KEY_NAMESPACE);
}
