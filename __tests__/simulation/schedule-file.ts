export interface ScheduleRevision {
  /** Of the first activity. */
  percent: number;
  name: string;
  hasSecondActivity: boolean;
}

const TASK_COLUMNS = [
  'task_id proj_id wbs_id task_code task_name task_type status_code complete_pct_type',
  'phys_complete_pct target_drtn_hr_cnt remain_drtn_hr_cnt act_start_date',
  'target_start_date target_end_date guid',
].flatMap((line) => line.split(' '));

function buildTaskRow(id: number, name: string, percent: number) {
  const [start, finish] = ['2020-01-06 08:00', '2020-01-17 16:00'];
  const status = percent > 0 ? 'TK_Active' : 'TK_NotStart';
  const progress = ['CP_Phys', percent, 80, 80, percent > 0 ? start : ''];
  return [id, 1, 10, `A${id}`, name, 'TT_Task', status, ...progress, start, finish, `guid-${id}`];
}

function formatTable(name: string, columns: string[], rows: unknown[][]) {
  return [['%T', name], ['%F', ...columns], ...rows.map((row) => ['%R', ...row])];
}

export function buildScheduleFile({ percent, name, hasSecondActivity }: ScheduleRevision) {
  const wbsColumns = ['wbs_id', 'proj_id', 'proj_node_flag', 'wbs_short_name', 'wbs_name'];
  const tasks = [buildTaskRow(1, name, percent), buildTaskRow(2, 'Backfill', 0)];
  const lines = [
    ['ERMHDR', '20.12', '2020-01-06', 'Project', 'admin', 'Planner', 'db', 'PM', 'USD'],
    ...formatTable('PROJECT', ['proj_id', 'proj_short_name', 'guid'], [[1, 'SIM', 'guid-project']]),
    ...formatTable('PROJWBS', wbsColumns, [[10, 1, 'Y', 'SIM', 'Simulation']]),
    ...formatTable('TASK', TASK_COLUMNS, tasks.slice(0, hasSecondActivity ? 2 : 1)),
    ['%E'],
  ];
  return lines.map((line) => `${line.join('\t')}\r\n`).join('');
}
