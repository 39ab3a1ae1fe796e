import type { BodyWeight } from '@rackside/domain/body';
import type { DayRange } from '@rackside/domain/calendar';
import type { UseQueryResult } from '@tanstack/react-query';

import { bodyWeightsCovering } from '@/data/repositories/bodyWeights';
import { ALL_TIME } from '@/data/repositories/rows';

import { useStoredQuery } from './useStoredQuery';

/** Oldest first: the last weigh-in before the range, if there is one, and then those within it. */
export function useBodyWeights(
  athleteId: string,
  range: DayRange = ALL_TIME,
): UseQueryResult<BodyWeight[]> {
  return useStoredQuery({
    athleteId,
    key: ['bodyWeights', range],
    subjects: ['bodyWeights'],
    read: (reader) => bodyWeightsCovering(reader, athleteId, range),
  });
}
