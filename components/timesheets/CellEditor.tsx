import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, Stack, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import type { CalendarDate } from '@/domain/dates';
import { DAILY_TOTAL_EXCEEDED } from '@/domain/hours';
import type { HoursDrafts } from '@/hooks/use-hours-drafts';
import { text } from '@/locales';
import type { GridActivity } from '@/store/queries/timesheet-grid';
import { formatDateWithWeekday } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-text';
import { findCell, type HoursDraft } from '@/utils/hours-drafts';

import { HoursStepper } from './HoursStepper';

interface CellEditorProps {
  activity: GridActivity;
  day: CalendarDate;
  drafts: HoursDrafts;
  onDone: () => void;
}

export function CellEditor({ activity, day, drafts, onDone }: CellEditorProps): ReactElement {
  const { violation, text: valueText } = findCell(drafts.cells, { activityId: activity.id, day });

  function createDraft(draftText: string): HoursDraft {
    return { activityId: activity.id, day, text: draftText, isAssigned: activity.isAssigned };
  }

  return (
    <Stack gap="none">
      <Row style={styles.titleRow}>
        <Stack gap="none" isFlexible>
          <Text variant="captionStrong" numberOfLines={1}>
            {activity.name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {joinDetails(formatDateWithWeekday(day), activity.code, activity.wbsName)}
          </Text>
        </Stack>
        <Button
          variant="text"
          label={text.common.done}
          onPress={onDone}
          style={styles.doneButton}
        />
      </Row>
      <HoursStepper
        valueText={valueText}
        // The screen's banner reports a day over the limit.
        error={violation === DAILY_TOTAL_EXCEEDED ? null : violation?.message}
        onType={(typedText) => drafts.setDraft(createDraft(typedText))}
        onPick={(pickedText) => void drafts.saveDrafts([createDraft(pickedText)])}
        onBlur={() => void drafts.saveDrafts()}
        onSubmitEditing={onDone}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  titleRow: { marginTop: -SPACING.xs },
  doneButton: { marginRight: -SPACING.lg },
});
