import AsyncStorage from '@react-native-async-storage/async-storage';

import { popupAuthSession } from './auth-session';
import { createBrowserMediaServices } from '@/dev/fakes/browser-media-services';
import type { Services } from '@/services';
import type {
  KeyValueStore,
  LinkOpener,
  NetworkService,
  SqliteService,
} from '@/services/core-services';
import { nativeAppState } from '@/services/native/app-state';
import { nativeCrypto } from '@/services/native/crypto';
import { nativeSqlite } from '@/services/native/sqlite';

const SECURE_KEY_PREFIX = 'secure-store/';

/** A browser's file system is slow for each page, so SQLite caches up to 200 MB of them. */
const browserSqlite: SqliteService = {
  ...nativeSqlite,
  async openDatabase(fileName) {
    const connection = await nativeSqlite.openDatabase(fileName);
    await connection.executeScript('PRAGMA cache_size = -200000; PRAGMA temp_store = MEMORY');
    return connection;
  },
};

/** Not secure: a browser has no keychain. */
const browserSecureStore: KeyValueStore = {
  getItem: (key) => AsyncStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(SECURE_KEY_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(SECURE_KEY_PREFIX + key),
};

/** Follows the browser's offline flag, which the developer tools and Playwright can set. */
const browserNetwork: NetworkService = {
  fetch: (request) => fetch(request),
  subscribe(listener) {
    const reportState = (): void =>
      listener({ isConnected: navigator.onLine, isWifi: navigator.onLine });
    const controller = new AbortController();
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

/** A browser has no map app, so a `geo:` or `maps:` URL is logged instead of opened. */
const browserLinkOpener: LinkOpener = {
  async openUrl(url) {
    if (url.startsWith('http')) {
      window.open(url, '_blank', 'noopener');
    } else {
      console.info(`A phone would open ${url}`);
    }
    return true;
  },
};

export function createPreviewServices(): Services {
  return {
    sqlite: browserSqlite,
    crypto: nativeCrypto,
    appState: nativeAppState,
    preferences: AsyncStorage,
    secureStore: browserSecureStore,
    authSession: popupAuthSession,
    network: browserNetwork,
    linkOpener: browserLinkOpener,
    haptics: { playConfirmation: () => undefined },
    appearance: { setColorScheme: () => undefined },
    ...createBrowserMediaServices(),
  };
}
