import type { NotificationAccess } from '@/services/notificationAccess';
import type { PushMessage } from '@/services/push';

export type Notifier = {
  access: NotificationAccess;
  show(message: PushMessage): Promise<unknown>;
};
