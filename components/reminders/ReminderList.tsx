import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  ConfirmSheet,
  IconBadge,
  IconButton,
  ListCard,
  Row,
  Stack,
  Tag,
  Text,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useDeleteReminder } from '@/hooks/use-reminders';
import { text } from '@/locales';
import type { ReminderItem } from '@/store/queries/reminders';
import { formatErrorCause, joinDetails } from '@/utils/format-text';

import { formatReminderTime } from './format-reminder';

const BADGE_BY_TARGET_TYPE = {
  activity_start: { icon: 'play', tone: 'accent' },
  activity_finish: { icon: 'flag', tone: 'success' },
  timesheet_due: { icon: 'time', tone: 'warning' },
} as const;

function describeOffset({ target, offsetMinutes }: ReminderItem): string {
  return text.reminders.describeOffset(target.targetType, offsetMinutes);
}

function describeReminder(item: ReminderItem): string {
  return joinDetails(item.target.name, describeOffset(item));
}

interface ReminderRowProps {
  item: ReminderItem;
  isTargetShown: boolean;
  onDelete: () => void;
}

function ReminderRow({ item, isTargetShown, onDelete }: ReminderRowProps): ReactElement {
  const { target, status } = item;
  const { icon, tone } = BADGE_BY_TARGET_TYPE[target.targetType];
  return (
    <Row gap="md" style={styles.row}>
      <IconBadge icon={icon} tone={status === 'passed' ? 'neutral' : tone} />
      <Stack gap="none" isFlexible accessible>
        <Text variant="bodyStrong">{formatReminderTime(item.alarmTime)}</Text>
        {isTargetShown && <Text variant="bodyMedium">{target.name}</Text>}
        <Text variant="caption">
          {joinDetails(describeOffset(item), isTargetShown && target.details)}
        </Text>
        {status === 'not_scheduled' && (
          <Tag
            label={text.reminders.notScheduled}
            tone="warning"
            icon="notifications-off-outline"
            style={styles.tag}
          />
        )}
      </Stack>
      <IconButton
        icon="trash-outline"
        color="onSurfaceVariant"
        label={text.reminders.deleteReminder(describeReminder(item))}
        onPress={onDelete}
        style={styles.deleteButton}
      />
    </Row>
  );
}

interface ReminderListProps {
  items: ReminderItem[];
  /** False where the screen already names the one target. */
  isTargetShown?: boolean;
}

export function ReminderList({ items, isTargetShown = true }: ReminderListProps): ReactElement {
  const deletion = useDeleteReminder();
  const [idToDelete, setIdToDelete] = useState<string | null>(null);
  const itemToDelete = items.find((item) => item.id === idToDelete);
  return (
    <>
      <ListCard>
        {items.map((item) => (
          <ReminderRow
            key={item.id}
            item={item}
            isTargetShown={isTargetShown}
            onDelete={() => setIdToDelete(item.id)}
          />
        ))}
      </ListCard>
      {itemToDelete && (
        <ConfirmSheet
          isVisible
          isDestructive
          title={text.reminders.deleteTitle}
          message={describeReminder(itemToDelete)}
          confirmLabel={text.common.delete}
          isLoading={deletion.isPending}
          error={deletion.error && formatErrorCause(deletion.error)}
          onConfirm={() => deletion.mutate(itemToDelete.id)}
          onCancel={() => setIdToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  tag: { alignSelf: 'flex-start', marginTop: SPACING.xs },
  deleteButton: { marginLeft: -SPACING.sm, marginRight: -SPACING.md },
});
