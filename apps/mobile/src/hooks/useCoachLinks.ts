import type { CoachLink } from '@rackside/domain/coaching';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm, toast } from '@/components/ui';
import { endLink } from '@/services/api/coaching';

import { useOnlineCall } from './useApi';
import { useRows } from './useRows';
import { useUser } from './useUser';

export type CoachLinks = {
  /** The active links to the user's coaches, and to their clients, each in name order. */
  coaches: CoachLink[];
  clients: CoachLink[];
  /** The name of a present or former coach of the user's. */
  coachNameOf: (coachId: string | null) => string | undefined;
  isLoading: boolean;
};

export function useCoachLinks(): CoachLinks {
  const userId = useUser().id;
  const { data: links } = useRows('coachLinks', userId);
  return useMemo(() => {
    const active = links?.filter(({ status }) => status === 'active') ?? [];
    return {
      coaches: active
        .filter(({ athleteId }) => athleteId === userId)
        .sort((a, b) => a.coachName.localeCompare(b.coachName)),
      clients: active
        .filter(({ coachId }) => coachId === userId)
        .sort((a, b) => a.athleteName.localeCompare(b.athleteName)),
      coachNameOf: (coachId) => links?.find((link) => link.coachId === coachId)?.coachName,
      isLoading: links === undefined,
    };
  }, [links, userId]);
}

/** Asks first, then ends a link from either side. Resolves with whether it ended. */
export function useUnlink(): (link: CoachLink) => Promise<boolean> {
  const { t } = useTranslation();
  const userId = useUser().id;
  const callServer = useOnlineCall();

  return async (link) => {
    const isCoach = link.coachId === userId;
    const name = isCoach ? link.athleteName : link.coachName;
    const isSure = await confirm({
      title: t('coach.unlink.title', { name }),
      message: t(isCoach ? 'coach.unlink.asCoach' : 'coach.unlink.asAthlete'),
      confirmLabel: t('coach.unlink.action'),
      destructive: true,
    });
    if (!isSure) return false;
    try {
      await callServer((api) => endLink(api, link.id));
      toast.success(t('coach.unlink.done', { name }));
      return true;
    } catch (error) {
      toast.error((error as Error).message);
      return false;
    }
  };
}
