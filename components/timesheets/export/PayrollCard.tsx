import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  Button,
  Card,
  DateField,
  Divider,
  FieldError,
  Figure,
  FigureRow,
  QueryBoundary,
  Row,
  SegmentedControl,
} from '@/components/ui';
import { addDays, type CalendarDate } from '@/domain/dates';
import {
  EXPORT_FORMATS,
  validateDateRange,
  validateXlsxRowCount,
  type DateRange,
} from '@/domain/exports';
import { getPeriod, type PeriodSettings } from '@/domain/timesheets';
import { usePayrollTotals, useSharePayroll } from '@/hooks/use-exports';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';
import { toCalendarDate, toLocalDate } from '@/utils/format-date';

const PRESET_NAMES = ['lastWeek', 'thisMonth', 'lastMonth'] as const;

function getMonthRange(day: CalendarDate): DateRange {
  const date = toLocalDate(day);
  return { from: toCalendarDate(startOfMonth(date)), to: toCalendarDate(endOfMonth(date)) };
}

function getPresetRanges(
  today: CalendarDate,
  settings: PeriodSettings,
): Record<(typeof PRESET_NAMES)[number], DateRange> {
  const lastWeek = getPeriod(addDays(getPeriod(today, settings).periodStart, -1), settings);
  const thisMonth = getMonthRange(today);
  return {
    lastWeek: { from: lastWeek.periodStart, to: lastWeek.periodEnd },
    thisMonth,
    lastMonth: getMonthRange(addDays(thisMonth.from, -1)),
  };
}

export function PayrollCard({ settings }: { settings: PeriodSettings }): ReactElement {
  const presets = getPresetRanges(useProfile().today, settings);
  const [range, setRange] = useState(presets.lastWeek);
  const totalsQuery = usePayrollTotals(range);
  const mutation = useSharePayroll(range);
  const exportText = text.timesheets.export;
  const rangeViolation = validateDateRange(range);
  const xlsxViolation = validateXlsxRowCount(totalsQuery.data?.approvedEntryCount ?? 0);
  const presetName = PRESET_NAMES.find(
    (name) => presets[name].from === range.from && presets[name].to === range.to,
  );
  return (
    <Card>
      <SegmentedControl
        label={exportText.dateRange}
        options={PRESET_NAMES.map((name) => ({ value: name, label: exportText[name] }))}
        value={presetName ?? null}
        onChange={(name) => setRange(presets[name])}
      />
      <View>
        <DateField
          variant="row"
          label={exportText.from}
          value={range.from}
          onChange={(from) => setRange({ ...range, from })}
        />
        <Divider />
        <DateField
          variant="row"
          label={exportText.to}
          value={range.to}
          error={rangeViolation?.message}
          onChange={(to) => setRange({ ...range, to })}
        />
        <Divider />
      </View>
      <QueryBoundary query={totalsQuery} skeleton={null}>
        {({ approvedHours, unapprovedHours }) => (
          <FigureRow>
            <Figure
              size="small"
              value={approvedHours}
              unit={text.common.hourUnit}
              label={exportText.approvedHours}
            />
            {unapprovedHours > 0 && (
              <Figure
                size="small"
                color="warning"
                value={unapprovedHours}
                unit={text.common.hourUnit}
                label={exportText.unapprovedHours}
              />
            )}
          </FigureRow>
        )}
      </QueryBoundary>
      <FieldError message={mutation.error?.message ?? xlsxViolation?.message} />
      <Row>
        {EXPORT_FORMATS.map((format) => (
          <Button
            key={format}
            isFlexible
            variant={format === 'xlsx' ? 'primary' : 'secondary'}
            label={exportText.share[format]}
            isDisabled={rangeViolation !== null || (format === 'xlsx' && xlsxViolation !== null)}
            isLoading={mutation.isPending && mutation.variables === format}
            onPress={() => mutation.mutate(format)}
          />
        ))}
      </Row>
    </Card>
  );
}
