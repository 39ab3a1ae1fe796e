import type { AuthResponse } from '@rackside/domain/auth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';

import { toast } from '@/components/ui/prompts';
import { createPhoneKeyValue } from '@/services/keyValue';
import type { Services } from '@/services/services.types';
import type { Device } from '@/sync/device';

import { clientOver, Gym, routineDraft } from '../../test';
import { DataProvider } from './DataProvider';
import { useDevice } from './useAccount';
import { useAuth } from './useAuth';
import { useOwnRoutines } from './useRoutines';
import { ServicesContext } from './useServices';
import { useSyncStatus } from './useSyncStatus';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.useFakeTimers();

let device: Device;
let services: Services;

function Routines() {
  const names = useOwnRoutines().data?.map(({ name }) => name);
  return <Text>{`${names ?? 'loading'}; ${useSyncStatus().unsentCount} unsent`}</Text>;
}

function Screens({ showsList }: { showsList: boolean }) {
  const { userId } = useAuth();
  const current = useDevice();
  useEffect(() => void (device = current), [current]);
  return userId && showsList ? <Routines /> : null;
}

const app = (showsList = true) => (
  <ServicesContext value={services}>
    <DataProvider>
      <Screens showsList={showsList} />
    </DataProvider>
  </ServicesContext>
);

function saveRoutine(name: string): Promise<unknown> {
  const { account, user } = device.state.getState();
  return account!.repositories.routines.save(routineDraft(user!, { name }));
}

beforeEach(async () => {
  const gym = new Gym();
  const api = clientOver(gym.server);
  const body = await gym.newLogin();
  const signIn = await api.request<AuthResponse>({ method: 'POST', path: '/auth/signin', body });
  const offline: Partial<Services> = {
    api,
    keyValue: createPhoneKeyValue(),
    tokenStore: { read: async () => signIn.token, save: jest.fn(), clear: jest.fn() },
    connectivity: {
      subscribe(listener) {
        listener(false);
        return () => {};
      },
    },
  };
  services = offline as Services;
  onlineManager.setOnline(false);
  await AsyncStorage.clear();
  render(app());
  await act(() => device.adopt(signIn));
  await screen.findByText('; 0 unsent');
});

it('shows a save made offline, and again after the app is relaunched', async () => {
  await act(() => saveRoutine('Lower A'));
  expect(await screen.findByText('Lower A; 1 unsent')).toBeOnTheScreen();

  screen.unmount();
  render(app());
  expect(await screen.findByText('Lower A; 1 unsent')).toBeOnTheScreen();
});

it('never shows the old rows on a screen that opens after a save', async () => {
  screen.rerender(app(false));
  await act(() => saveRoutine('Lower A'));
  screen.rerender(app());

  expect(screen.getByText(/^loading/)).toBeOnTheScreen();
  expect(await screen.findByText('Lower A; 1 unsent')).toBeOnTheScreen();
});

it('tells the user when AsyncStorage refuses a write', async () => {
  const showError = jest.spyOn(toast, 'error');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await act(() => expect(saveRoutine('Lower A')).rejects.toThrow('full'));
  expect(showError).toHaveBeenCalledWith(expect.stringContaining('Free up some space'));
  expect(await screen.findByText('; 0 unsent')).toBeOnTheScreen();
});
