import { formatCount } from '@/utils/format-number';

export const settingsText = {
  title: 'Sync & Settings',
  settings: 'Settings',
  completedScope: 'Show completed activities for',
  dayCount: (count: number): string => formatCount(count, 'day'),
  appearance: 'Appearance',
  appearances: { system: 'System', light: 'Light', dark: 'Dark' },
  reminderCount: (count: number): string => (count === 0 ? 'None scheduled' : `${count} scheduled`),
  uploadOnCellular: 'Upload on mobile data',
  uploadOnCellularHint: 'Otherwise uploads wait for Wi-Fi',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutAnyway: 'Sign out anyway',
  signOutMessage: 'You will need a connection and an e-mailed code to sign in again.',
  signOutWarning: (count: number): string =>
    `${formatCount(count, 'change has', 'changes have')} not reached the server`,
  signOutWarningDetail: 'Unsent work stays on this phone and syncs when you sign in here again.',
};
