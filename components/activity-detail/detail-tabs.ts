import type { TabOption } from '@/components/ui';
import { text } from '@/locales';
import type { ActivityDetail } from '@/store/queries/activity-detail';

const DETAIL_TABS = [
  'status',
  'details',
  'steps',
  'notebook',
  'documents',
  'related',
  'media',
  'history',
] as const;

export type DetailTab = (typeof DETAIL_TABS)[number];

/** Without full access the device lacks the child records, and their tabs would look empty. */
function isTabAvailable(tab: DetailTab, detail: ActivityDetail, isDemo: boolean): boolean {
  switch (tab) {
    case 'status':
    case 'details':
    case 'related':
      return true;
    case 'steps':
    case 'documents':
    case 'media':
      return detail.hasFullAccess;
    case 'notebook':
      return detail.hasFullAccess || detail.notes.some((note) => note.hasDraft);
    case 'history':
      return detail.hasFullAccess && !isDemo;
  }
}

export function listTabOptions(detail: ActivityDetail, isDemo: boolean): TabOption<DetailTab>[] {
  return DETAIL_TABS.filter((tab) => isTabAvailable(tab, detail, isDemo)).map((tab) => ({
    value: tab,
    label: text.activityDetail.tabs[tab],
  }));
}
