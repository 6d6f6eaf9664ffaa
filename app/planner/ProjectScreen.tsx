import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { AddButton } from '@/components/planner/AddButton';
import { MissingRecordScreen } from '@/components/planner/MissingRecordScreen';
import { ProjectTree } from '@/components/planner/project/ProjectTree';
import { IconButton, NavigationBar, Screen } from '@/components/ui';
import { useProjectSummary } from '@/hooks/use-projects';
import { useWbsNodes } from '@/hooks/use-wbs';
import { text } from '@/locales';

export function ProjectScreen({ navigation, route }: ScreenProps<'Project'>): ReactElement {
  const { projectId } = route.params;
  const summaryQuery = useProjectSummary(projectId);
  const nodesQuery = useWbsNodes(projectId);
  if (!summaryQuery.data || !nodesQuery.data) {
    return <MissingRecordScreen query={summaryQuery.data ? nodesQuery : summaryQuery} />;
  }
  const actions = (
    <>
      <IconButton
        icon="create-outline"
        label={text.planner.project.editTitle}
        onPress={() => navigation.navigate('ProjectEditor', { projectId })}
      />
      <AddButton
        label={text.planner.activity.add}
        onPress={() => navigation.navigate('ActivityEditor', { projectId })}
      />
    </>
  );
  return (
    <Screen isScrollable={false} header={<NavigationBar actions={actions} />}>
      <ProjectTree summary={summaryQuery.data} nodes={nodesQuery.data} />
    </Screen>
  );
}
