import { isWarmUp } from '../analytics';
import type { PlannedSet, SetLog, Snapshot } from '../session';
import { percentOfKg, type Gym, type Movement } from './plan';

/** A load written for one exercise means nothing for another, and reps mean nothing in a hold. */
function carriedOver(set: PlannedSet, { tracking }: Movement): PlannedSet {
  const { kind, rpe, amrap, percentOfTopSet, durationSec, reps, repsMax } = set.target;
  const effort = tracking === 'timed' ? { durationSec } : { reps, repsMax };
  return { ...set, load: null, target: { kind, rpe, amrap, percentOfTopSet, ...effort } };
}

const mayBeTopSet = ({ target }: PlannedSet): boolean =>
  !isWarmUp(target) && !target.percentOfTopSet;

/** The heaviest of the sets that were lifted or, until one is, of those that are planned. */
function topSetKg(sets: readonly PlannedSet[], logs: readonly SetLog[]): number | null {
  const lifted = logs
    .filter((log) => !isWarmUp(log) && sets.some(({ id }) => id === log.plannedSetId))
    .map(({ load }) => load);
  const loads = lifted.length > 0 ? lifted : sets.flatMap(({ load }) => load ?? []);
  return loads.length > 0 ? Math.max(...loads) : null;
}

/**
 * The snapshot with what depends on the day filled in: back-offs follow the top set as it was
 * really lifted, and a swapped exercise drops the old one's loads. Since both are worked out
 * afresh, correcting the top set or swapping back puts things right.
 */
export function liveSnapshot(snapshot: Snapshot, logs: readonly SetLog[], gym: Gym): Snapshot {
  const topSetsSoFar: Record<string, PlannedSet[]> = {};

  const items = snapshot.items.map((item) => {
    const { exerciseId, swappedFrom } = item;
    const topSets = (topSetsSoFar[exerciseId] ??= []);
    const ownLogs = logs.filter((log) => log.exerciseId === exerciseId);
    const isSwapped = ({ id }: PlannedSet): boolean =>
      swappedFrom !== undefined &&
      !logs.some((log) => log.plannedSetId === id && log.exerciseId === swappedFrom);

    const sets = item.sets.map((written) => {
      const set = isSwapped(written) ? carriedOver(written, gym.movementOf(exerciseId)) : written;
      const { percentOfTopSet } = set.target;
      if (mayBeTopSet(set)) topSets.push(set);
      if (!percentOfTopSet) return set;

      // A warm-up is written before its top set, so it takes the load that is planned for it.
      const upcoming = swappedFrom ? [] : item.sets.filter(mayBeTopSet);
      const top = topSets.length > 0 ? topSetKg(topSets, ownLogs) : topSetKg(upcoming, []);
      return top === null
        ? set
        : { ...set, load: percentOfKg(top, percentOfTopSet, exerciseId, gym) };
    });
    return swappedFrom ? { ...item, sets, reason: undefined } : { ...item, sets };
  });
  return { items };
}
