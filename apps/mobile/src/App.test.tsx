import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { clientOver, Gym } from '../test';
import { Providers } from './Providers';
import { createPhoneServices } from './services/phoneServices';
import type { Services } from './services/services.types';

const mockKeychain = new Map<string, string>();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key: string, value: string) => mockKeychain.set(key, value),
  deleteItemAsync: async (key: string) => mockKeychain.delete(key),
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-audio', () => ({}));
jest.mock('@bugsnag/expo', () => ({}));

// With a cold cache, the first launch compiles the whole app and its libraries.
jest.setTimeout(300_000);

const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));
const crashReporter = { identify: jest.fn(), reportCrash: jest.fn() };
let gym: Gym;

function systemAnswers(call: typeof Notifications.getPermissionsAsync, answer: object): void {
  jest.mocked(call).mockResolvedValue(answer as Notifications.NotificationPermissionsStatus);
}

async function press(text: string): Promise<void> {
  fireEvent.press(screen.getAllByText(text).at(-1)!);
  await settle();
}

async function launch(initialUrl: string): Promise<void> {
  const services: Services = {
    ...createPhoneServices(),
    crashReporter,
    api: clientOver(gym.server),
    connectivity: { subscribe: () => () => {} },
  };
  renderRouter('apps/mobile/app', {
    initialUrl,
    wrapper: ({ children }) => <Providers services={services}>{children}</Providers>,
  });
  await settle();
}

async function signInAt(url: string, role: 'athlete' | 'coach' = 'athlete'): Promise<void> {
  const { email, password } = await gym.newLogin(role);
  await launch(url);
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await press('Sign in');
}

beforeEach(async () => {
  gym = new Gym();
  mockKeychain.clear();
  await AsyncStorage.clear();
  systemAnswers(Notifications.getPermissionsAsync, { granted: true });
});

test('the token is in the secure store alone, outlives a restart, and goes with signing out', async () => {
  await signInAt('/settings');
  const [token] = mockKeychain.values();
  expect(token).toBeTruthy();
  expect(
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())),
  ).not.toContain(token);

  screen.unmount();
  await launch('/settings');
  expect(crashReporter.identify).toHaveBeenLastCalledWith(expect.any(String));

  await press('Sign out');
  await press('Sign out');
  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
  expect(mockKeychain.size).toBe(0);
  expect(crashReporter.identify).toHaveBeenLastCalledWith(null);
});

test.each([
  ['athlete', ['Routines', 'Library', 'Progress', 'Settings']],
  ['coach', ['Clients', 'Programs', 'Library', 'Settings']],
] as const)('each tab of the %s opens on a phone', async (role, tabs) => {
  await signInAt('/', role);
  for (const name of tabs) {
    await press(name);
    expect(screen.getAllByText(name)[0]).toHaveProp('role', 'heading');
  }
  expect(crashReporter.reportCrash).not.toHaveBeenCalled();
});

test('Settings asks for permission to notify, and explains a denial', async () => {
  systemAnswers(Notifications.getPermissionsAsync, { granted: false, canAskAgain: true });
  systemAnswers(Notifications.requestPermissionsAsync, { granted: false, canAskAgain: false });
  await signInAt('/settings');

  await press('Allow notifications');
  expect(screen.getByText(/blocking notifications/)).toBeOnTheScreen();
  await press('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await press('Notifications');
  expect(screen.queryByText(/blocking notifications/)).toBeNull();
});

test('without a Bugsnag key there is no crash reporter', () => {
  expect(createPhoneServices().crashReporter).toBeUndefined();
});
