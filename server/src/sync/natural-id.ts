import { parse as parseUuid, v5 as createUuidV5 } from 'uuid';
import { NATURAL_KEY_NAMESPACE } from '../../../domain/natural-keys';

const NAMESPACE_BYTES = parseUuid(NATURAL_KEY_NAMESPACE);

/** Passing bytes spares `uuid` its slower conversion of both strings, which an import notices. */
export function getNaturalId(key: string): string {
  return createUuidV5(Buffer.from(key), NAMESPACE_BYTES);
}
