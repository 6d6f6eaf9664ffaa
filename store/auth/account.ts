import type { CoreServices } from '@/services/core-services';
import { getNaturalId } from '@/store/natural-ids';

export interface ServerAccount {
  kind: 'server';
  serverAddress: string;
  userId: string;
  token: string;
}

export type Account = ServerAccount | { kind: 'demo' };

type StoredAccount = Omit<ServerAccount, 'token'> | { kind: 'demo' };
type AccountServices = Pick<CoreServices, 'preferences' | 'secureStore'>;

export const DEMO_ACCOUNT: Account = { kind: 'demo' };

const ACCOUNT_KEY = 'account';
const SERVER_ADDRESS_KEY = 'serverAddress';
const TOKEN_KEY = 'token';
const DEVICE_ID_KEY = 'deviceId';

export function getStorageKey(account: Account): string {
  return account.kind === 'demo'
    ? 'demo'
    : getNaturalId(`account/${account.serverAddress}/${account.userId}`);
}

export async function loadAccount(services: AccountServices): Promise<Account | null> {
  const json = await services.preferences.getItem(ACCOUNT_KEY);
  const account: StoredAccount | null = JSON.parse(json ?? 'null');
  if (account?.kind !== 'server') {
    return account;
  }
  // A phone restored from a backup has its data but no token, and is asked to sign in again.
  return { ...account, token: (await services.secureStore.getItem(TOKEN_KEY)) ?? '' };
}

export async function saveAccount(services: AccountServices, account: Account): Promise<void> {
  // Clearing first keeps an interrupted switch from pairing one user's queue with another's token.
  await clearAccount(services);
  if (account.kind === 'server') {
    await services.secureStore.setItem(TOKEN_KEY, account.token);
    await services.preferences.setItem(SERVER_ADDRESS_KEY, account.serverAddress);
  }
  await services.preferences.setItem(ACCOUNT_KEY, JSON.stringify({ ...account, token: undefined }));
}

/** The account's database stays, with its queue, for that user's next sign-in. */
export async function clearAccount(services: AccountServices): Promise<void> {
  await services.preferences.removeItem(ACCOUNT_KEY);
  await services.secureStore.removeItem(TOKEN_KEY);
}

export async function loadLastServerAddress(services: AccountServices): Promise<string> {
  return (await services.preferences.getItem(SERVER_ADDRESS_KEY)) ?? '';
}

export async function getDeviceId(
  services: Pick<CoreServices, 'secureStore' | 'crypto'>,
): Promise<string> {
  const storedId = await services.secureStore.getItem(DEVICE_ID_KEY);
  if (storedId) {
    return storedId;
  }
  const deviceId = services.crypto.createUuid();
  await services.secureStore.setItem(DEVICE_ID_KEY, deviceId);
  return deviceId;
}
