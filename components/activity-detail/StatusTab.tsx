import type { ReactElement } from 'react';

import { LogHoursCard } from '@/components/timesheets/LogHoursCard';
import { Banner } from '@/components/ui';
import type { Activity } from '@/domain/records';
import type { ProgressForm } from '@/hooks/use-progress-form';
import { text } from '@/locales';
import type { ActivityDetail } from '@/store/queries/activity-detail';
import { formatPercent } from '@/utils/format-number';
import { joinDetails } from '@/utils/format-text';

import { ActualsCard } from './ActualsCard';
import { ProgressCard } from './ProgressCard';
import { ReadinessNotice } from './ReadinessNotice';
import { ResourceList } from './ResourceList';

const statusText = text.activityDetail.status;

interface StatusTabProps {
  detail: ActivityDetail;
  form: ProgressForm;
  onOpenActivity: (activityId: string) => void;
  onShowRelated: () => void;
}

function formatProgress({ status, percentComplete }: Activity): string {
  return joinDetails(text.common.activityStatus[status], formatPercent(percentComplete));
}

export function StatusTab({
  detail,
  form,
  onOpenActivity,
  onShowRelated,
}: StatusTabProps): ReactElement {
  const { activity, hasFullAccess } = detail;
  const isSummary = activity.type === 'summary';
  return (
    <>
      {isSummary && detail.isEditable && (
        <Banner icon="lock-closed" message={statusText.summary} detail={statusText.summaryDetail} />
      )}
      {form.isChangedElsewhere && (
        <Banner
          tone="warning"
          icon="git-compare-outline"
          message={statusText.changedElsewhere}
          detail={statusText.changedElsewhereDetail(formatProgress(activity))}
          action={{ label: statusText.useTheirs, onPress: form.discardDraft }}
        />
      )}
      <ProgressCard activity={activity} form={form} />
      <ActualsCard detail={detail} form={form} />
      {hasFullAccess && !isSummary && activity.status === 'not_started' && (
        <ReadinessNotice
          awaitedPredecessors={detail.awaitedPredecessors}
          onOpenActivity={onOpenActivity}
          onShowAll={onShowRelated}
        />
      )}
      <LogHoursCard activityId={activity.id} />
      {hasFullAccess && <ResourceList detail={detail} />}
    </>
  );
}
