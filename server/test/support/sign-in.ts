import { generateSecret, hashSecret } from '../../src/auth/secrets';
import type { ApiClient } from './api-client';
import type { SmtpInbox } from './smtp-inbox';

type Server = ApiClient & { inbox: SmtpInbox };

export function getLocation(response: Response) {
  const location = response.headers.get('Location');
  if (!location) {
    throw new Error(`Expected a redirect, got status ${response.status}`);
  }
  return location;
}

/** Returns the address that the app opens, and the PKCE verifier that goes with it. */
export function createSignInLink(overrides: Record<string, string> = {}) {
  const codeVerifier = generateSecret();
  const query = new URLSearchParams({
    redirect_uri: 'workface://auth',
    state: 'app-state',
    code_challenge: hashSecret(codeVerifier),
    ...overrides,
  });
  return { path: `/auth/sign-in?${query}`, codeVerifier };
}

export async function readMailedCode(inbox: SmtpInbox, email: string) {
  const mail = await inbox.readMail(email);
  return mail.subject?.split(' ')[0] ?? '';
}

/** Submits the e-mail form and reads the code from the inbox. */
export async function requestCode(server: Server, email: string, link = createSignInLink()) {
  const codePath = getLocation(await server.postForm(link.path, { email }));
  return { codePath, mailedCode: await readMailedCode(server.inbox, email) };
}

/** Completes both forms and returns the body for POST /auth/token. */
export async function obtainAuthorizationCode(server: Server, email: string) {
  const link = createSignInLink();
  const { codePath, mailedCode } = await requestCode(server, email, link);
  const redirectUrl = new URL(getLocation(await server.postForm(codePath, { code: mailedCode })));
  return { code: redirectUrl.searchParams.get('code') ?? '', codeVerifier: link.codeVerifier };
}

/** Submits both forms of the planner's page, and returns the reply to the second. */
export async function submitPlannerSignIn(server: Server, email: string) {
  const headers = { 'Sec-Fetch-Site': 'same-origin' };
  const codePath = getLocation(await server.postForm('/planner/sign-in', { email }, headers));
  return server.postForm(codePath, { code: await readMailedCode(server.inbox, email) }, headers);
}

/** Returns the headers that a signed-in planner's browser sends to /planner. */
export async function signInToPlannerPage(server: Server, email: string) {
  const response = await submitPlannerSignIn(server, email);
  return {
    Cookie: response.headers.getSetCookie()[0].split(';')[0],
    'Sec-Fetch-Site': 'same-origin',
  };
}
