import type { RecordFields } from '@/domain/entities';
import type { Project } from '@/domain/records';
import { listWbsNodes } from '@/store/queries/wbs';
import type { StoreContext } from '@/store/store-context';

import { createChangedFieldEdits, savePlannerEdits, type FormInput } from './planner-edits';
import { createPutEdit } from './record-edits';

export type ProjectFields = Omit<RecordFields<'project'>, 'wbsRootId' | 'createdBy'>;

async function createProject(context: StoreContext, fields: ProjectFields): Promise<string> {
  const projectId = context.createId();
  const wbsRootId = context.createId();
  const { code, name } = fields;
  await savePlannerEdits(context, [
    createPutEdit('project', projectId, { ...fields, wbsRootId, createdBy: context.user.id }),
    createPutEdit('wbsNode', wbsRootId, { projectId, parentId: null, code, name, seq: 0 }),
  ]);
  return projectId;
}

/** Returns the project's id. A root WBS node that has the project's name is renamed with it. */
export async function saveProject(
  context: StoreContext,
  { original, fields }: FormInput<Project, ProjectFields>,
): Promise<string> {
  const trimmedFields = { ...fields, code: fields.code.trim(), name: fields.name.trim() };
  if (!original) {
    return createProject(context, trimmedFields);
  }
  const nodes = await listWbsNodes(context, original.id);
  const root = nodes.find(({ id, name }) => id === original.wbsRootId && name === original.name);
  await savePlannerEdits(context, [
    ...createChangedFieldEdits('project', original, trimmedFields),
    ...(root ? createChangedFieldEdits('wbsNode', root, { name: trimmedFields.name }) : []),
  ]);
  return original.id;
}
