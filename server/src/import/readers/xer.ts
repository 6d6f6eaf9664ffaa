import type {
  ActivityStatus,
  PercentCompleteType,
  RelationshipType,
  ResourceType,
} from '../../../../domain/records';
import type {
  Schedule,
  ScheduleActivity,
  ScheduleAssignment,
  ScheduleProject,
  ScheduleRelationship,
  ScheduleResource,
  ScheduleWbsNode,
  Workday,
} from '../schedule';
import * as rules from './field-rules';
import { indexRecords } from './source-record';
import type { WarningLog } from './warning-log';
import { createWorkday, parseMinuteOfDay } from './workday';
import { readXerDetails } from './xer-details';
import { readXerTables, type XerRow, type XerTables } from './xer-tables';

const ACTIVITY_KINDS = new Map([
  ['TT_Task', rules.TASK],
  ['TT_Rsrc', rules.TASK],
  ['TT_Mile', rules.START_MILESTONE],
  ['TT_FinMile', rules.FINISH_MILESTONE],
  ['TT_LOE', rules.SUMMARY],
  ['TT_WBS', rules.SUMMARY],
]);
const STATUSES = new Map<string, ActivityStatus>([
  ['TK_NotStart', 'not_started'],
  ['TK_Active', 'in_progress'],
  ['TK_Complete', 'completed'],
]);
const PERCENT_COMPLETE_TYPES = new Map<string, PercentCompleteType>([
  ['CP_Phys', 'physical'],
  ['CP_Drtn', 'duration'],
  ['CP_Units', 'units'],
]);
const RELATIONSHIP_TYPES = new Map<string, RelationshipType>([
  ['PR_FS', 'FS'],
  ['PR_SS', 'SS'],
  ['PR_FF', 'FF'],
  ['PR_SF', 'SF'],
]);
const RESOURCE_TYPES = new Map<string, ResourceType>([
  ['RT_Labor', 'labor'],
  ['RT_Equip', 'equipment'],
  ['RT_Mat', 'material'],
]);

/** `clndr_data` lists weekly shifts as `(s|08:00|f|12:00)`, in either order, before exceptions. */
function readWorkday(calendar: XerRow | undefined): Workday {
  const [weeklyData = ''] = calendar?.getMarkup('clndr_data').split('Exceptions') ?? [];
  const shifts = (weeklyData.match(/\([sf]\|[^()]*\)/g) ?? []).map((shift) => ({
    startMinute: parseMinuteOfDay(shift.split('s|')[1] ?? ''),
    endMinute: parseMinuteOfDay(shift.split('f|')[1] ?? ''),
  }));
  return createWorkday(shifts, calendar?.getNumber('day_hr_cnt') ?? null);
}

function readProjects(tables: XerTables, warnings: WarningLog): ScheduleProject[] {
  const roots = [...tables.readRows('PROJWBS')].filter((row) => row.getFlag('proj_node_flag'));
  const rootsByProject = indexRecords(roots, 'proj_id');
  const calendars = indexRecords(tables.readRows('CALENDAR'), 'clndr_id');
  const defaultCalendar = [...calendars.values()].find((row) => row.getFlag('default_flag'));

  const rows = [...tables.readRows('PROJECT')];
  const projectKeys = new Set(rows.map((row) => row.getText('proj_id')));
  // Other writers than P6 omit export_flag, or leave it empty in every row.
  const hasExportFlags = rows.some((row) => row.getText('export_flag') !== '');

  const projects: ScheduleProject[] = [];
  for (const row of rows) {
    const key = row.getRequiredText('proj_id');
    const root = rootsByProject.get(key);
    const code = row.getText('proj_short_name') || root?.getText('wbs_short_name') || key;
    const originalKey = row.getText('orig_proj_id');
    if (hasExportFlags && !row.getFlag('export_flag')) {
      warnings.add(rules.SKIPPED_EXTERNAL_PROJECT, code);
    } else if (originalKey !== key && projectKeys.has(originalKey)) {
      warnings.add(rules.SKIPPED_BASELINE, code);
    } else {
      projects.push({
        key,
        guid: row.getGuid('guid'),
        code,
        name: root?.getText('wbs_name') || code,
        dataDate: row.getDateTime('last_recalc_date'),
        start: row.getDateTime('plan_start_date'),
        workday: readWorkday(calendars.get(row.getText('clndr_id')) ?? defaultCalendar),
      });
    }
  }
  return projects;
}

function readWbsNode(row: XerRow): ScheduleWbsNode {
  return {
    key: row.getRequiredText('wbs_id'),
    guid: row.getGuid('guid'),
    projectKey: row.getText('proj_id'),
    parentKey: row.getOptionalText('parent_wbs_id'),
    code: row.getText('wbs_short_name'),
    name: row.getText('wbs_name'),
    seq: row.getNumber('seq_num') ?? 0,
  };
}

