import { createActivityDraft } from '@/components/planner/editor/create-activity-draft';
import { createProjectDraft } from '@/components/planner/project/project-draft';
import { saveActivityPlan } from '@/store/mutations/activity-plan';
import { saveResource } from '@/store/mutations/people';
import { saveProject } from '@/store/mutations/projects';
import { saveWbsNode } from '@/store/mutations/wbs';
import { getActivityPlan } from '@/store/queries/activity-plan';
import { listResources } from '@/store/queries/people';
import { findProject } from '@/store/queries/projects';
import { listWbsNodes } from '@/store/queries/wbs';

import type { Device } from './device';

/** Drives the planner's mutations on `device` with the values that its forms start with. */
export class Planning {
  constructor(readonly device: Device) {}

  async addProject(name = 'Riverside Pump Station') {
    const { hoursPerDayText, ...defaults } = createProjectDraft(undefined);
    const fields = { ...defaults, name, code: 'RPS', hoursPerDay: Number(hoursPerDayText) };
    return this.device.runQuery(
      findProject,
      await this.device.runMutation(saveProject, { fields }),
    );
  }

  listNodes(project) {
    return this.device.runQuery(listWbsNodes, project.id);
  }

  async addNode(project, name, parentId = project.wbsRootId) {
    const parent = (await this.listNodes(project)).find(({ id }) => id === parentId);
    await this.device.runMutation(saveWbsNode, { target: { parent }, name, code: '1' });
    return (await this.listNodes(project)).find((node) => node.name === name);
  }

  async addResource(name) {
    await this.device.runMutation(saveResource, { fields: { name, code: '', type: 'labor' } });
    const rows = await this.device.runQuery(listResources);
    return rows.find(({ resource }) => resource.name === name).resource;
  }

  getPlan(activityId) {
    return this.device.runQuery(getActivityPlan, { activityId });
  }

  /** Saves the form that opened with `plan`, with `changes`, and returns the saved plan. */
  async savePlan(plan, changes) {
    await this.device.session.runMutation((context) =>
      saveActivityPlan(context, {
        plan,
        draft: { ...createActivityDraft(plan, context), ...changes },
      }),
    );
    return this.getPlan(plan.activityId);
  }

  async addActivity(project, changes = {}) {
    const plan = await this.device.runQuery(getActivityPlan, { projectId: project.id });
    return this.savePlan(plan, { name: 'Pour base slab', ...changes });
  }

  createStep(name, weight = 1) {
    return { id: this.device.services.crypto.createUuid(), name, description: '', weight };
  }

  createPredecessor({ activity }, type = 'FS') {
    return { id: this.device.services.crypto.createUuid(), type, lagHours: 0, activity };
  }
}
