import type { ReactElement } from 'react';

import { ActivityStatusTag, DetailTitle, Row, Text } from '@/components/ui';
import { isActivityOverdue } from '@/domain/activity-filters';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';
import type { ActivityDetail } from '@/store/queries/activity-detail';
import { formatDateRange } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-text';

const headerText = text.activityDetail.header;

export function ActivityTitle({ detail }: { detail: ActivityDetail }): ReactElement {
  const { today } = useProfile();
  const { activity, project, wbsPath } = detail;
  const breadcrumb = [project.name, ...wbsPath.slice(-1)].join(' › ');
  const isOverdue = isActivityOverdue(activity, today);
  const plannedText = headerText.planned(
    formatDateRange(activity.plannedStart, activity.plannedFinish),
  );
  return (
    <DetailTitle overline={joinDetails(activity.code, breadcrumb)} title={activity.name}>
      <Row isWrapping>
        <ActivityStatusTag isPlain status={activity.status} />
        <Text variant="caption" color={isOverdue ? 'error' : undefined}>
          {joinDetails(plannedText, isOverdue && headerText.overdue)}
        </Text>
      </Row>
    </DetailTitle>
  );
}
