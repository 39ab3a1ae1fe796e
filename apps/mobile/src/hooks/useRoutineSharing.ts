import type { RoutineCopy, RoutineShare, SharedRoutine } from '@rackside/domain/sharing';
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { copySharedRoutine, getSharedRoutine, shareRoutine } from '@/services/api/routineShares';
import { newId } from '@/services/ids';

import { useApi, useOnlineCall } from './useApi';

/** The code that others add one of the user's routines by. */
export function useRoutineCode(routineId: string): UseQueryResult<RoutineShare> {
  const callServer = useOnlineCall();
  return useQuery({
    queryKey: ['routineCode', routineId],
    queryFn: () => callServer((api) => shareRoutine(api, routineId)),
  });
}

export function useSharedRoutine(code: string | null | undefined): UseQueryResult<SharedRoutine> {
  const api = useApi();
  return useQuery({
    queryKey: ['sharedRoutine', code],
    queryFn: code ? () => getSharedRoutine(api, code) : skipToken,
    gcTime: 0,
  });
}

/** The copy's id is chosen once, so trying again after a lost answer adds no second copy. */
export function useAddSharedRoutine(code: string): UseMutationResult<RoutineCopy, Error, void> {
  const callServer = useOnlineCall();
  const [routineId] = useState(newId);
  return useMutation({
    mutationFn: () => callServer((api) => copySharedRoutine(api, code, { routineId })),
  });
}
