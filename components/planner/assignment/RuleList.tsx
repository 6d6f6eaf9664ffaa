import type { ReactElement } from 'react';

import { getResourceName } from '@/components/planner/options';
import { ResourceAvatar } from '@/components/planner/ResourceAvatar';
import { ListCard, ListRow, SectionHeader } from '@/components/ui';
import type { AssignmentRule, WbsNode } from '@/domain/records';
import { useAssignmentRules } from '@/hooks/use-bulk-assignment';
import { text } from '@/locales';
import type { ResourceWithUser } from '@/store/queries/people';

const assignText = text.planner.assign;

interface RuleListProps {
  projectId: string;
  nodes: WbsNode[];
  resources: ResourceWithUser[];
  onSelect: (rule: AssignmentRule) => void;
}

export function RuleList({
  projectId,
  nodes,
  resources,
  onSelect,
}: RuleListProps): ReactElement | null {
  const findResource = (id: string | null): ResourceWithUser | undefined =>
    resources.find(({ resource }) => resource.id === id);

  function describeScope(rule: AssignmentRule): string | undefined {
    const node = nodes.find(({ id }) => id === rule.wbsId);
    const source = findResource(rule.sourceResourceId);
    return node
      ? assignText.ruleByWbs(node.name)
      : source && assignText.ruleByResource(getResourceName(source));
  }

  // A rule outlives its deleted node or resource until the next pull.
  const rows = (useAssignmentRules(projectId).data ?? []).flatMap((rule) => {
    const person = findResource(rule.resourceId);
    const description = describeScope(rule);
    return person && description ? [{ rule, person, description }] : [];
  });
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={assignText.rules} count={rows.length} />
      <ListCard>
        {rows.map(({ rule, person, description }) => (
          <ListRow
            key={rule.id}
            title={getResourceName(person)}
            subtitle={description}
            leading={<ResourceAvatar row={person} />}
            onPress={() => onSelect(rule)}
          />
        ))}
      </ListCard>
    </>
  );
}
