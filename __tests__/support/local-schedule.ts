import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { buildActivity, buildAssignment, getLocalToday } from '@/dev/stack';
import { addDays } from '@/domain/dates';
import type { Entity } from '@/domain/entities';
import type { Activity, Progress, Role } from '@/domain/records';
import { saveRecordRows } from '@/store/database/record-rows';
import { users } from '@/store/database/schema/records';

import { renderDemoApp } from './app';
import { openDemoDevice, type Device } from './device';

type ProjectReference = { id: string; wbsRootId: string };

export function getDay(dayOffset: number) {
  return addDays(getLocalToday(), dayOffset);
}

/** Planned dates, in days from today. */
export function planDays(startOffset: number, finishOffset: number) {
  return { plannedStart: getDay(startOffset), plannedFinish: getDay(finishOffset) };
}

export function buildStartedProgress(daysAgo: number): Partial<Progress> {
  return { status: 'in_progress', actualStart: getDay(-daysAgo), percentComplete: 40 };
}

export function buildCompletedProgress(daysAgo: number): Progress {
  return {
    status: 'completed',
    actualStart: getDay(-daysAgo - 2),
    actualFinish: getDay(-daysAgo),
    percentComplete: 100,
    remainingHours: 0,
    completedAt: new Date(Date.now() - daysAgo * 86_400_000).toISOString(),
  };
}

/** Writes a schedule straight into a demo database, for tests that need no server. */
export class LocalSchedule {
  project: ProjectReference;

  private constructor(readonly device: Device) {}

  /** The schedule starts with one project, Riverside. */
  static async open() {
    const schedule = new LocalSchedule(await openDemoDevice());
    schedule.project = await schedule.addProject('Riverside');
    return schedule;
  }

  async addRecords(entity: Entity, records: object[]) {
    const defaults = { version: 0, versionId: null, isDeleted: false, pullGeneration: 0 };
    const rows = records.map((record) => ({ id: randomUUID(), ...defaults, ...record }));
    await this.device.session.runMutation(({ database }) => saveRecordRows(database, entity, rows));
    return rows.map((row) => row.id);
  }

  async addProject(name: string, overrides = {}) {
    const project = { id: randomUUID(), wbsRootId: randomUUID() };
    const workday = { workdayStartTime: '08:00', workdayEndTime: '16:00', hoursPerDay: 8 };
    await this.addRecords('project', [
      { ...project, ...workday, code: 'P', name, isArchived: false, ...overrides },
    ]);
    await this.addRecords('wbsNode', [
      { id: project.wbsRootId, projectId: project.id, code: 'P', name, seq: 0 },
    ]);
    return project;
  }

  async addWbsNode(name: string, parentId = this.project.wbsRootId) {
    const [id] = await this.addRecords('wbsNode', [
      { projectId: this.project.id, parentId, code: '1', name, seq: 1 },
    ]);
    return id;
  }

  addActivities(overridesList: Partial<Activity>[], project = this.project) {
    const updatedAt = new Date().toISOString();
    const activities = overridesList.map((overrides) => ({
      ...buildActivity(project).patch,
      updatedAt,
      ...overrides,
    }));
    return this.addRecords('activity', activities);
  }

  async assignUser(activityId: string, overrides = {}) {
    const { resourceId } = await this.device.session.runQuery(async ({ user }) => user);
    await this.addRecords('assignment', [
      { ...buildAssignment(activityId, resourceId).patch, actualUnits: 0, ...overrides },
    ]);
  }

  async setRole(role: Role) {
    await this.device.session.runMutation(({ database, user }) =>
      database.update(users).set({ role }).where(eq(users.id, user.id)),
    );
  }

  async renderApp() {
    await this.device.session.close();
    return renderDemoApp(this.device.services);
  }
}
