import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';

import {
  EMPTY_FILTERS,
  type FilterChoice,
  type RecordFilterField,
} from '@/domain/activity-filters';
import { isPlanner } from '@/domain/permissions';
import { text } from '@/locales';
import { activities, projects, resources, wbsNodes } from '@/store/database/schema/records';
import type { StoreContext } from '@/store/store-context';
import { joinDetails } from '@/utils/format-text';
import { flattenWbsTree } from '@/utils/wbs-tree';

import { matchesFilters } from './activity-conditions';
import { resourceDisplayName } from './people';

export interface FilterOption extends FilterChoice {
  description?: string;
  depth?: number;
}

type OptionQuery = (context: StoreContext, isListed: SQL | undefined) => Promise<FilterOption[]>;

const collator = new Intl.Collator(undefined, { numeric: true });

function sortByLabel(options: FilterOption[]): FilterOption[] {
  return options.sort((first, second) => collator.compare(first.label, second.label));
}

const listProjectOptions: OptionQuery = async (context) => {
  const { database, user } = context;
  const listedProjectIds = database
    .select({ id: activities.projectId })
    .from(activities)
    .where(matchesFilters(context, EMPTY_FILTERS));
  const rows = await database
    .select()
    .from(projects)
    .where(
      isPlanner(user) ? eq(projects.isDeleted, false) : inArray(projects.id, listedProjectIds),
    );
  return sortByLabel(
    rows.map((project) => ({
      value: project.id,
      label: project.name,
      description: joinDetails(project.code, project.isArchived && text.activities.archived),
    })),
  );
};

/** Returns, in tree order, the nodes that have a listed activity in their subtree. */
const listWbsOptions: OptionQuery = async ({ database }, isListed) => {
  const usedNodes = await database
    .selectDistinct({ id: activities.wbsId })
    .from(activities)
    .where(isListed);
  const usedIds = new Set(usedNodes.map((node) => node.id));
  const nodes = await database
    .select({
      id: wbsNodes.id,
      parentId: wbsNodes.parentId,
      seq: wbsNodes.seq,
      code: wbsNodes.code,
      name: wbsNodes.name,
    })
    .from(wbsNodes)
    .where(eq(wbsNodes.isDeleted, false));
  const nodesById = new Map<string | null, (typeof nodes)[number]>(
    nodes.map((node) => [node.id, node]),
  );
  // Iterating a Set also visits the ids added meanwhile, so this reaches every ancestor.
  for (const id of usedIds) {
    usedIds.add(nodesById.get(id)?.parentId ?? id);
  }
  return flattenWbsTree(nodes.filter((node) => usedIds.has(node.id))).map((node) => ({
    value: node.id,
    label: node.name,
    description: joinDetails(node.code, nodesById.get(node.parentId)?.name),
    depth: node.depth,
  }));
};

const listLocationOptions: OptionQuery = async ({ database }, isListed) => {
  const rows = await database
    .selectDistinct({ location: activities.locationText })
    .from(activities)
    .where(and(ne(activities.locationText, ''), isListed));
  return sortByLabel(
    rows.flatMap(({ location }) => (location === null ? [] : { value: location, label: location })),
  );
};

const listPrimaryResourceOptions: OptionQuery = async ({ database }, isListed) => {
  const usedIds = database
    .select({ id: activities.primaryResourceId })
    .from(activities)
    .where(isListed);
  const options = await database
    .select({ value: resources.id, label: resourceDisplayName })
    .from(resources)
    .where(inArray(resources.id, usedIds));
  return sortByLabel(options);
};

const OPTION_QUERIES: Record<RecordFilterField, OptionQuery> = {
  project: listProjectOptions,
  wbs: listWbsOptions,
  location: listLocationOptions,
  primaryResource: listPrimaryResourceOptions,
};

/** Offers only the values that occur in the user's activities, within `project` if it is set. */
export function listFilterOptions(
  context: StoreContext,
  field: RecordFilterField,
  project: FilterChoice | null,
): Promise<FilterOption[]> {
  return OPTION_QUERIES[field](context, matchesFilters(context, { ...EMPTY_FILTERS, project }));
}
