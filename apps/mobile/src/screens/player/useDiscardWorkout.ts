import type { SessionLog } from '@rackside/domain/session';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { confirm, goBack } from '@/components/ui';
import { useEndWorkout } from '@/hooks/useEndWorkout';

/** Asks, then deletes the session and leaves the Player. */
export function useDiscardWorkout(log: SessionLog): () => void {
  const { t } = useTranslation();
  const { discard } = useEndWorkout();

  const { mutate } = useMutation({
    async mutationFn() {
      const isSure = await confirm({
        title: t('player.discard.title'),
        message: t('player.discard.message', { count: log.sets.length }),
        confirmLabel: t('player.discard.action'),
        cancelLabel: t('player.discard.keep'),
        destructive: true,
      });
      if (!isSure) return;
      goBack();
      await discard(log);
    },
  });
  return () => mutate();
}
