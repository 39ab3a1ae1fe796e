import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { watchRest } from '@/services/restAlerts';

import { useRest, useSetRest } from './useRest';
import { useServices } from './useServices';
import { useUser } from './useUser';

/** Alerts when a rest ends. It is mounted above every screen, so leaving the Player keeps it. */
export function useRestAlert(): void {
  const { t } = useTranslation();
  const { restAlerts } = useServices();
  const { notifications } = useUser();
  const rest = useRest();
  const setRest = useSetRest();

  useEffect(() => {
    if (!rest) return;
    if (notifications) void restAlerts.prepare(t('player.rest.channel'));
    return watchRest(restAlerts, {
      endsAt: rest.endsAt,
      notice: notifications ? { title: t('player.rest.over'), body: rest.nextUp } : null,
      onOver: () => setRest(null),
    });
  }, [rest, setRest, notifications, restAlerts, t]);
}
