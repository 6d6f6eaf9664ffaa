import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';

import { AddButton } from '@/components/planner/AddButton';
import { FieldUpdates } from '@/components/planner/home/FieldUpdates';
import { PlannerFigures } from '@/components/planner/home/PlannerFigures';
import { PlannerShortcuts } from '@/components/planner/home/PlannerShortcuts';
import { ProjectList } from '@/components/planner/home/ProjectList';
import { ReviewCard } from '@/components/timesheets/ReviewCard';
import { PageHeader, QueryBoundary, Screen } from '@/components/ui';
import { useProjectSummaries } from '@/hooks/use-projects';
import { usePullToRefresh } from '@/hooks/use-sync-status';
import { text } from '@/locales';

export function PlannerScreen(): ReactElement {
  const { navigate } = useNavigation();
  const query = useProjectSummaries();
  const refreshProps = usePullToRefresh();
  return (
    <Screen refreshControl={<RefreshControl {...refreshProps} />}>
      <PageHeader
        title={text.planner.title}
        actions={
          <AddButton
            label={text.planner.project.newTitle}
            onPress={() => navigate('ProjectEditor', {})}
          />
        }
      />
      <QueryBoundary query={query}>
        {(summaries) => (
          <>
            <PlannerFigures summaries={summaries} />
            <ReviewCard />
            <PlannerShortcuts />
            <ProjectList summaries={summaries} />
            <FieldUpdates />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
