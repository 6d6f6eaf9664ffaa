import { createHash, randomBytes } from 'node:crypto';

import { ApiClient, readJson } from './api-client';
import type { Inbox } from './inbox';
import type { User } from '@/domain/records';

const APP_REDIRECT_URI = 'workface://auth';

/** Posts `fields` as a form and returns the absolute URL of the redirect that follows. */
async function submitForm(url: string, fields: Record<string, string>): Promise<string> {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded', Origin: new URL(url).origin },
    body: new URLSearchParams(fields).toString(),
    redirect: 'manual',
  });
  const location = response.headers.get('Location');
  if (!location) {
    throw new Error(`Expected a redirect from POST ${url}, received status ${response.status}`);
  }
  return new URL(location, url).href;
}

/** Fills in the server's sign-in page as `email` and returns the URL that it redirects to. */
export async function completeSignInPage(
  inbox: Inbox,
  signInUrl: string,
  email: string,
): Promise<string> {
  let codePageUrl = '';
  const code = await inbox.receiveSignInCode(email, async () => {
    codePageUrl = await submitForm(signInUrl, { email });
  });
  return submitForm(codePageUrl, { code });
}

/** Signs in as the app does: sign-in page, mailed code, then the PKCE token exchange. */
export async function signIn(inbox: Inbox, serverUrl: string, email: string): Promise<ApiClient> {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    redirect_uri: APP_REDIRECT_URI,
    state: randomBytes(16).toString('hex'),
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
  });
  const redirectUrl = await completeSignInPage(inbox, `${serverUrl}/auth/sign-in?${query}`, email);
  const response = await fetch(`${serverUrl}/auth/token`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ code: new URL(redirectUrl).searchParams.get('code'), codeVerifier }),
  });
  const { token, user } = await readJson<{ token: string; user: User }>(response);
  return new ApiClient(serverUrl, token, user);
}
