import { useRef, useState, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { FormTitle } from '@/components/planner/FormTitle';
import { getResourceName } from '@/components/planner/options';
import { ChoiceRow, ListCard, NavigationBar, Screen, SectionHeader } from '@/components/ui';
import type { AssignmentRule, Project } from '@/domain/records';
import { useScopeCoverage } from '@/hooks/use-bulk-assignment';
import { useResources } from '@/hooks/use-people';
import { useProfile } from '@/hooks/use-profile';
import { useWbsNodes } from '@/hooks/use-wbs';
import { text } from '@/locales';
import type { AssignmentScope } from '@/store/queries/assignment-scopes';

import { AssignmentActions } from './AssignmentActions';
import { RuleList } from './RuleList';
import { ScopeFields } from './ScopeFields';

const assignText = text.planner.assign;

export function BulkAssignmentForm({
  project,
  wbsId,
}: {
  project: Project;
  wbsId: string;
}): ReactElement {
  const { isDemo } = useProfile();
  const scrollViewRef = useRef<ScrollView>(null);
  const [scope, setScope] = useState<AssignmentScope>({
    projectId: project.id,
    wbsId,
    sourceResourceId: null,
  });
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const nodes = useWbsNodes(project.id).data ?? [];
  const resources = useResources().data ?? [];
  const coverage = useScopeCoverage(scope).data;
  // The demo has one account, so its labor resources stand for people.
  const people = resources.filter(
    ({ resource, user }) => user || (isDemo && resource.type === 'labor'),
  );
  const selectedPeople = people.filter(({ resource }) => selectedIds.includes(resource.id));

  function togglePerson(id: string): void {
    setSelectedIds(
      selectedIds.includes(id)
        ? selectedIds.filter((otherId) => otherId !== id)
        : [...selectedIds, id],
    );
  }

  function selectRule(rule: AssignmentRule): void {
    setScope({ projectId: project.id, wbsId: rule.wbsId, sourceResourceId: rule.sourceResourceId });
    setSelectedIds([rule.resourceId]);
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={<NavigationBar />}
      footer={
        <AssignmentActions
          scope={scope}
          people={selectedPeople}
          coverage={coverage}
          onDone={() => setSelectedIds([])}
        />
      }
    >
      <FormTitle overline={project.name} title={assignText.title} />
      <ScopeFields
        project={project}
        nodes={nodes}
        resources={resources}
        scope={scope}
        activityCount={coverage?.activityCount}
        onChange={setScope}
      />
      <SectionHeader title={assignText.people} />
      <ListCard>
        {people.map((person) => {
          const { id } = person.resource;
          return (
            <ChoiceRow
              key={id}
              title={getResourceName(person)}
              subtitle={
                coverage &&
                assignText.coverage(coverage.assignedCounts[id] ?? 0, coverage.activityCount)
              }
              isSelected={selectedIds.includes(id)}
              onPress={() => togglePerson(id)}
            />
          );
        })}
      </ListCard>
      <RuleList projectId={project.id} nodes={nodes} resources={resources} onSelect={selectRule} />
    </Screen>
  );
}
