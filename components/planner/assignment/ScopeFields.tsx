import { useMemo, type ReactElement } from 'react';

import { FormCard } from '@/components/planner/FormCard';
import { createResourceOptions, createWbsOptions } from '@/components/planner/options';
import { Dropdown, SegmentedControl } from '@/components/ui';
import type { Project, WbsNode } from '@/domain/records';
import { useScopeCoverage } from '@/hooks/use-bulk-assignment';
import { text } from '@/locales';
import type { AssignmentScope } from '@/store/queries/assignment-scopes';
import type { ResourceWithUser } from '@/store/queries/people';

const assignText = text.planner.assign;
const KIND_OPTIONS = [
  { value: 'wbs', label: assignText.byWbs },
  { value: 'resource', label: assignText.byResource },
] as const;

interface ScopeFieldsProps {
  project: Project;
  nodes: WbsNode[];
  resources: ResourceWithUser[];
  scope: AssignmentScope;
  activityCount: number | undefined;
  onChange: (scope: AssignmentScope) => void;
}

export function ScopeFields({
  project,
  nodes,
  resources,
  scope,
  activityCount,
  onChange,
}: ScopeFieldsProps): ReactElement {
  const projectScope = { projectId: project.id, wbsId: project.wbsRootId, sourceResourceId: null };
  const assignedCounts = useScopeCoverage(projectScope).data?.assignedCounts ?? {};
  const sourceResources = resources.filter(({ resource }) => resource.id in assignedCounts);
  const wbsOptions = useMemo(() => createWbsOptions(nodes, text.planner.wbs.wholeProject), [nodes]);
  const hint = activityCount === undefined ? undefined : assignText.covers(activityCount);
  return (
    <FormCard>
      <SegmentedControl
        label={assignText.scope}
        options={KIND_OPTIONS}
        value={scope.wbsId === null ? 'resource' : 'wbs'}
        onChange={(kind) =>
          onChange(kind === 'wbs' ? projectScope : { ...projectScope, wbsId: null })
        }
      />
      {scope.wbsId === null ? (
        <Dropdown
          label={assignText.sourceResource}
          hint={scope.sourceResourceId === null ? assignText.sourceResourceHint : hint}
          options={createResourceOptions(sourceResources)}
          emptyMessage={assignText.noSourceResources}
          value={scope.sourceResourceId}
          onChange={(sourceResourceId) => onChange({ ...scope, sourceResourceId })}
        />
      ) : (
        <Dropdown
          label={text.planner.wbs.label}
          hint={hint}
          options={wbsOptions}
          value={scope.wbsId}
          onChange={(wbsId) => onChange({ ...scope, wbsId })}
        />
      )}
    </FormCard>
  );
}
