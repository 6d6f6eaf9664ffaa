import type { ReactElement } from 'react';

import {
  ActivityStatusTag,
  Card,
  EmptyState,
  Icon,
  Row,
  SectionHeader,
  Stack,
  Tag,
  Text,
} from '@/components/ui';
import { text } from '@/locales';
import type { RelatedActivity } from '@/store/queries/activity-children';
import type { ActivityDetail } from '@/store/queries/activity-detail';
import { formatDateRange } from '@/utils/format-date';
import { formatRelationship } from '@/utils/format-relationship';
import { joinDetails } from '@/utils/format-text';

const relatedText = text.activityDetail.related;

interface RelatedSectionProps {
  title: string;
  rows: RelatedActivity[];
  onOpenActivity: (activityId: string) => void;
}

function RelatedSection({ title, rows, onOpenActivity }: RelatedSectionProps): ReactElement | null {
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} count={rows.length} />
      {rows.map(({ relationship, activity, wbsName }) => (
        <Card key={relationship.id} onPress={() => onOpenActivity(activity.id)}>
          <Row>
            <Stack isFlexible>
              <Stack gap="none">
                <Text variant="cardTitle">{activity.name}</Text>
                <Text variant="caption">{joinDetails(activity.code, wbsName)}</Text>
                <Text variant="caption">
                  {text.activityDetail.header.planned(
                    formatDateRange(activity.plannedStart, activity.plannedFinish),
                  )}
                </Text>
              </Stack>
              <Row isWrapping>
                <ActivityStatusTag status={activity.status} />
                <Tag tone="info" icon="link-outline" label={formatRelationship(relationship)} />
              </Row>
            </Stack>
            <Icon name="chevron-forward" size={16} color="onSurfaceVariant" />
          </Row>
        </Card>
      ))}
    </>
  );
}

interface RelatedTabProps {
  detail: ActivityDetail;
  onOpenActivity: (activityId: string) => void;
}

export function RelatedTab({ detail, onOpenActivity }: RelatedTabProps): ReactElement {
  const { predecessors, successors } = detail;
  if (predecessors.length === 0 && successors.length === 0) {
    return (
      <EmptyState
        icon="git-branch-outline"
        title={relatedText.emptyTitle}
        message={relatedText.emptyMessage}
      />
    );
  }
  return (
    <>
      <RelatedSection
        title={relatedText.predecessors}
        rows={predecessors}
        onOpenActivity={onOpenActivity}
      />
      <RelatedSection
        title={relatedText.successors}
        rows={successors}
        onOpenActivity={onOpenActivity}
      />
      {!detail.hasFullAccess && <Text variant="caption">{relatedText.partial}</Text>}
    </>
  );
}
