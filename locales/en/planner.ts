import { formatCount, formatNumber } from '@/utils/format-number';

import { activityEditorText } from './planner-activity';
import { codesText, udfsText } from './planner-definitions';
import { peopleText } from './planner-people';
import { assignText, projectText, wbsText } from './planner-project';

export const plannerText = {
  title: 'Planner',
  name: 'Name',
  nameRequired: 'Enter a name',
  nameInUse: 'This name is already in use',
  deleted: 'Deleted',
  activityCount: (count: number): string => formatCount(count, 'activity', 'activities'),
  deleteTitle: (name: string): string => `Delete “${name}”?`,
  removeItem: (name: string): string => `Remove ${name}`,
  missingTitle: 'This is no longer here.',
  missingMessage: 'Another planner or a schedule import removed it.',
  home: {
    projectFigure: (count: number): string => (count === 1 ? 'project' : 'projects'),
    updateFigure: (count: number): string => (count === 1 ? 'update today' : 'updates today'),
    overdueFigure: 'overdue',
    export: 'Export',
    projects: 'Projects',
    emptyTitle: 'No projects yet.',
    allArchivedTitle: 'Every project is archived.',
    emptyMessage:
      'Create one here, or import a P6 or Microsoft Project schedule at the address below.',
    emptyDemoMessage: 'Create a project, then add its first activity.',
    showArchived: (count: number): string => `Show ${formatNumber(count)} archived`,
    hideArchived: 'Hide archived',
    dataDate: (date: string): string => `data date ${date}`,
  },
  updates: {
    title: 'Latest from the field',
    change: (change: { label: string; oldText: string | null; newText: string }): string =>
      `${change.label}: ${change.oldText ? `${change.oldText} → ` : ''}${change.newText}`,
    empty: 'Progress, notes and photos from the crew appear here.',
    demo: 'Updates from a crew need a server.',
    offline: 'Updates from the field appear when you are online.',
  },
  project: projectText,
  wbs: wbsText,
  assign: assignText,
  activity: activityEditorText,
  people: peopleText,
  codes: codesText,
  udfs: udfsText,
};
