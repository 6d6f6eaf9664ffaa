import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '@/services/core-services';

import { nativeAppState } from './app-state';

export function createNativeNetwork(): NetworkService {
  // On iOS the default reachability test requests a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS reports no change that happens in the background, such as leaving Wi-Fi.
  nativeAppState.subscribeToForeground(() => void NetInfo.refresh());
  return {
    fetch: (request) => fetch(request),
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => {
        // `isConnected` is null while the state is unknown; a request then decides.
        listener({ isConnected: state.isConnected !== false, isWifi: state.type === 'wifi' });
      }),
  };
}
