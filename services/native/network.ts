import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '@/services/core-services';

export function createNativeNetwork(): NetworkService {
  // On iOS the default reachability test requests a third party's address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    fetch: (request) => fetch(request),
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => {
        // `isConnected` is null while the state is unknown; a request then decides.
        listener({ isConnected: state.isConnected !== false, isWifi: state.type === 'wifi' });
      }),
  };
}
