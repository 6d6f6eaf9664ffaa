import type { PgTable } from 'drizzle-orm/pg-core';
import type { Entity, RecordByEntity } from '../../../domain/entities';
import * as details from './schema/activity-details';
import { organizations, resources, users } from './schema/people';
import * as schedule from './schema/schedule';
import { timeEntries, timesheets } from './schema/timesheets';

/**
 * The table of each entity. These tables have no foreign keys: rows are never removed, and the
 * rules check each reference before it is written.
 */
export const TABLE_BY_ENTITY: { [E in Entity]: PgTable & { $inferSelect: RecordByEntity[E] } } = {
  organization: organizations,
  user: users,
  resource: resources,
  project: schedule.projects,
  wbsNode: schedule.wbsNodes,
  activity: schedule.activities,
  assignment: schedule.assignments,
  assignmentRule: schedule.assignmentRules,
  step: details.steps,
  codeType: details.codeTypes,
  activityCode: details.activityCodes,
  udfDef: details.udfDefs,
  udfValue: details.udfValues,
  notebookTopic: details.notebookTopics,
  document: details.documents,
  relationship: schedule.relationships,
  attachment: details.attachments,
  star: details.stars,
  timesheet: timesheets,
  timeEntry: timeEntries,
};
