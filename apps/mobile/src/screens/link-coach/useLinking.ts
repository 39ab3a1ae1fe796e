import {
  NO_COACH_FOUND,
  type CoachLookup,
  type LinkRequest,
  type LinkResponse,
} from '@rackside/domain/coaching';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi, useOnlineCall } from '@/hooks/useApi';
import { createLink, lookUpCoach } from '@/services/api/coaching';

export type FoundCoach = CoachLookup & { shareId: string };

/** Succeeds only with a coach who can be linked. Any other outcome is an error to show. */
export function useCoachLookup(): UseMutationResult<FoundCoach, Error, string | null> {
  const { t } = useTranslation();
  const api = useApi();
  return useMutation({
    mutationFn: async (shareId) => {
      if (!shareId) throw new Error(NO_COACH_FOUND);
      const coach = await lookUpCoach(api, shareId);
      if (coach.alreadyLinked)
        throw new Error(t('coach.link.alreadyLinked', { name: coach.displayName }));
      return { ...coach, shareId };
    },
  });
}

export function useLink(): UseMutationResult<LinkResponse, Error, LinkRequest> {
  const callServer = useOnlineCall();
  return useMutation({ mutationFn: (request) => callServer((api) => createLink(api, request)) });
}
