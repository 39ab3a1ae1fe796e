import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import * as Notifications from 'expo-notifications';
import { AppState, type AppStateStatus } from 'react-native';

import { createPhoneRestAlerts } from './phoneRestAlerts';
import type { RestNotice } from './restAlerts.types';
import { watchRest } from './watchRest';

const mockPlayer = { play: jest.fn(), seekTo: jest.fn() };
/** What the system would deliver, by identifier. */
const mockScheduled = new Map<string | undefined, Notifications.NotificationRequestInput>();

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  scheduleNotificationAsync: async (request: Notifications.NotificationRequestInput) =>
    mockScheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier: string) => mockScheduled.delete(identifier),
}));

const NOTICE = { title: 'Rest is over', body: 'Back squat · Set 2 of 3' };
const listeners = new Set<(state: AppStateStatus) => void>();
const seconds = (count: number) => jest.advanceTimersByTimeAsync(count * 1000);

async function appGoes(state: AppStateStatus): Promise<void> {
  AppState.currentState = state;
  listeners.forEach((listener) => listener(state));
  await seconds(0);
}

function restFor90Seconds(notice: RestNotice | null = NOTICE) {
  const endsAt = Date.now() + 90_000;
  const onOver = jest.fn((): void => skip());
  const skip = watchRest(createPhoneRestAlerts(), { endsAt, notice, onOver });
  return { endsAt, onOver, skip };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.clearAllTimers();
  listeners.clear();
  mockScheduled.clear();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

test('with the app in view, the end of a rest vibrates and sounds once, over any music', async () => {
  const { onOver } = restFor90Seconds();
  await seconds(89);
  expect(mockPlayer.play).not.toHaveBeenCalled();

  await seconds(60);
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
  expect(onOver).toHaveBeenCalledTimes(1);
  expect(mockScheduled.size).toBe(0);
});

test('the next rest rewinds the same player', async () => {
  const alerts = createPhoneRestAlerts();
  await alerts.ring();
  await alerts.ring();
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(mockPlayer.seekTo.mock.calls).toEqual([[0]]);
  expect(mockPlayer.play).toHaveBeenCalledTimes(2);
});

test('in the background a notification takes the place of the ring', async () => {
  const { endsAt, onOver } = restFor90Seconds();
  await appGoes('background');
  expect([...mockScheduled.values()]).toMatchObject([
    {
      content: { ...NOTICE, sound: true },
      trigger: { type: 'date', date: endsAt, channelId: 'rest' },
    },
  ]);

  await seconds(120);
  await appGoes('active');
  expect(onOver).toHaveBeenCalledTimes(1);
  expect(mockPlayer.play).not.toHaveBeenCalled();
});

test('coming back with 30 s left cancels the notification, and rings on time', async () => {
  restFor90Seconds();
  await appGoes('background');
  await seconds(60);
  await appGoes('active');
  expect(mockScheduled.size).toBe(0);

  await seconds(30);
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

test('a skipped rest raises no alert of either kind', async () => {
  const { skip } = restFor90Seconds();
  await appGoes('inactive');
  expect(mockScheduled.size).toBe(1);

  skip();
  await appGoes('background');
  await seconds(120);
  expect(mockScheduled.size).toBe(0);
  expect(Haptics.notificationAsync).not.toHaveBeenCalled();
});

test('an app that was killed and reopened cancels the notification of its former life', async () => {
  restFor90Seconds();
  await appGoes('background');
  listeners.clear();

  await appGoes('active');
  expect(mockScheduled.size).toBe(1);
  restFor90Seconds();
  await seconds(0);
  expect(mockScheduled.size).toBe(0);
});

test('with notifications turned off, none is scheduled', async () => {
  restFor90Seconds(null);
  await appGoes('background');
  expect(mockScheduled.size).toBe(0);
});

test.each([
  [{ granted: false, canAskAgain: true }, 1],
  [{ granted: false, canAskAgain: false }, 0],
  [{ granted: true, canAskAgain: true }, 0],
])('with permission %o it makes the channel and asks %d times', async (permission, times) => {
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValue(permission as Notifications.NotificationPermissionsStatus);
  await createPhoneRestAlerts().prepare('Rest timer');
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'rest',
    expect.objectContaining({ name: 'Rest timer' }),
  );
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(times);
});
