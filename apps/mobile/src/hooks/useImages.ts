import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { toast } from '@/components/ui';
import { UPLOADS_TOPIC, waitingImages } from '@/data/repositories/images';
import { ApiError } from '@/services/api';
import { systemClock } from '@/sync/clock';
import { loadImage, startImageSync } from '@/sync/imageSync';

import { useAccount } from './useAccount';

// An exercise can arrive before its author's device has uploaded the images.
const LOOK_AGAIN_MS = 5_000;

/** A user's image as a data URI. */
export function useImage(ownerId: string, path: string): UseQueryResult<string> {
  const account = useAccount();
  return useQuery({
    queryKey: [account.userId, ownerId, 'image', path],
    queryFn: () => loadImage(account, ownerId, path),
    staleTime: Infinity,
    refetchInterval: ({ state }) => !state.data && LOOK_AGAIN_MS,
  });
}

/** The paths of the images that are only on this device so far. */
export function useWaitingImages(): string[] {
  const { store } = useAccount();
  const { data = [] } = useQuery({
    queryKey: [store.userId, 'waitingImages'],
    queryFn: () => store.read(waitingImages),
    meta: { topics: [UPLOADS_TOPIC] },
    staleTime: Infinity,
  });
  return data;
}

/** Keeps images moving for as long as the user is signed in. Mounted once. */
export function useImageSync(): void {
  const { t } = useTranslation();
  const { store, api, sync } = useAccount();
  useEffect(() => {
    const onFailure = (error: unknown): void =>
      toast.error(error instanceof ApiError ? error.message : t('storage.failed'));
    return startImageSync({ store, api, sync, clock: systemClock, onFailure });
  }, [store, api, sync, t]);
}
