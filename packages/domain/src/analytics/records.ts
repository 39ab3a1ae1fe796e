import type { Tracking } from '../exercise';
import type { Lift, SetLog } from '../session';
import { groupBy } from './groupBy';
import { estimatedOneRepMax, isWarmUp, movesBodyWeight } from './load';

/** As much of a set as records need. */
export type Effort = Pick<Lift, 'reps' | 'load' | 'durationSec'> & Partial<Pick<Lift, 'kind'>>;

/** `heaviest` and `repMax` mean the least assistance on an assisted exercise. */
export type RecordKind = 'heaviest' | 'oneRepMax' | 'repMax' | 'longest';

export type LiftRecord = Pick<Lift, 'reps' | 'load' | 'durationSec'> & {
  kind: RecordKind;
  /** Seconds for `longest`, otherwise kg. */
  value: number;
};
export type SessionRecord = LiftRecord & { exerciseId: string; setId: string };

/** The records that each kind of exercise keeps, the most notable first. */
const RECORD_KINDS: Record<Tracking, readonly RecordKind[]> = {
  weight: ['heaviest', 'oneRepMax', 'repMax'],
  bodyweight: ['heaviest', 'repMax'],
  assisted: ['heaviest', 'repMax'],
  timed: ['longest', 'heaviest'],
};

// Smaller than any plate, and larger than the noise of converting pounds.
const TOLERANCE = 0.005;

function recordValue(kind: RecordKind, { load, reps, durationSec }: Effort): number {
  if (kind === 'oneRepMax') return estimatedOneRepMax(load, reps);
  return kind === 'longest' ? (durationSec ?? 0) : load;
}

function beats(lift: Effort, rival: Effort, kind: RecordKind, tracking: Tracking): boolean {
  const lead = recordValue(kind, lift) - recordValue(kind, rival);
  return (tracking === 'assisted' ? -lead : lead) > TOLERANCE;
}

/** At least as many reps, at a load that is at least as hard. */
function covers(lift: Effort, other: Effort, tracking: Tracking): boolean {
  return lift.reps >= other.reps && !beats(other, lift, 'repMax', tracking);
}

/** The lift that holds a record. Of equals, the first in the list keeps it. */
export function recordHolder<T extends Effort>(
  lifts: readonly T[],
  kind: RecordKind,
  tracking: Tracking,
): T | undefined {
  let holder: T | undefined;
  for (const lift of lifts) {
    if (!isWarmUp(lift) && (!holder || beats(lift, holder, kind, tracking))) holder = lift;
  }
  return holder;
}

/** The best lift at each rep count, fewest reps first. */
export function repMaxes<T extends Effort>(lifts: readonly T[], tracking: Tracking): T[] {
  return [...groupBy(lifts, (lift) => lift.reps).values()]
    .flatMap((sameReps) => recordHolder(sameReps, 'repMax', tracking) ?? [])
    .sort((a, b) => a.reps - b.reps);
}

/**
 * The few lifts of one exercise that decide all of its records, however it is tracked, in the
 * order given. Summaries merge: `bestsOf([...older, ...newer])`.
 */
export function bestsOf<T extends Effort>(lifts: readonly T[]): T[] {
  const bests = new Set([
    ...repMaxes(lifts, 'weight'),
    ...repMaxes(lifts, 'assisted'),
    recordHolder(
      lifts.filter((lift) => lift.durationSec !== null),
      'longest',
      'timed',
    ),
  ]);
  return lifts.filter((lift) => bests.has(lift));
}

/** The records that a lift breaks. The first time an exercise is done there is none to break. */
export function recordsOfLift(
  lift: Effort,
  earlier: readonly Effort[],
  tracking: Tracking,
): LiftRecord[] {
  const rivals = earlier.filter((rival) => !isWarmUp(rival));
  if (isWarmUp(lift) || rivals.length === 0) return [];

  // A rep record has to outdo some earlier set, or any light set at a new rep count would be one.
  const isBroken = (kind: RecordKind): boolean =>
    kind === 'repMax'
      ? rivals.some((rival) => covers(lift, rival, tracking)) &&
        !rivals.some((rival) => covers(rival, lift, tracking))
      : rivals.every((rival) => beats(lift, rival, kind, tracking));

  const { reps, load, durationSec } = lift;
  return RECORD_KINDS[tracking]
    .filter(isBroken)
    .map((kind) => ({ kind, value: recordValue(kind, lift), reps, load, durationSec }));
}

type RecordSet = Effort & Pick<SetLog, 'id' | 'exerciseId'>;

/** The records that a session set and that still stood at its end, exercise by exercise. */
export function recordsOfSession(
  sets: readonly RecordSet[],
  earlierOf: (exerciseId: string) => readonly Effort[],
  trackingOf: (exerciseId: string) => Tracking,
): SessionRecord[] {
  const workSets = sets.filter((set) => !isWarmUp(set));
  return [...groupBy(workSets, (set) => set.exerciseId)].flatMap(([exerciseId, lifts]) => {
    const earlier = bestsOf(earlierOf(exerciseId));
    if (earlier.length === 0) return [];
    const tracking = trackingOf(exerciseId);

    return lifts.flatMap((lift, index) => {
      const isOutdone = (kind: RecordKind, later: Effort): boolean =>
        kind === 'repMax'
          ? covers(later, lift, tracking) && !covers(lift, later, tracking)
          : beats(later, lift, kind, tracking);

      return recordsOfLift(lift, [...earlier, ...lifts.slice(0, index)], tracking)
        .filter(({ kind }) => !lifts.slice(index + 1).some((later) => isOutdone(kind, later)))
        .map((record) => ({ ...record, exerciseId, setId: lift.id }));
    });
  });
}

/**
 * An exercise's headline records, each on the lift that holds it. For a lift done with the body's
 * own weight, the `repMax` among them is the set with the most reps.
 */
export function standingRecords<T extends Effort>(
  lifts: readonly T[],
  tracking: Tracking,
): (Omit<T, 'kind'> & LiftRecord)[] {
  return RECORD_KINDS[tracking].flatMap((kind) => {
    const holder =
      kind === 'repMax' ? repMaxes(lifts, tracking).at(-1) : recordHolder(lifts, kind, tracking);
    if (!holder) return [];
    const value = recordValue(kind, holder);
    const isWorthShowing =
      kind === 'repMax'
        ? movesBodyWeight(tracking) || value === 0
        : value > 0 || tracking === 'assisted';
    return isWorthShowing ? { ...holder, kind, value } : [];
  });
}

/** The set that stands for an exercise in a session: the hardest, and of those the most reps. */
export function topLift<T extends Effort>(lifts: readonly T[], tracking: Tracking): T | undefined {
  const mostRepsFirst = [...lifts].sort((a, b) => b.reps - a.reps);
  const kind = tracking === 'timed' ? 'longest' : 'heaviest';
  return recordHolder(mostRepsFirst, kind, tracking) ?? lifts.at(-1);
}
