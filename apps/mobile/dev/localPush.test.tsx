import type { Notice } from '@rackside/domain/coaching';
import * as Notifications from 'expo-notifications';

import type { ApiClient, SocketHandlers } from '@/services/api';
import type { Services } from '@/services/services.types';

import { settle } from '../test';
import { withLocalPush } from './localPush';
import { phoneNotifier } from './phoneNotifier';

const mockPermission = { granted: true };

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getPermissionsAsync: async () => mockPermission,
  requestPermissionsAsync: async () => mockPermission,
}));

const notify = jest.mocked(Notifications.scheduleNotificationAsync);
const notice = { kind: 'moved', subject: 'Lower A', date: '2027-03-12', count: 1 } as Notice;

function connect() {
  let socket: SocketHandlers;
  const bareApi: ApiClient = {
    request: jest.fn(),
    signedIn: () => bareApi,
    listen(handlers) {
      socket = handlers;
      return () => {};
    },
  };
  const { api, push } = withLocalPush({ api: bareApi } as Services, phoneNotifier);
  const onEvent = jest.fn();
  api.signedIn({ token: 'token', onUnauthorized() {} }).listen({ onEvent, onClose() {} });

  async function coachMovesWorkout(): Promise<void> {
    socket.onEvent({ type: 'changed', athleteId: 'athlete', notice });
    await settle();
  }
  return { push: push!, onEvent, coachMovesWorkout };
}

beforeEach(() => {
  notify.mockClear();
  mockPermission.granted = true;
});

test('a notice becomes a notification that shows with the app open', async () => {
  const { push, coachMovesWorkout } = connect();
  const listener = jest.fn();
  push.onMessage(listener);
  expect(await push.register()).toEqual(expect.any(String));
  await coachMovesWorkout();

  const message = { title: 'Rackside', body: expect.stringContaining('Your coach moved Lower A') };
  const [request] = notify.mock.calls[0]!;
  expect(listener).toHaveBeenCalledWith(message);
  expect(request).toMatchObject({ content: message, trigger: null });

  const [handler] = jest.mocked(Notifications.setNotificationHandler).mock.calls[0]!;
  const shown = await handler?.handleNotification({ request } as Notifications.Notification);
  expect(shown?.shouldShowBanner).toBe(true);
});

test('once nothing listens it is silent, and sync still hears of the change', async () => {
  const { push, onEvent, coachMovesWorkout } = connect();
  push.onMessage(jest.fn())();
  await coachMovesWorkout();
  expect(notify).not.toHaveBeenCalled();
  expect(onEvent).toHaveBeenCalledTimes(1);
});

test('without permission there is no token and no notification', async () => {
  mockPermission.granted = false;
  const { push, coachMovesWorkout } = connect();
  push.onMessage(jest.fn());
  await coachMovesWorkout();
  expect(await push.register()).toBeNull();
  expect(notify).not.toHaveBeenCalled();
});
