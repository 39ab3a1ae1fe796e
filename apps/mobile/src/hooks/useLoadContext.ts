import type { LoadContext } from '@rackside/domain/analytics';
import { bodyWeightLookup } from '@rackside/domain/body';
import { monthOf, type Day } from '@rackside/domain/calendar';
import { useMemo } from 'react';

import { ALL_TIME } from '@/data/repositories/rows';

import { useBodyWeights } from './useBodyWeights';
import { useExercises } from './useExercises';

/** An athlete's exercises and body weights, for days from `since` on. `undefined` while read. */
export function useLoadContext(athleteId: string, since: Day): LoadContext | undefined {
  const { byId, isLoading } = useExercises(athleteId);
  // From the first of the month, so that neighbouring sessions share one read.
  const { data: weighIns } = useBodyWeights(athleteId, {
    ...ALL_TIME,
    from: `${monthOf(since)}-01`,
  });

  return useMemo(
    () =>
      weighIns && !isLoading
        ? { exerciseOf: byId, bodyWeightOn: bodyWeightLookup(weighIns) }
        : undefined,
    [byId, isLoading, weighIns],
  );
}
