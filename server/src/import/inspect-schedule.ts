import type { CalendarDate } from '../../../domain/dates';
import type { ActivityStatus } from '../../../domain/records';
import { getRequired, indexByKey } from './collections';
import { getDatePart } from './local-date-time';
import type { Schedule } from './schedule';

type CountedList =
  | 'projects'
  | 'wbsNodes'
  | 'activities'
  | 'relationships'
  | 'assignments'
  | 'steps'
  | 'notebookTopics';

export interface ScheduleReport {
  counts: Record<CountedList, number>;
  activities: {
    projectCode: string;
    code: string;
    name: string;
    status: ActivityStatus;
    plannedStart: CalendarDate;
    plannedFinish: CalendarDate;
    actualStart: CalendarDate | null;
    actualFinish: CalendarDate | null;
    percentComplete: number;
    remainingHours: number;
  }[];
  warnings: string[];
}

/** The output of `inspect-schedule`. */
export function inspectSchedule(schedule: Schedule): ScheduleReport {
  const projects = indexByKey(schedule.projects);
  return {
    counts: {
      projects: schedule.projects.length,
      wbsNodes: schedule.wbsNodes.length,
      activities: schedule.activities.length,
      relationships: schedule.relationships.length,
      assignments: schedule.assignments.length,
      steps: schedule.steps.length,
      notebookTopics: schedule.notebookTopics.length,
    },
    activities: schedule.activities.map((activity) => ({
      projectCode: getRequired(projects, activity.projectKey).code,
      code: activity.code,
      name: activity.name,
      status: activity.status,
      plannedStart: getDatePart(activity.start),
      plannedFinish: getDatePart(activity.finish),
      actualStart: getDatePart(activity.actualStart),
      actualFinish: getDatePart(activity.actualFinish),
      percentComplete: Math.round(activity.percentComplete),
      remainingHours: activity.remainingHours,
    })),
    warnings: schedule.warnings,
  };
}
