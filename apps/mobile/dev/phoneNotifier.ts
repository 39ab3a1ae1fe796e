import * as Notifications from 'expo-notifications';

import { phoneNotificationAccess } from '@/services/notificationAccess';

import type { Notifier } from './notifier.types';

// A local push can only arrive while the app is open, when a phone shows nothing unless told to.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const isPush = request.content.data?.isPush === true;
    return {
      shouldShowBanner: isPush,
      shouldShowList: isPush,
      shouldPlaySound: isPush,
      shouldSetBadge: false,
    };
  },
});

export const phoneNotifier: Notifier = {
  access: phoneNotificationAccess,
  show: (message) =>
    Notifications.scheduleNotificationAsync({
      content: { ...message, data: { isPush: true } },
      trigger: null,
    }),
};
