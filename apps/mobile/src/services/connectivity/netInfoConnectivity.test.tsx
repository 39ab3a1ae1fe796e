import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';

import { createConnectivity } from '.';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

it('probes our own server', () => {
  createConnectivity('https://rackside.example');
  expect(configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://rackside.example/health' }),
  );
});

it.each([
  { os: 'ios', isConnected: true, isInternetReachable: null, online: true },
  { os: 'ios', isConnected: true, isInternetReachable: false, online: false },
  { os: 'android', isConnected: true, isInternetReachable: false, online: true },
  { os: 'android', isConnected: false, isInternetReachable: false, online: false },
] as const)('reads %j', ({ os, online, ...state }) => {
  jest.replaceProperty(Platform, 'OS', os);
  const listener = jest.fn();
  createConnectivity('https://rackside.example').subscribe(listener);

  jest.mocked(addEventListener).mock.lastCall![0](state as NetInfoState);
  expect(listener.mock.calls).toEqual([[online]]);
});
