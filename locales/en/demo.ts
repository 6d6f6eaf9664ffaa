export const demoText = {
  userName: 'Demo User',
  tryDemo: 'Try demo',
  tryDemoHint: 'The demo needs no account and stays on this phone.',
  banner: 'Demo · no network, nothing leaves this phone',
  exit: 'Exit',
  exitDemo: 'Exit demo',
  exitSubtitle: 'Keep or wipe what you made',
  exitTitle: 'Exit the demo?',
  exitMessage:
    'Keep your demo projects, hours, photos and reminders for next time, or wipe them from this phone.',
  exitAndKeep: 'Exit and keep',
  exitAndWipe: 'Exit and wipe the demo',
  syncNeedsServer: 'Sync needs a server',
  syncNeedsServerDetail: 'With an account, your changes reach the team whenever you have signal.',
};
