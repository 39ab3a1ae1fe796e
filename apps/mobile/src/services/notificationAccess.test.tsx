import type { NotificationAccess } from './notificationAccess';

const Linking = { sendIntent: jest.fn(async () => {}) };

jest.mock('expo-notifications', () => ({}));

function accessOn(OS: string, Version: number | string): NotificationAccess {
  jest.resetModules();
  jest.doMock('react-native', () => ({ Linking, Platform: { OS, Version } }));
  return jest.requireActual('./notificationAccess').phoneNotificationAccess;
}

afterEach(() => jest.dontMock('react-native'));

test('only from Android 14 is the user led to allow exact alarms', async () => {
  expect(accessOn('ios', '40.0').openAlarmSettings).toBeUndefined();
  expect(accessOn('android', 33).openAlarmSettings).toBeUndefined();

  await accessOn('android', 34).openAlarmSettings?.();
  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});
