import { ApiError, createApiClient, NetworkError, type ApiClient } from '@/api/client';
import type { CoreServices, CryptoService } from '@/services/core-services';

import type { ServerAccount } from './account';

export type SignInFailure = 'invalid_address' | 'unreachable' | 'license_inactive' | 'failed';

export class SignInError extends Error {
  constructor(
    readonly failure: SignInFailure,
    options?: ErrorOptions,
  ) {
    super(`Sign-in ended with ${failure}`, options);
    this.name = 'SignInError';
  }
}

/** Returns the origin of a typed or pasted address, with `https://` unless it names a scheme. */
export function normalizeServerAddress(input: string): string {
  const address = input.trim();
  try {
    const url = new URL(address.includes('://') ? address : `https://${address}`);
    // An e-mail address also parses, as a user name and a host.
    if (/^https?:$/.test(url.protocol) && url.username === '') {
      return url.origin;
    }
  } catch (cause) {
    throw new SignInError('invalid_address', { cause });
  }
  throw new SignInError('invalid_address');
}

async function assertServerReachable(api: ApiClient): Promise<void> {
  const health = await api.sendRequest((client) => client.GET('/health')).catch(() => null);
  if (health?.service !== 'workface') {
    throw new SignInError('unreachable');
  }
}

async function createCodeChallenge(crypto: CryptoService, codeVerifier: string): Promise<string> {
  const base64 = await crypto.hashText(codeVerifier);
  return base64.replace(/\+/g, '-').replace(/\//g, '_').replace(/=+$/, '');
}

function classifyExchangeFailure(error: unknown): SignInFailure {
  if (error instanceof NetworkError) {
    return 'unreachable';
  }
  const isLicenseInactive = error instanceof ApiError && error.code === 'license_inactive';
  return isLicenseInactive ? 'license_inactive' : 'failed';
}

/** Resolves with null when the user closes the sign-in page. */
export async function signIn(
  { authSession, crypto, network }: CoreServices,
  addressInput: string,
): Promise<ServerAccount | null> {
  const serverAddress = normalizeServerAddress(addressInput);
  const api = createApiClient(network, serverAddress, '');
  await assertServerReachable(api);

  const state = crypto.createUuid();
  const codeVerifier = crypto.createUuid() + crypto.createUuid();
  const query = new URLSearchParams({
    redirect_uri: authSession.redirectUri,
    state,
    code_challenge: await createCodeChallenge(crypto, codeVerifier),
  });
  const redirectUrl = await authSession.openSignInPage(`${serverAddress}/auth/sign-in?${query}`);
  if (redirectUrl === null) {
    return null;
  }
  const { searchParams } = new URL(redirectUrl);
  const code = searchParams.get('code');
  if (!code || searchParams.get('state') !== state) {
    throw new SignInError('failed');
  }

  const { token, user } = await api
    .sendRequest((client) => client.POST('/auth/token', { body: { code, codeVerifier } }))
    .catch((cause: unknown) => {
      throw new SignInError(classifyExchangeFailure(cause), { cause });
    });
  return { kind: 'server', serverAddress, userId: user.id, token };
}

/** Signing out works offline too: the device forgets the token, which then expires unused. */
export async function revokeToken(api: ApiClient): Promise<void> {
  await api.sendRequest((client) => client.POST('/auth/sign-out')).catch(() => undefined);
}
