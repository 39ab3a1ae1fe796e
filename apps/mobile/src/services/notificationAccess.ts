import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

/** `denied` can be undone only in the system's settings. */
export type Permission = 'granted' | 'denied' | 'undecided';

export type NotificationAccess = {
  check(): Promise<Permission>;
  request(): Promise<Permission>;
  /** A web page cannot open its browser's settings. */
  openSystemSettings?(): Promise<void>;
  /** Only where a notification may come late until the user allows exact alarms. */
  openAlarmSettings?(): Promise<void>;
};

const ANDROID_14 = 34;

function permissionOf(answer: Notifications.NotificationPermissionsStatus): Permission {
  if (answer.granted) return 'granted';
  return answer.canAskAgain ? 'undecided' : 'denied';
}

export const phoneNotificationAccess: NotificationAccess = {
  check: () => Notifications.getPermissionsAsync().then(permissionOf),
  request: () => Notifications.requestPermissionsAsync().then(permissionOf),
  openSystemSettings: () => Linking.openSettings(),
  openAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_14
      ? () =>
          Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
            Linking.openSettings(),
          )
      : undefined,
};
