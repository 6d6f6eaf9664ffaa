import { useState, type ReactElement } from 'react';

import { DateField, ListCard, ListRow } from '@/components/ui';
import { useProfile } from '@/hooks/use-profile';
import type { ProgressForm } from '@/hooks/use-progress-form';
import { text } from '@/locales';
import type { ActivityDetail } from '@/store/queries/activity-detail';
import { formatWorkingDays } from '@/utils/format-duration';
import { formatHours } from '@/utils/format-number';

import { RemainingDurationSheet } from './RemainingDurationSheet';

const statusText = text.activityDetail.status;

interface ActualsCardProps {
  detail: ActivityDetail;
  form: ProgressForm;
}

function RemainingDurationRow({ detail, form }: ActualsCardProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { hoursPerDay } = detail.project;
  const { remainingHours, status } = form.progress;
  const isEditable = form.isEditable && status !== 'completed';
  const hoursText = formatHours(remainingHours);
  return (
    <>
      <ListRow
        title={statusText.remainingDuration}
        value={hoursText}
        hint={remainingHours > 0 ? formatWorkingDays(remainingHours, hoursPerDay) : undefined}
        aria-label={text.common.labelValue(statusText.remainingDuration, hoursText)}
        onPress={isEditable ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <RemainingDurationSheet
          initialHours={remainingHours}
          hoursPerDay={hoursPerDay}
          isLinkedToPercent={detail.activity.percentCompleteType === 'duration'}
          onConfirm={form.setRemainingHours}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function ActualsCard({ detail, form }: ActualsCardProps): ReactElement {
  const { today } = useProfile();
  const isMilestone = detail.activity.type === 'milestone';
  const dateProps = { variant: 'row', maximumDate: today, isDisabled: !form.isEditable } as const;
  return (
    <ListCard>
      {!isMilestone && (
        <DateField
          {...dateProps}
          label={statusText.actualStart}
          placeholder={statusText.notStarted}
          value={form.progress.actualStart}
          error={form.errors.actualStart}
          onChange={form.setActualStart}
        />
      )}
      <DateField
        {...dateProps}
        label={isMilestone ? statusText.actualDate : statusText.actualFinish}
        placeholder={isMilestone ? statusText.notReached : statusText.notFinished}
        value={form.progress.actualFinish}
        error={form.errors.actualFinish}
        onChange={form.setActualFinish}
      />
      {!isMilestone && <RemainingDurationRow detail={detail} form={form} />}
    </ListCard>
  );
}
