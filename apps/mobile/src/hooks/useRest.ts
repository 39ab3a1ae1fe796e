import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { toast } from '@/components/ui/prompts';
import { readRest, writeRest, type RunningRest } from '@/data/repositories/rest';
import { i18n } from '@/i18n';

import { useAccount } from './useAccount';

export type { RunningRest };

const keyOf = (userId: string) => [userId, 'rest'];

/** The rest that is counting down. `undefined` until the device has been asked. */
export function useRest(): RunningRest | null | undefined {
  const { store, userId } = useAccount();
  return useQuery({ queryKey: keyOf(userId), queryFn: () => readRest(store), staleTime: Infinity })
    .data;
}

/** Starts, changes or ends the rest. The screen follows at once, without waiting for the disk. */
export function useSetRest(): (rest: RunningRest | null) => void {
  const { store } = useAccount();
  const queries = useQueryClient();
  return useCallback(
    (rest) => {
      queries.setQueryData(keyOf(store.userId), rest);
      writeRest(store, rest).catch(() => toast.error(i18n.t('storage.failed')));
    },
    [queries, store],
  );
}
