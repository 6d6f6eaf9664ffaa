import type { Page } from '@playwright/test';

import { expect, scene } from '../support/scene';
import { TEST_LOGINS } from '@/dev/stack';

const SIGN_IN_QUERY = new URLSearchParams({
  redirect_uri: 'workface://auth',
  state: 'screenshots',
  code_challenge: 'c'.repeat(43),
});
const LONG_EMAIL = 'maximiliane.schwarzenberger-featherstonehaugh@structures.northbank.example';

async function submitEmail(page: Page, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

async function submitCode(page: Page, code: string) {
  await page.getByLabel('Sign-in code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

scene('sign-in page', async ({ stack, page, capture }) => {
  const signInUrl = `${stack.serverUrl}/auth/sign-in?${SIGN_IN_QUERY}`;
  await page.goto(signInUrl);
  await capture('email', { isMainScreen: true });

  await submitEmail(page, 'maria@');
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address');
  await capture('email-invalid');

  await submitEmail(page, LONG_EMAIL);
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
  await capture('code', { isMainScreen: true });

  await submitCode(page, '123456');
  await expect(page.getByRole('alert')).toContainText('That code is not right');
  await capture('code-incorrect');

  await stack.queryDatabase('update sign_in_requests set expires_at = now()');
  await submitCode(page, '123456');
  await expect(page.getByRole('alert')).toContainText('That code no longer works');
  await capture('code-expired');

  await stack.queryDatabase('update rate_limits set points = 1000');
  await submitEmail(page, 'maria@example.com');
  await expect(page.getByRole('alert')).toContainText('Too many codes');
  await capture('rate-limited');

  await page.goto(`${stack.serverUrl}/auth/sign-in`);
  await capture('invalid-link');

  await page.goto(stack.serverUrl);
  await capture('home');
});

scene('sign-in page while SMTP is down', async ({ stack, page, capture }) => {
  await stack.inbox.stop();
  await page.goto(`${stack.serverUrl}/auth/sign-in?${SIGN_IN_QUERY}`);
  await submitEmail(page, 'maria@example.com');
  await expect(page.getByRole('alert')).toContainText('cannot send e-mail');
  await capture('mail-unavailable');
});

scene("a member at the planner's page, and the mails", async ({ stack, page, capture }) => {
  const planner = await stack.createPlanner();
  const { email } = await planner.inviteUser(TEST_LOGINS.member);
  await page.goto(`${stack.serverUrl}/planner/sign-in`);
  await capture('planner-email');

  await submitCode(
    page,
    await stack.inbox.receiveSignInCode(email, () => submitEmail(page, email)),
  );
  await expect(page.getByRole('heading', { name: 'For planners only' })).toBeVisible();
  await capture('planner-only');

  const [invitation, codeMail] = stack.inbox.messages.filter((mail) => mail.recipient === email);
  await page.goto('about:blank');
  await page.setContent(invitation?.html ?? '');
  await capture('mail-invitation');
  await page.setContent(codeMail?.html ?? '');
  await capture('mail-code');
});
