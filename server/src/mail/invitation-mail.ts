import type { User } from '../../../domain/records';
import { renderMailBody } from './mail-layout';
import type { Mail } from './mailer';

export function renderInvitationMail(invitee: User, inviter: User, serverAddress: string): Mail {
  return {
    to: invitee.email,
    subject: `${inviter.name} invited you to Workface`,
    ...renderMailBody({
      heading: `Welcome to Workface, ${invitee.name}`,
      introduction: `${inviter.name} invited you to update progress and log hours from your phone. Open the Workface app and enter this server address:`,
      highlight: serverAddress,
      highlightFontSize: 18,
      conclusion: `Then sign in with ${invitee.email}. You need no password: we e-mail you a code.`,
    }),
  };
}
