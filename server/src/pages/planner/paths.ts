import { PLANNER_PATH } from '../../auth/planner-session';

export const IMPORTS_PATH = `${PLANNER_PATH}/imports`;
export const PAYROLL_PATH = `${PLANNER_PATH}/payroll`;
export const PROGRESS_PATH = `${PLANNER_PATH}/progress`;

export function getJobPath(
  jobId: string,
  action?: 'progress' | 'preview' | 'apply' | 'discard',
): string {
  return [IMPORTS_PATH, jobId, ...(action ? [action] : [])].join('/');
}
