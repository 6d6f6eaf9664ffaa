import type { ReactElement } from 'react';

import { IconBadge, Row, Stack, Text, type IconName } from '@/components/ui';
import type { Entity } from '@/domain/entities';
import { text } from '@/locales';
import type { ChangeSubject } from '@/store/database/schema/sync';
import { formatDate, formatDateWithWeekday } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-text';

interface ChangeHeadingProps {
  icon: IconName;
  entity: Entity;
  subject: ChangeSubject;
}

function formatSubjectDate(entity: Entity, date: string): string {
  return entity === 'timesheet' ? text.sync.weekOf(formatDate(date)) : formatDateWithWeekday(date);
}

/** Names the record that a conflict or a rejection is about. */
export function ChangeHeading({ icon, entity, subject }: ChangeHeadingProps): ReactElement {
  const { activity, recordName, date } = subject;
  const entityName = text.fields.entities[entity];
  const title = activity?.name ?? recordName ?? entityName;
  const details = joinDetails(
    activity?.code,
    activity?.wbsName,
    entity !== 'activity' && title !== entityName && entityName,
    recordName !== title && recordName,
    date && formatSubjectDate(entity, date),
  );
  return (
    <Row gap="md">
      <IconBadge icon={icon} tone="error" />
      <Stack gap="none" isFlexible>
        <Text variant="cardTitle">{title}</Text>
        {details ? <Text variant="caption">{details}</Text> : null}
      </Stack>
    </Row>
  );
}
