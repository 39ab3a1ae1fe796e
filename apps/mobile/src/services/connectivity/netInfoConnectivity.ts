import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from './connectivity.types';

export function createConnectivity(apiUrl: string): Connectivity {
  // Left alone, NetInfo probes a Google address, or trusts Android's own probe of one.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });
  return {
    // Both are `null` until known, and a first attempt should not wait for the probe.
    subscribe: (listener) =>
      addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
