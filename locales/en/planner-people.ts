import type { Role } from '@/domain/records';

export const peopleText = {
  title: 'Resources',
  peopleTab: 'People',
  othersTab: 'Other resources',
  you: (name: string): string => `${name} (you)`,
  role: 'Role',
  roleHints: {
    member: 'Updates their own activities and logs hours.',
    lead: 'Also updates the other resources on their activities.',
    planner: 'Plans all projects, manages people and approves timesheets.',
  } satisfies Record<Role, string>,
  license: 'License active',
  licenseHint: 'Without a license they cannot sign in, and their phone becomes read-only.',
  licenseInactive: 'Inactive',
  linkedResource: 'Linked resource',
  linkedResourceHint: 'They get the activities that this resource has in the schedule.',
  relinkWarning: (activityCountText: string): string =>
    `They lose access to ${activityCountText} of their current resource`,
  relinkAdvice: 'Use Assign people afterwards if they should keep that work.',
  newResource: 'A new resource',
  invite: 'Invite person',
  sendInvitation: 'Send invitation',
  email: 'E-mail address',
  emailInvalid: 'Enter an address like maria@example.com',
  inviteNeedsServer:
    'Invitations, roles and licenses need a server. In the demo, add resources instead.',
  inviteOffline: 'Invitations need a connection. Try again when you are online.',
  invited: (email: string): string => `Invitation sent to ${email}`,
  mailFailedTitle: 'The e-mail could not be sent',
  mailFailedMessage: (name: string): string =>
    `${name} can already sign in. Give them this server address:`,
  addResource: 'Add resource',
  editResource: 'Edit resource',
  resourceCode: 'Resource ID (optional)',
  resourceType: 'Type',
  deleteResource: 'Delete resource',
  emptyTitle: 'No other resources yet.',
  emptyMessage: 'Add crews, machines and materials that have no account.',
};
