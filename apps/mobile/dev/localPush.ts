import type { RealtimeEvent } from '@rackside/domain/sync';

import { describeNotice } from '@/i18n/describeNotice';
import type { ApiClient } from '@/services/api';
import type { PushMessage, PushService } from '@/services/push';
import type { Services } from '@/services/services.types';

import type { Notifier } from './notifier.types';

const LOCAL_PUSH_TOKEN = 'local-push-token';

function overhearing(api: ApiClient, overhear: (event: RealtimeEvent) => void): ApiClient {
  return {
    ...api,
    signedIn: (credentials) => overhearing(api.signedIn(credentials), overhear),
    listen: ({ onEvent, onClose }) =>
      api.listen({
        onClose,
        onEvent(event) {
          onEvent(event);
          overhear(event);
        },
      }),
  };
}

/** Adds a `PushService` that turns a websocket's notice into a local notification. */
export function withLocalPush(services: Services, { access, show }: Notifier): Services {
  const listeners = new Set<(message: PushMessage) => void>();

  async function deliver(event: RealtimeEvent): Promise<void> {
    if (event.type !== 'changed' || !event.notice || listeners.size === 0) return;
    const message = { title: 'Rackside', body: describeNotice(event.notice) };
    for (const listener of listeners) listener(message);
    if ((await access.check()) === 'granted') await show(message);
  }

  const push: PushService = {
    register: async () => ((await access.request()) === 'granted' ? LOCAL_PUSH_TOKEN : null),
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };

  return { ...services, push, notificationAccess: access, api: overhearing(services.api, deliver) };
}
