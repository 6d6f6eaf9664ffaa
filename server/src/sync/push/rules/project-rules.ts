import { validateAssignmentRule } from '../../../../../domain/activity-planning';
import { assertValid } from '../../../../../domain/rule-violation';
import { validateWbsDeletion, validateWbsParent } from '../../../../../domain/wbs';
import {
  allowDeletion,
  assertRule,
  authorizePlanner,
  getNoInitialValues,
  getReferencedRecord,
  isSetting,
} from './checks';
import type { EntityRules, PushContext } from './entity-rules';

export async function assertNodeInProject(
  context: PushContext,
  wbsId: string,
  projectId: string,
): Promise<void> {
  const node = await getReferencedRecord(context, 'wbsNode', wbsId);
  assertRule(node.projectId === projectId, {
    code: 'wbs_in_other_project',
    message: 'The WBS node belongs to another project',
  });
}

export const projectRules: EntityRules<'project'> = {
  immutableFields: ['wbsRootId'],
  requiredTextFields: ['name'],
  getInitialValues: ({ actor }) => ({ createdBy: actor.id }),
  authorize: authorizePlanner,
  async validate(context, { next, isNew }) {
    // The root node is created by the change that follows the project's.
    if (isNew && (await context.records.find('wbsNode', next.wbsRootId))) {
      await assertNodeInProject(context, next.wbsRootId, next.id);
    }
  },
};

export const wbsNodeRules: EntityRules<'wbsNode'> = {
  immutableFields: ['projectId'],
  requiredTextFields: ['name'],
  getInitialValues: getNoInitialValues,
  authorize: authorizePlanner,
  async validate(context, edit) {
    if (isSetting(edit, 'parentId')) {
      const project = await getReferencedRecord(context, 'project', edit.next.projectId);
      const nodes = await context.records.list('wbsNode', 'projectId', project.id);
      assertValid(validateWbsParent(edit.next, project.wbsRootId, nodes));
    }
  },
  async validateDeletion({ records }, node) {
    const children = await records.list('wbsNode', 'parentId', node.id);
    const activities = await records.list('activity', 'wbsId', node.id);
    assertValid(
      validateWbsDeletion({
        isRoot: node.parentId === null,
        childCount: children.length,
        activityCount: activities.length,
      }),
    );
  },
  async afterWrite({ records }, { next }) {
    if (next.isDeleted) {
      await records.deleteAll('assignmentRule', 'wbsId', next.id);
    }
  },
};

export const assignmentRuleRules: EntityRules<'assignmentRule'> = {
  immutableFields: ['projectId'],
  getInitialValues: getNoInitialValues,
  authorize: authorizePlanner,
  async validate(context, { next }) {
    assertValid(validateAssignmentRule(next));
    await getReferencedRecord(context, 'project', next.projectId);
    await getReferencedRecord(context, 'resource', next.resourceId);
    if (next.wbsId !== null) {
      await assertNodeInProject(context, next.wbsId, next.projectId);
    }
    if (next.sourceResourceId !== null) {
      await getReferencedRecord(context, 'resource', next.sourceResourceId);
    }
  },
  validateDeletion: allowDeletion,
};
