import { CODE_LIFETIME_MINUTES } from '../auth/sign-in-requests';
import { renderMailBody } from './mail-layout';
import type { Mail } from './mailer';

export function renderSignInCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Workface sign-in code`,
    ...renderMailBody({
      heading: 'Your sign-in code',
      introduction: `Enter this code on the Workface sign-in page within ${CODE_LIFETIME_MINUTES} minutes.`,
      highlight: code,
      highlightFontSize: 36,
      conclusion: 'Do not share it. If you did not ask for it, you can ignore this e-mail.',
    }),
  };
}
