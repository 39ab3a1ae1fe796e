import { groupGivenRoutines, type GivenRoutines } from '@rackside/domain/program';
import {
  copyRoutine,
  nameForCopy,
  type Routine,
  type RoutineContent,
} from '@rackside/domain/routine';
import type { ScheduledWorkout } from '@rackside/domain/schedule';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { confirm, toast } from '@/components/ui';
import type { Reader } from '@/data/localStore';
import { routinesOf } from '@/data/repositories/routines';
import { ALL_TIME, allRows, rowsBetween } from '@/data/repositories/rows';
import { newId } from '@/services/ids';

import { useAccount } from './useAccount';
import { useRepositories, type Change } from './useRepositories';
import { useStoredQuery } from './useStoredQuery';

const wholeCalendar = (reader: Reader, athleteId: string): Promise<ScheduledWorkout[]> =>
  rowsBetween(reader, { table: 'scheduledWorkouts', athleteId }, ALL_TIME);

/** The routines that the user made for themselves, by name. */
export function useOwnRoutines(): UseQueryResult<Routine[]> {
  const { userId } = useAccount();
  return useStoredQuery({
    athleteId: userId,
    key: ['ownRoutines'],
    subjects: ['routines'],
    read: async (reader) =>
      (await routinesOf(reader, userId)).sort((a, b) => a.name.localeCompare(b.name)),
  });
}

/** The routines that came from a coach or a starter program. */
export function useGivenRoutines(): UseQueryResult<GivenRoutines[]> {
  const { userId } = useAccount();
  return useStoredQuery({
    athleteId: userId,
    key: ['givenRoutines'],
    subjects: ['routines', 'scheduledWorkouts'],
    async read(reader) {
      const routines = await allRows(reader, { table: 'routines', athleteId: userId });
      const given = routines.filter(({ assignmentId, assignedBy }) => assignmentId ?? assignedBy);
      return given.length > 0 ? groupGivenRoutines(given, await wholeCalendar(reader, userId)) : [];
    },
  });
}

/** Copies any routine into the user's own, under a name that none of those has. */
export function useKeepCopy(): (routine: RoutineContent) => Promise<void> {
  const { t } = useTranslation();
  const { store, userId } = useAccount();
  const { routines } = useRepositories();

  return async (routine) => {
    const own = await store.read((reader) => routinesOf(reader, userId));
    const name = nameForCopy(
      routine.name,
      own.map((each) => each.name),
    );
    await routines.save(copyRoutine({ name, items: routine.items }, { ownerId: userId }, newId));
    toast.success(t('routines.copied', { name }));
  };
}

/** Asks first, then deletes routines with their planned workouts. Resolves with whether it did. */
export function useDeleteRoutines(
  ownerId: string,
): (name: string, routines: Routine[]) => Promise<boolean> {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { commit } = useRepositories();

  return async (name, routines) => {
    const ids = new Set(routines.map(({ id }) => id));
    const calendar = await store.read((reader) => wholeCalendar(reader, ownerId));
    const planned = calendar.filter(
      ({ routineId, status }) => status === 'planned' && ids.has(routineId),
    );
    const isSure = await confirm({
      title: t('routines.delete.title', { name }),
      message: t('routines.delete.message', { count: planned.length }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isSure) return false;
    await commit([
      ...planned.map((remove): Change => ({ table: 'scheduledWorkouts', remove })),
      ...routines.map((remove): Change => ({ table: 'routines', remove })),
    ]);
    toast.success(t('routines.delete.done', { name }));
    return true;
  };
}
