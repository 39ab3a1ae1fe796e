import { pullProgress } from '@/data/confirmed/pulls';

import { useStoredQuery } from './useStoredQuery';

/** Whether the device has had all of an athlete's data at least once. `undefined` while it looks. */
export function useFirstPull(athleteId: string): boolean | undefined {
  return useStoredQuery({
    athleteId,
    key: ['firstPull'],
    subjects: ['firstPull'],
    read: async (reader) => (await pullProgress(reader, athleteId)).complete,
  }).data;
}
