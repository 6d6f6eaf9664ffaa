import type { DropdownOption } from '@/components/ui';
import type { WbsNode } from '@/domain/records';
import { text } from '@/locales';
import type { ResourceWithUser } from '@/store/queries/people';
import { formatFieldValue } from '@/utils/field-values';
import { joinDetails } from '@/utils/format-text';
import { flattenWbsTree, getWbsPaths } from '@/utils/wbs-tree';

/** Labels a role, or a type of activity, resource, field or relationship. */
export function formatEnumValue(value: string): string {
  return formatFieldValue('type', value);
}

export function createEnumOptions<Value extends string>(
  values: readonly Value[],
): DropdownOption<Value>[] {
  return values.map((value) => ({ value, label: formatEnumValue(value) }));
}

/** Schedules repeat node names, so each option also names its parent. */
export function createWbsOptions(nodes: WbsNode[], rootLabel: string): DropdownOption<string>[] {
  const namesById = new Map<string | null, string>(nodes.map(({ id, name }) => [id, name]));
  const pathsById = getWbsPaths(nodes);
  return flattenWbsTree(nodes).map(({ id, parentId, name, depth }) => ({
    value: id,
    label: depth === 0 ? rootLabel : name,
    description:
      depth === 0
        ? undefined
        : joinDetails(
            text.planner.wbs.path(pathsById.get(id) ?? ''),
            depth > 1 && namesById.get(parentId),
          ),
    depth,
  }));
}

export function getResourceName({ resource, user }: ResourceWithUser): string {
  return user?.name ?? resource.name;
}

export function describeResource({ resource, user }: ResourceWithUser): string {
  return user
    ? joinDetails(formatEnumValue(user.role), user.email)
    : joinDetails(formatEnumValue(resource.type), resource.code);
}

export function createResourceOptions(resources: ResourceWithUser[]): DropdownOption<string>[] {
  return resources.map((row) => ({
    value: row.resource.id,
    label: getResourceName(row),
    description: describeResource(row),
  }));
}
