import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, IconBadge, Row, Stack, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { HistoryItem } from '@/hooks/use-activity-history';
import { text } from '@/locales';
import { formatDateTime } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-text';
import type { FieldChange } from '@/utils/history-description';

const MAX_CHANGE_LINE_COUNT = 6;
const historyText = text.activityDetail.history;

function ChangeLine({ label, oldText, newText }: FieldChange): ReactElement {
  return (
    <Text
      variant="caption"
      numberOfLines={MAX_CHANGE_LINE_COUNT}
      aria-label={historyText.change(label, oldText, newText)}
    >
      {`${label}: `}
      {oldText !== null && `${oldText} → `}
      <Text variant="captionStrong">{newText}</Text>
    </Text>
  );
}

export function HistoryRow({ item }: { item: HistoryItem }): ReactElement {
  const { title, userName, changedAt, changes } = item;
  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      {userName ? <Avatar name={userName} /> : <IconBadge icon="download-outline" tone="info" />}
      <Stack isFlexible gap="xs">
        <Stack gap="none">
          <Text variant="bodyMedium">{title}</Text>
          <Text variant="caption">
            {joinDetails(userName ?? historyText.importAuthor, formatDateTime(changedAt))}
          </Text>
        </Stack>
        {changes.map((change) => (
          <ChangeLine key={change.label} {...change} />
        ))}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});
