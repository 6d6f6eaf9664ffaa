import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Icon, ListRow, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { text } from '@/locales';
import type { ReviewItem } from '@/store/queries/timesheet-approvals';
import { formatDateRange } from '@/utils/format-date';
import { formatHours } from '@/utils/format-number';
import { joinDetails } from '@/utils/format-text';

interface ReviewRowProps {
  item: ReviewItem;
  isSelected: boolean;
  /** Absent when the row cannot be selected. */
  onToggle?: () => void;
}

export function ReviewRow({ item, isSelected, onToggle }: ReviewRowProps): ReactElement {
  const navigation = useNavigation();
  const { ownerName, totalHours, dayCount } = item;
  const { periodStart, periodEnd, resourceId } = item.timesheet;
  const range = formatDateRange(periodStart, periodEnd);
  const checkbox = onToggle && (
    <Touchable
      role="checkbox"
      aria-label={text.timesheets.approvals.selectTimesheet(ownerName, range)}
      aria-checked={isSelected}
      onPress={onToggle}
      style={styles.checkbox}
    >
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        size={24}
        color={isSelected ? 'accent' : 'outline'}
      />
    </Touchable>
  );
  return (
    <ListRow
      hasChevron
      aria-label={joinDetails(ownerName, range, formatHours(totalHours))}
      title={ownerName}
      subtitle={
        dayCount > 0 ? text.timesheets.approvals.daysWorked(dayCount) : text.timesheets.noHours
      }
      value={formatHours(totalHours)}
      leadingControl={checkbox}
      leading={!checkbox && <Avatar name={ownerName} tone="info" />}
      onPress={() => navigation.navigate('TimesheetReview', { periodStart, resourceId })}
    />
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -SPACING.md,
  },
});