function readActivity(row: XerRow): ScheduleActivity {
  const actualStart = row.getDateTime('act_start_date');
  const actualFinish = row.getDateTime('act_end_date');
  const status =
    row.getEnum('status_code', STATUSES) ?? rules.inferStatus(actualStart, actualFinish);
  const originalDurationHours = row.getNumber('target_drtn_hr_cnt') ?? 0;
  const progress = {
    status,
    percentCompleteType: row.getEnum('complete_pct_type', PERCENT_COMPLETE_TYPES) ?? 'duration',
    originalDurationHours,
    remainingHours:
      row.getNumber('remain_drtn_hr_cnt') ?? (status === 'completed' ? 0 : originalDurationHours),
  };
  return {
    key: row.getRequiredText('task_id'),
    guid: row.getGuid('guid'),
    projectKey: row.getRequiredText('proj_id'),
    wbsKey: row.getOptionalText('wbs_id'),
    code: row.getRequiredText('task_code'),
    name: row.getUntrimmedText('task_name'),
    // These are P6's Start and Finish; target_* stops following the schedule once work starts.
    start:
      row.getDateTime('act_start_date', 'restart_date', 'target_start_date', 'early_start_date') ??
      '',
    finish:
      row.getDateTime('act_end_date', 'reend_date', 'target_end_date', 'early_end_date') ?? '',
    actualStart,
    actualFinish,
    percentComplete: rules.calculateP6Percent({
      physicalPercent: row.getNumber('phys_complete_pct') ?? 0,
      actualUnits: rules.sumNumbers(row, 'act_work_qty', 'act_equip_qty'),
      remainingUnits: rules.sumNumbers(row, 'remain_work_qty', 'remain_equip_qty'),
      ...progress,
    }),
    totalFloatHours: row.getNumber('total_float_hr_cnt'),
    primaryResourceKey: row.getOptionalText('rsrc_id'),
    locationKey: row.getOptionalText('location_id'),
    ...(row.getEnum('task_type', ACTIVITY_KINDS) ?? rules.TASK),
    ...progress,
  };
}

function readRelationship(row: XerRow): ScheduleRelationship {
  // The type can carry a suffix, as in PR_SF1.
  const type = RELATIONSHIP_TYPES.get(row.getText('pred_type').slice(0, 5));
  if (type === undefined) {
    throw row.createValueError('pred_type', `one of ${[...RELATIONSHIP_TYPES.keys()].join(', ')}`);
  }
  return {
    predecessorKey: row.getText('pred_task_id'),
    successorKey: row.getText('task_id'),
    type,
    lagHours: row.getNumber('lag_hr_cnt') ?? 0,
  };
}

function readResource(row: XerRow): ScheduleResource {
  return {
    key: row.getRequiredText('rsrc_id'),
    guid: row.getGuid('guid'),
    code: row.getText('rsrc_short_name'),
    name: row.getText('rsrc_name'),
    type: row.getEnum('rsrc_type', RESOURCE_TYPES) ?? 'labor',
  };
}

function readAssignment(row: XerRow): ScheduleAssignment {
  return {
    activityKey: row.getText('task_id'),
    resourceKey: row.getText('rsrc_id'),
    remainingUnits: row.getNumber('remain_qty') ?? 0,
    actualUnits: rules.sumNumbers(row, 'act_reg_qty', 'act_ot_qty'),
    actualStart: row.getDateTime('act_start_date'),
    actualFinish: row.getDateTime('act_end_date'),
  };
}

/** Reads a Primavera P6 XER export. */
export async function readXer(
  chunks: AsyncIterable<string>,
  warnings: WarningLog,
): Promise<Schedule> {
  const tables = await readXerTables(chunks);
  const projects = readProjects(tables, warnings);
  const importedKeys = new Set(projects.map((project) => project.key));
  const declaredKeys = new Set(indexRecords(tables.readRows('PROJECT'), 'proj_id').keys());

  const rootKeys = new Set<string | null>();
  const wbsNodes: ScheduleWbsNode[] = [];
  for (const row of tables.readRows('PROJWBS')) {
    if (row.getFlag('proj_node_flag')) {
      rootKeys.add(row.getText('wbs_id'));
    } else if (importedKeys.has(row.getText('proj_id'))) {
      wbsNodes.push(readWbsNode(row));
    }
  }
  for (const node of wbsNodes.filter(({ parentKey }) => rootKeys.has(parentKey))) {
    node.parentKey = null;
  }

  const activities: ScheduleActivity[] = [];
  for (const row of tables.readRows('TASK')) {
    const projectKey = row.getRequiredText('proj_id');
    if (importedKeys.has(projectKey)) {
      const activity = readActivity(row);
      activity.wbsKey = rootKeys.has(activity.wbsKey) ? null : activity.wbsKey;
      activities.push(activity);
    } else if (!declaredKeys.has(projectKey)) {
      warnings.add('Skipped activities whose project is not in the file', row.getText('task_code'));
    }
  }

  return {
    format: 'xer',
    projects,
    wbsNodes,
    activities,
    relationships: Array.from(tables.readRows('TASKPRED'), readRelationship),
    resources: Array.from(tables.readRows('RSRC'), readResource),
    assignments: Array.from(tables.readRows('TASKRSRC'), readAssignment),
    ...readXerDetails(tables, warnings),
    warnings: [],
  };
}
