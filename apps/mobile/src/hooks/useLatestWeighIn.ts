import { recentDays } from '@rackside/domain/analytics';
import type { BodyWeight } from '@rackside/domain/body';

import { useBodyWeights } from './useBodyWeights';
import { useToday } from './useToday';

/** However long ago it was. */
export function useLatestWeighIn(athleteId: string): BodyWeight | undefined {
  return useBodyWeights(athleteId, recentDays(1, useToday())).data?.at(-1);
}
