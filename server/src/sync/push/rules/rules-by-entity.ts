import type { Entity } from '../../../../../domain/entities';
import {
  assignmentRules,
  attachmentRules,
  documentRules,
  notebookTopicRules,
  starRules,
  stepRules,
} from './activity-child-rules';
import { activityRules } from './activity-rules';
import { activityCodeRules, codeTypeRules, udfDefRules, udfValueRules } from './definition-rules';
import type { EntityRules } from './entity-rules';
import { organizationRules, resourceRules, userRules } from './people-rules';
import { assignmentRuleRules, projectRules, wbsNodeRules } from './project-rules';
import { relationshipRules } from './relationship-rules';
import { timeEntryRules, timesheetRules } from './timesheet-rules';

export const RULES_BY_ENTITY: { [E in Entity]: EntityRules<E> } = {
  organization: organizationRules,
  user: userRules,
  resource: resourceRules,
  project: projectRules,
  wbsNode: wbsNodeRules,
  activity: activityRules,
  assignment: assignmentRules,
  assignmentRule: assignmentRuleRules,
  step: stepRules,
  codeType: codeTypeRules,
  activityCode: activityCodeRules,
  udfDef: udfDefRules,
  udfValue: udfValueRules,
  notebookTopic: notebookTopicRules,
  document: documentRules,
  relationship: relationshipRules,
  attachment: attachmentRules,
  star: starRules,
  timesheet: timesheetRules,
  timeEntry: timeEntryRules,
};
