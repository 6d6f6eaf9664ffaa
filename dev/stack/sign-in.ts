import { createHash, randomBytes } from 'node:crypto';

import { ApiClient, readJson } from './api-client';
import type { Inbox } from './inbox';
import type { User } from '@/domain/records';

const APP_REDIRECT_URI = 'workface://auth';

function readAttribute(tag: string, name: string): string {
  const value = new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1] ?? '';
  return value.replaceAll('&amp;', '&');
}

/** Posts the first form of `page` with its hidden inputs and `values`, without following redirects. */
async function submitForm(page: Response, values: Record<string, string>): Promise<Response> {
  const html = await page.text();
  const form = /<form[\s\S]*?<\/form>/.exec(html)?.[0];
  if (!page.ok || !form) {
    throw new Error(`Expected a sign-in form at ${page.url}, received ${page.status}:\n${html}`);
  }
  const fields = new URLSearchParams(values);
  for (const input of form.match(/<input[^>]*type="hidden"[^>]*>/g) ?? []) {
    fields.set(readAttribute(input, 'name'), readAttribute(input, 'value'));
  }
  return fetch(new URL(readAttribute(form, 'action'), page.url).href, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/x-www-form-urlencoded',
      Origin: new URL(page.url).origin,
    },
    body: fields.toString(),
    redirect: 'manual',
  });
}

/** Fills in the server's sign-in page as `email` and returns the URL that it redirects to. */
export async function completeSignInPage(
  inbox: Inbox,
  signInUrl: string,
  email: string,
): Promise<string> {
  const codePage = submitForm(await fetch(signInUrl), { email });
  const code = await inbox.receiveSignInCode(email, async () => {
    const { ok, status } = await codePage;
    if (!ok) {
      throw new Error(`The sign-in page refused ${email} with status ${status}`);
    }
  });
  const response = await submitForm(await codePage, { code });
  const redirectUrl = response.headers.get('Location');
  if (!redirectUrl) {
    throw new Error(`Expected a redirect after the code of ${email}, received ${response.status}`);
  }
  return redirectUrl;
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
