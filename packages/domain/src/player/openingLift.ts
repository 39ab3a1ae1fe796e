import { isWarmUp } from '../analytics';
import { loadableKg } from '../loading';
import { mainSets } from '../progression';
import type { Lift, Performance } from '../session';
import type { Gym } from './plan';
import { placeOf, type Step } from './steps';

/** For an exercise with no target and no history. */
export const FIRST_TRY = { reps: 8, durationSec: 30 };

/** What the Player's fields start from. The load is `null` while a training max is missing. */
export type OpeningLift = Omit<Lift, 'load'> & { load: number | null };

/** The set of an earlier performance that stood where this step does, or else its last. */
export function counterpartOf(step: Step, earlier: Performance | undefined): Lift | undefined {
  const alike = earlier?.lifts.filter((lift) => isWarmUp(lift) === isWarmUp(step.set.target));
  return alike?.[placeOf(step).number - 1] ?? alike?.at(-1);
}

/** The latest set of the same exercise and kind that was logged today. */
function stepBefore({ item, set }: Step, steps: readonly Step[]): Step | undefined {
  return steps
    .filter((other) => other.item === item && other.set.target.kind === set.target.kind)
    .filter(({ logged }) => logged?.exerciseId === item.exerciseId)
    .at(-1);
}

function openingLoad(step: Step, before: Step | undefined, lastTime: Lift | undefined, gym: Gym) {
  const { load, target } = step.set;
  // Someone who changed the weight of one set will not want to change it again for the next.
  const isSamePlan =
    before?.set.load === load && before.set.target.percentOfMax === target.percentOfMax;
  if (isSamePlan && before.logged) return before.logged.load;
  if (load !== null || target.percentOfMax) return load;
  return lastTime?.load ?? loadableKg(0, gym.movementOf(step.item.exerciseId).equipment, gym.rack);
}

function openingReps({ item, set }: Step, before: Lift | undefined, lastTime: Lift | undefined) {
  const { reps, repsMax } = set.target;
  if (!reps) return before?.reps ?? lastTime?.reps ?? FIRST_TRY.reps;

  const { reason } = item;
  const oneMore = (reason?.made[mainSets(item).indexOf(set)] ?? 0) + 1;
  const goal = reason ? (reason.kind === 'climb' ? oneMore : reps) : (lastTime?.reps ?? reps);
  return Math.min(repsMax ?? reps, Math.max(reps, goal));
}

/** The best guess at what will be lifted, so that a set done as planned needs no typing. */
export function openingLift(
  step: Step,
  steps: readonly Step[],
  lastTime: Lift | undefined,
  gym: Gym,
): OpeningLift {
  const { kind, durationSec } = step.set.target;
  const before = stepBefore(step, steps);
  const lifted = before?.logged ?? undefined;
  const shared = { kind, rpe: null, load: openingLoad(step, before, lastTime, gym) };

  if (gym.movementOf(step.item.exerciseId).tracking !== 'timed') {
    return { ...shared, reps: openingReps(step, lifted, lastTime), durationSec: null };
  }
  const held = durationSec ?? lifted?.durationSec ?? lastTime?.durationSec;
  return { ...shared, reps: 1, durationSec: held ?? FIRST_TRY.durationSec };
}
