import type { Relationship } from '@/domain/records';
import { text } from '@/locales';

import { formatFieldValue } from './field-values';
import { formatHours } from './format-number';
import { joinDetails } from './format-text';

/** `Finish to start · 16 h lag`. Schedulers call a negative lag a lead. */
export function formatRelationship({
  type,
  lagHours,
}: Pick<Relationship, 'type' | 'lagHours'>): string {
  const { lag, lead } = text.activityDetail.related;
  const formatLag = lagHours < 0 ? lead : lag;
  return joinDetails(
    formatFieldValue('type', type),
    lagHours !== 0 && formatLag(formatHours(Math.abs(lagHours))),
  );
}
