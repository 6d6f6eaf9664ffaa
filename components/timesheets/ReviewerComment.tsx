import type { ReactElement } from 'react';

import { Card, Text } from '@/components/ui';
import type { Timesheet } from '@/domain/records';
import { formatDate, toCalendarDate } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-text';

const PREVIEW_LINE_COUNT = 4;

interface ReviewerCommentProps {
  timesheet: Timesheet;
  /** Lists show the start of a long comment; the timesheet's own screen shows all of it. */
  isFullLength?: boolean;
}

export function ReviewerComment({
  timesheet,
  isFullLength = false,
}: ReviewerCommentProps): ReactElement {
  const { reviewerComment, reviewedByName, reviewedAt } = timesheet;
  const reviewDate = reviewedAt && formatDate(toCalendarDate(new Date(reviewedAt)));
  return (
    <Card variant="inset">
      <Text numberOfLines={isFullLength ? undefined : PREVIEW_LINE_COUNT}>{reviewerComment}</Text>
      <Text variant="caption">{joinDetails(reviewedByName, reviewDate)}</Text>
    </Card>
  );
}
