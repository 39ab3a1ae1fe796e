import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import type { Connectivity } from './connectivity.types';

/** Both fields are `null` until known, and a first attempt should not wait for the probe. */
function isOnline({ isConnected, isInternetReachable }: NetInfoState): boolean {
  // On Android, NetInfo reports whether Google can be reached, whatever it is told to probe.
  const isServerReachable = Platform.OS === 'android' || isInternetReachable !== false;
  return isConnected !== false && isServerReachable;
}

export function createConnectivity(apiUrl: string): Connectivity {
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
  });
  return { subscribe: (listener) => addEventListener((state) => listener(isOnline(state))) };
}
