export const authText = {
  tagline: 'Update progress and log hours where the work happens, with or without signal.',
  serverAddress: 'Server address',
  serverAddressExample: 'schedule.example.com',
  serverAddressHint: 'It is in your invitation e-mail.',
  signIn: 'Sign in',
  failures: {
    invalid_address: 'Enter your server’s address, like schedule.example.com.',
    unreachable: 'Server unreachable. Check the address and your connection.',
    license_inactive: 'License inactive. Ask your planner to activate it.',
    failed: 'Sign-in failed, retry.',
  },
  firstSyncTitle: 'Getting your work',
  firstSyncMessage: 'After this first download, Workface works without signal.',
  firstSyncFailed: 'The download stopped',
  itemsReceived: 'items received',
};
