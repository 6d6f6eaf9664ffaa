import type { ReactElement } from 'react';

import { Button, Card, FieldError, Row, Stack, Text } from '@/components/ui';
import { useResolveConflict } from '@/hooks/use-sync-problems';
import { text } from '@/locales';
import type { Conflict } from '@/store/queries/sync-problems';
import { selectDisplayedFields, type NamesById } from '@/utils/field-values';
import { formatErrorCause } from '@/utils/format-text';

import { ChangeHeading } from './ChangeHeading';
import { ValuePanel } from './ValuePanel';

interface ConflictCardProps {
  conflict: Conflict;
  namesById: NamesById;
}

function describeAuthor(changedBy: Conflict['changedBy']): string {
  if (!changedBy) {
    return text.sync.changedOnServer;
  }
  return changedBy.name === null ? text.sync.changedByImport : text.sync.changedBy(changedBy.name);
}

export function ConflictCard({ conflict, namesById }: ConflictCardProps): ReactElement {
  const { mutate: resolveConflict, isPending, error } = useResolveConflict(conflict);
  const { changedBy } = conflict;
  const fields = selectDisplayedFields(conflict.differingFields);
  return (
    <Card>
      <Stack gap="md">
        <ChangeHeading icon="git-compare" entity={conflict.entity} subject={conflict.subject} />
        <Text variant="caption">{describeAuthor(changedBy)}</Text>
        {fields.length === 0 ? (
          <Text>{text.sync.sameValues}</Text>
        ) : (
          <Row align="stretch">
            <ValuePanel
              title={text.sync.yours}
              editedAt={conflict.editedAt}
              fields={fields}
              values={conflict.patch}
              namesById={namesById}
            />
            <ValuePanel
              title={text.sync.theirs}
              editedAt={changedBy?.changedAt}
              fields={fields}
              values={conflict.serverRecord ?? {}}
              namesById={namesById}
            />
          </Row>
        )}
        <FieldError message={error && formatErrorCause(error)} />
        <Row align="stretch">
          <Button
            isFlexible
            label={text.sync.keepMine}
            isDisabled={isPending}
            onPress={() => resolveConflict('mine')}
          />
          <Button
            isFlexible
            variant="secondary"
            label={text.sync.keepTheirs}
            isDisabled={isPending}
            onPress={() => resolveConflict('theirs')}
          />
        </Row>
      </Stack>
    </Card>
  );
}
