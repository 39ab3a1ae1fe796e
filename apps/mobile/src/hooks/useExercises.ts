import type { Exercise } from '@rackside/domain/exercise';
import { templateById, TEMPLATES } from '@rackside/domain/library';
import { useMemo } from 'react';

import { useAccount } from './useAccount';
import { useRows } from './useRows';

export type Exercises = {
  /** What can be chosen: custom exercises by name, then the templates. */
  exercises: Exercise[];
  /** Also finds a deleted exercise, since routines and history go on using it. */
  byId: (id: string) => Exercise | undefined;
  /** The templates are there at once. This is true until the custom exercises are too. */
  isLoading: boolean;
};

/** The user's exercises or, given a client's id, the client's together with the coach's own. */
export function useExercises(athleteId?: string): Exercises {
  const { userId } = useAccount();
  const { data: own, isLoading: ownLoading } = useRows('exercises', userId, { withDeleted: true });
  const { data: theirs, isLoading: theirsLoading } = useRows('exercises', athleteId ?? userId, {
    withDeleted: true,
  });
  const isLoading = ownLoading || theirsLoading;

  return useMemo(() => {
    const customs = new Map([...(own ?? []), ...(theirs ?? [])].map((each) => [each.id, each]));
    const live = [...customs.values()].filter(({ deletedAt }) => deletedAt === null);
    const alreadyCopied = new Set(live.map(({ sourceId }) => sourceId));
    const offered = live
      .filter(({ id }) => !alreadyCopied.has(id))
      .sort((a, b) => a.name.localeCompare(b.name));
    return {
      exercises: [...offered, ...TEMPLATES],
      byId: (id) => templateById(id) ?? customs.get(id),
      isLoading,
    };
  }, [own, theirs, isLoading]);
}
