import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services';

import { nativeAppState } from './app-state';
import { nativeAppearance } from './appearance';
import { nativeAuthSession } from './auth-session';
import { nativeCrypto } from './crypto';
import { nativeHaptics } from './haptics';
import { nativeLinkOpener } from './link-opener';
import { createNativeMediaServices } from './media-services';
import { createNativeNetwork } from './network';
import { nativeSecureStore } from './secure-store';
import { nativeSqlite } from './sqlite';

export function createNativeServices(): Services {
  return {
    sqlite: nativeSqlite,
    secureStore: nativeSecureStore,
    preferences: AsyncStorage,
    crypto: nativeCrypto,
    authSession: nativeAuthSession,
    network: createNativeNetwork(),
    appState: nativeAppState,
    linkOpener: nativeLinkOpener,
    haptics: nativeHaptics,
    appearance: nativeAppearance,
    ...createNativeMediaServices(),
  };
}
