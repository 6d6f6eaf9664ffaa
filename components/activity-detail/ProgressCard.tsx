import type { ReactElement } from 'react';

import { Banner, Card, SegmentedControl, Text } from '@/components/ui';
import { ACTIVITY_STATUSES, type Activity } from '@/domain/records';
import type { ProgressForm } from '@/hooks/use-progress-form';
import { text } from '@/locales';

import { PercentStepper } from './PercentStepper';

const PERCENT_PRESETS = [25, 50, 75, 90];
const statusText = text.activityDetail.status;

interface ProgressCardProps {
  activity: Activity;
  form: ProgressForm;
}

/** Explains an effect of the draft that the fields alone do not make clear. */
function DraftNotice({ activity, form }: ProgressCardProps): ReactElement | null {
  const { status, percentComplete } = form.progress;
  if (status === 'not_started' && activity.status !== 'not_started') {
    return <Banner tone="warning" icon="warning" message={statusText.reset} />;
  }
  if (status !== 'in_progress' || percentComplete < 100) {
    return null;
  }
  return activity.status === 'completed' ? (
    <Banner message={statusText.reopened} />
  ) : (
    <Banner
      tone="success"
      icon="checkmark-circle"
      message={statusText.completionOffer}
      action={{ label: statusText.complete, onPress: () => form.setStatus('completed') }}
    />
  );
}

export function ProgressCard({ activity, form }: ProgressCardProps): ReactElement {
  const isMilestone = activity.type === 'milestone';
  // A milestone takes no time, so it is in progress only if an import says so.
  const statuses = ACTIVITY_STATUSES.filter(
    (status) => !isMilestone || status !== 'in_progress' || status === activity.status,
  );
  return (
    <Card>
      <SegmentedControl
        label={statusText.label}
        options={statuses.map((value) => ({ value, label: text.common.activityStatus[value] }))}
        value={form.progress.status}
        isDisabled={!form.isEditable}
        onChange={form.setStatus}
      />
      {isMilestone ? (
        <Text variant="caption">{statusText.milestoneHint}</Text>
      ) : (
        <PercentStepper
          label={statusText.percent}
          percent={form.progress.percentComplete}
          percentText={form.percentText}
          presets={PERCENT_PRESETS}
          error={form.errors.percent}
          isDisabled={!form.isEditable}
          onChangePercent={form.setPercent}
          onChangeText={form.setPercentText}
        />
      )}
      {form.isEditable && <DraftNotice activity={activity} form={form} />}
    </Card>
  );
}
