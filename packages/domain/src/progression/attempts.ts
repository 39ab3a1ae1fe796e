import type { SetTarget } from '../routine';
import type { Lift, PlannedExercise, PlannedSet, SessionLog } from '../session';

/** An earlier try at a prescription: what was lifted in each main set, if it was lifted at all. */
export type Attempt = (Lift | undefined)[];

/** The sets that progression judges and moves: no warm-ups, drop sets, back-offs or extras. */
export function mainSets({ sets }: PlannedExercise): PlannedSet[] {
  return sets.filter(
    ({ target, added }) => target.kind === 'working' && !target.percentOfTopSet && !added,
  );
}

const wordingOf = ({ reps, repsMax, durationSec, load, percentOfMax }: SetTarget): string =>
  [reps, repsMax, durationSec, load, percentOfMax].join();

/**
 * Tells a heavy day from a light one, and a load that the coach rewrote from the old one. The
 * number of sets is left out, so adding a set does not throw away the weight gained.
 */
function prescriptionOf(item: PlannedExercise): string {
  const wordings = new Set(mainSets(item).map(({ target }) => wordingOf(target)));
  return [item.exerciseId, item.trainingMaxKg, ...wordings].join(' ');
}

function plannedAttempt(item: PlannedExercise, { session, sets }: SessionLog): Attempt {
  const earlier = session.snapshot?.items.find(
    (other) => !other.swappedFrom && prescriptionOf(other) === prescriptionOf(item),
  );
  if (!earlier) return [];
  return mainSets(earlier).map(({ id }) => sets.find(({ plannedSetId }) => plannedSetId === id));
}

/** A session that was imported or typed in has no plan, so it counts if it looks like this one. */
function unplannedAttempt(
  item: PlannedExercise,
  { session, sets }: SessionLog,
  routineId: string,
): Attempt {
  const targets = mainSets(item).map(({ target }) => target);
  const lifts = sets.filter(
    ({ exerciseId, kind }) =>
      exerciseId === item.exerciseId && kind !== 'warmup' && kind !== 'drop',
  );
  const { reps, repsMax } = targets[0] ?? {};
  const opener = lifts[0]?.reps ?? 0;
  const looksAlike =
    lifts.length === targets.length && opener >= (reps ?? 0) && opener <= (repsMax ?? reps ?? 0);
  return looksAlike || session.routineId === routineId ? targets.map((_, at) => lifts[at]) : [];
}

/** The earlier attempts at what a routine's item prescribes, newest first. */
export function attemptsAt(
  item: PlannedExercise,
  routineId: string,
  oldestFirst: readonly SessionLog[],
): Attempt[] {
  return oldestFirst
    .map((log) =>
      log.session.snapshot ? plannedAttempt(item, log) : unplannedAttempt(item, log, routineId),
    )
    .filter((attempt) => attempt.some(Boolean))
    .reverse();
}
