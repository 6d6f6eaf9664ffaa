export const shellText = {
  tabs: {
    activities: 'Activities',
    map: 'Map',
    timesheets: 'Timesheets',
    planner: 'Planner',
    sync: 'Sync',
  },
  offline: 'Offline',
  reminders: 'Reminders',
  saved: 'Saved',
  willSyncWhenOnline: (message: string): string =>
    `${message.replace(/\.$/, '')}. Will sync when online.`,
  licenseInactive: 'License inactive · read-only until a planner activates it',
  signInExpired: 'Sign in again to sync. Your changes are kept.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Everything that you saved is still on this phone and will sync.',
  openFailed: 'Your data could not be opened',
  outdatedTitle: 'Update Workface',
  outdatedMessage:
    'The data on this phone was saved by a newer version. It is untouched, and opens once you update the app.',
};
