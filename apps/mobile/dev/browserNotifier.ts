import type { Permission } from '@/services/notificationAccess';

import type { Notifier } from './notifier.types';

// A phone's browser may have no notifications at all.
function permissionOf(answer: NotificationPermission = 'denied'): Permission {
  return answer === 'default' ? 'undecided' : answer;
}

export const browserNotifier: Notifier = {
  access: {
    check: async () => permissionOf(window.Notification?.permission),
    request: async () => permissionOf(await window.Notification?.requestPermission()),
  },
  show: async ({ title, body }) => new Notification(title, { body }),
};
