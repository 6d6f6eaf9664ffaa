import { activitiesText } from './en/activities';
import { activityDetailText } from './en/activity-detail';
import { authText } from './en/auth';
import { commonText } from './en/common';
import { demoText } from './en/demo';
import { documentsText } from './en/documents';
import { fieldsText } from './en/fields';
import { mapText } from './en/map';
import { mediaText } from './en/media';
import { plannerText } from './en/planner';
import { remindersText } from './en/reminders';
import { settingsText } from './en/settings';
import { shellText } from './en/shell';
import { syncText } from './en/sync';
import { timesheetsText } from './en/timesheets';

/** The text that users read. The messages of business rules are in domain/, beside each rule. */
export const text = {
  activities: activitiesText,
  activityDetail: activityDetailText,
  auth: authText,
  common: commonText,
  demo: demoText,
  documents: documentsText,
  fields: fieldsText,
  map: mapText,
  media: mediaText,
  planner: plannerText,
  reminders: remindersText,
  settings: settingsText,
  shell: shellText,
  sync: syncText,
  timesheets: timesheetsText,
};
