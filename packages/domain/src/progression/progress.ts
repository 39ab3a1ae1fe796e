import type { Exercise } from '../exercise';
import { loadableKg, type Rack } from '../loading';
import type { Progression } from '../routine';
import {
  fellShort,
  type PlannedExercise,
  type PlannedSet,
  type ProgressionReason,
} from '../session';
import { roundTo } from '../units';
import { mainSets, type Attempt } from './attempts';

type Lifted = Pick<Exercise, 'equipment' | 'tracking'>;

/** How an attempt went, and the load of its hardest set. */
type Verdict = { load: number; result: 'topped' | 'made' | 'missed' };

/** On an assisted exercise, less is harder. */
const hardest = (loads: number[], { tracking }: Lifted): number =>
  tracking === 'assisted' ? Math.min(...loads) : Math.max(...loads);

/** The sets with the hardest at `load`, and the others as far from it as they were written. */
function shiftedTo(load: number, sets: PlannedSet[], exercise: Lifted, rack: Rack): PlannedSet[] {
  const top = hardest(
    sets.flatMap((set) => set.load ?? []),
    exercise,
  );
  return sets.map((set) => ({
    ...set,
    load:
      set.load === null || set.load === top
        ? load
        : loadableKg(load + set.load - top, exercise.equipment, rack),
  }));
}

function judge(attempt: Attempt, sets: PlannedSet[], exercise: Lifted, rack: Rack): Verdict {
  const load = hardest(
    attempt.flatMap((lift) => lift?.load ?? []),
    exercise,
  );
  const asked = shiftedTo(load, sets, exercise, rack).slice(0, attempt.length);
  const isMissed = asked.some((set, at) => {
    const lift = attempt[at];
    return !lift || fellShort(lift, set, exercise.tracking);
  });
  if (isMissed) return { load, result: 'missed' };
  const isTopped = asked.every(
    ({ target }, at) => (attempt[at]?.reps ?? 0) >= (target.repsMax ?? 0),
  );
  return { load, result: isTopped ? 'topped' : 'made' };
}

/** Moves by about `byKg`, and by at least one jump when the gear is too coarse for that. */
function moved(fromKg: number, byKg: number, { equipment }: Lifted, rack: Rack): number {
  const nearest = loadableKg(fromKg + byKg, equipment, rack);
  return byKg > 0
    ? Math.max(nearest, loadableKg(fromKg, equipment, rack, 'up'))
    : Math.min(nearest, loadableKg(fromKg, equipment, rack, 'down'), fromKg);
}

function nextMove(
  rule: Progression,
  { result }: Verdict,
  misses: number,
): ProgressionReason['kind'] {
  if (result !== 'missed') return rule.kind === 'double' && result === 'made' ? 'climb' : 'advance';
  return misses >= (rule.missesBeforeBackOff ?? Infinity) ? 'back_off' : 'repeat';
}

/** Sets today's loads from the attempts before, newest first, and records why. */
export function progress(
  item: PlannedExercise,
  rule: Progression,
  attempts: readonly Attempt[],
  { exercise, rack }: { exercise: Lifted; rack: Rack },
): PlannedExercise {
  const sets = mainSets(item);
  const verdicts = attempts.map((attempt) => judge(attempt, sets, exercise, rack));
  const [last] = verdicts;
  if (!last) return item;

  // Only misses at this very load count, so a back-off starts the count again.
  const streakEnd = verdicts.findIndex(
    ({ result, load }) => result !== 'missed' || load !== last.load,
  );
  const misses = streakEnd < 0 ? verdicts.length : streakEnd;
  const kind = nextMove(rule, last, misses);

  const harder = exercise.tracking === 'assisted' ? -1 : 1;
  const backOffKg = (last.load * rule.backOffPercent) / 100 || rule.stepKg;
  const byKg = { advance: rule.stepKg, back_off: -backOffKg, climb: 0, repeat: 0 }[kind];
  const load = byKg === 0 ? last.load : moved(last.load, byKg * harder, exercise, rack);

  const made = (attempts[0] ?? []).flatMap((lift) => lift?.durationSec ?? lift?.reps ?? []);
  const changeKg = roundTo(Math.abs(load - last.load), 6);
  const isAtFloor = byKg !== 0 && changeKg === 0;
  const today = shiftedTo(load, sets, exercise, rack);
  return {
    ...item,
    sets: item.sets.map((set) => today.find(({ id }) => id === set.id) ?? set),
    reason: isAtFloor ? undefined : { kind, changeKg, made, misses },
  };
}
