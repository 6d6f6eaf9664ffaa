import { createHash, randomUUID } from 'node:crypto';

import type {
  AppStateService,
  CoreServices,
  KeyValueStore,
  LinkOpener,
  NetworkService,
  NetworkState,
} from '@/services/core-services';

import { createFakeSqlite, type FakeSqlite } from './sqlite';

export interface FakeNetwork extends NetworkService {
  /** While `isConnected` is false, every request fails as in airplane mode. */
  setState(state: Partial<NetworkState>): void;
  /** Sends a request while connected; replace it to delay, drop or observe traffic. */
  transport: (request: Request) => Promise<Response>;
}

export interface FakeCoreServices extends CoreServices {
  sqlite: FakeSqlite;
  network: FakeNetwork;
  appState: AppStateService & { enterForeground(): void };
  linkOpener: LinkOpener & { openedUrls: string[]; hasHandler: boolean };
}

function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(state: NetworkState) => void>();
  let state: NetworkState = { isConnected: true, isWifi: true };
  const network: FakeNetwork = {
    transport: (request) => fetch(request),
    fetch: (request) =>
      state.isConnected
        ? network.transport(request)
        : Promise.reject(new TypeError('Network request failed')),
    subscribe(listener) {
      listeners.add(listener);
      listener(state);
      return () => listeners.delete(listener);
    },
    setState(changes) {
      state = { ...state, ...changes };
      listeners.forEach((listener) => listener(state));
    },
  };
  return network;
}

/** In-memory services for Node. Passing the same object to a second app simulates a restart. */
export function createFakeCoreServices(): FakeCoreServices {
  const foregroundListeners = new Set<() => void>();
  return {
    sqlite: createFakeSqlite(),
    secureStore: createMemoryStore(),
    preferences: createMemoryStore(),
    crypto: {
      createUuid: () => randomUUID(),
      hashText: async (text) => createHash('sha256').update(text).digest('base64'),
    },
    authSession: { redirectUri: 'workface://auth', openSignInPage: async () => null },
    network: createFakeNetwork(),
    appState: {
      subscribeToForeground(listener) {
        foregroundListeners.add(listener);
        return () => foregroundListeners.delete(listener);
      },
      enterForeground: () => foregroundListeners.forEach((listener) => listener()),
    },
    linkOpener: {
      openedUrls: [],
      hasHandler: true,
      async openUrl(url) {
        this.openedUrls.push(url);
        return this.hasHandler;
      },
    },
    haptics: { playConfirmation: () => undefined },
    appearance: { setColorScheme: () => undefined },
  };
}
