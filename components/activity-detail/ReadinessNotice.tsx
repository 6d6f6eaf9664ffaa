import type { ReactElement } from 'react';

import { Banner, ListCard, ListRow, SectionHeader, Tag } from '@/components/ui';
import { text } from '@/locales';
import type { AwaitedPredecessor } from '@/store/queries/readiness';
import { joinDetails } from '@/utils/format-text';

const MAX_ROW_COUNT = 3;
const readinessText = text.activityDetail.readiness;

interface ReadinessNoticeProps {
  awaitedPredecessors: AwaitedPredecessor[];
  onOpenActivity: (activityId: string) => void;
  onShowAll: () => void;
}

/** Says whether a not-started activity can start. It informs, and never blocks an update. */
export function ReadinessNotice({
  awaitedPredecessors,
  onOpenActivity,
  onShowAll,
}: ReadinessNoticeProps): ReactElement {
  const predecessorCount = awaitedPredecessors.length;
  if (predecessorCount === 0) {
    return (
      <Banner
        tone="success"
        icon="checkmark-circle"
        message={readinessText.ready}
        detail={readinessText.readyDetail}
      />
    );
  }
  return (
    <>
      <SectionHeader title={readinessText.waitingOn} count={predecessorCount} />
      <ListCard>
        {awaitedPredecessors.slice(0, MAX_ROW_COUNT).map((predecessor) => (
          <ListRow
            key={predecessor.id}
            title={predecessor.name}
            subtitle={joinDetails(predecessor.code, predecessor.wbsName)}
            trailing={
              <Tag
                tone="warning"
                icon="hourglass-outline"
                label={readinessText.awaitedEvent[predecessor.awaitedEvent]}
              />
            }
            onPress={() => onOpenActivity(predecessor.id)}
          />
        ))}
        {predecessorCount > MAX_ROW_COUNT && (
          <ListRow title={readinessText.showAll(predecessorCount)} onPress={onShowAll} />
        )}
      </ListCard>
    </>
  );
}
