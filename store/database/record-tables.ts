import type { Entity, RecordByEntity } from '@/domain/entities';

import * as tables from './schema/records';

export const TABLE_BY_ENTITY = {
  organization: tables.organizations,
  user: tables.users,
  resource: tables.resources,
  project: tables.projects,
  wbsNode: tables.wbsNodes,
  activity: tables.activities,
  assignment: tables.assignments,
  assignmentRule: tables.assignmentRules,
  step: tables.steps,
  codeType: tables.codeTypes,
  activityCode: tables.activityCodes,
  udfDef: tables.udfDefs,
  udfValue: tables.udfValues,
  notebookTopic: tables.notebookTopics,
  document: tables.documents,
  relationship: tables.relationships,
  attachment: tables.attachments,
  star: tables.stars,
  timesheet: tables.timesheets,
  timeEntry: tables.timeEntries,
} satisfies { [E in Entity]: { $inferSelect: RecordByEntity[E] } };
