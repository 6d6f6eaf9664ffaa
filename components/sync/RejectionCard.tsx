import type { ReactElement } from 'react';

import { Button, Card, FieldError, Row, Stack, Text } from '@/components/ui';
import { useResolveRejections } from '@/hooks/use-sync-problems';
import { text } from '@/locales';
import type { PendingChange } from '@/store/database/schema/sync';
import { selectDisplayedFields, type NamesById } from '@/utils/field-values';
import { formatErrorCause } from '@/utils/format-text';

import { ChangeHeading } from './ChangeHeading';
import { ValuePanel } from './ValuePanel';

interface RejectionCardProps {
  change: PendingChange;
  namesById: NamesById;
}

/** Leaves out empty values, and what the heading or the user's own identity already says. */
function listEnteredFields({ entity, patch }: PendingChange): string[] {
  const isOwnTime = entity === 'timeEntry' || entity === 'timesheet';
  const impliedFields = isOwnTime ? ['day', 'resourceId'] : [];
  return selectDisplayedFields(Object.keys(patch)).filter(
    (field) =>
      !impliedFields.includes(field) &&
      patch[field] !== null &&
      (field !== 'isDeleted' || patch.isDeleted),
  );
}

export function RejectionCard({ change, namesById }: RejectionCardProps): ReactElement {
  const {
    mutate: resolveRejection,
    isPending,
    error,
  } = useResolveRejections({ changeId: change.id });
  const fields = listEnteredFields(change);
  return (
    <Card>
      <Stack gap="md">
        <ChangeHeading icon="close-circle" entity={change.entity} subject={change.subject} />
        <Text variant="label" color="error">
          {change.errorMessage}
        </Text>
        {fields.length > 0 && (
          <Row>
            <ValuePanel
              title={text.sync.youEntered}
              editedAt={new Date(change.createdAt)}
              fields={fields}
              values={change.patch}
              namesById={namesById}
            />
          </Row>
        )}
        <FieldError message={error && formatErrorCause(error)} />
        <Row align="stretch">
          <Button
            isFlexible
            label={text.sync.retry}
            isDisabled={isPending}
            onPress={() => resolveRejection('retry')}
          />
          <Button
            isFlexible
            variant="secondary"
            label={text.sync.dismiss}
            isDisabled={isPending}
            onPress={() => resolveRejection('dismiss')}
          />
        </Row>
      </Stack>
    </Card>
  );
}
