import { DEFAULT_GEAR } from '@rackside/domain/account';
import { estimatedOneRepMax, isWarmUp } from '@rackside/domain/analytics';
import { daysBetween, type Day } from '@rackside/domain/calendar';
import { templateById, type Template } from '@rackside/domain/library';
import { loadableKg, rackOf, TRAINING_MAX_SHARE, type Rack } from '@rackside/domain/loading';
import type { SetTarget } from '@rackside/domain/routine';
import type { Lift, PlannedSet } from '@rackside/domain/session';
import type { Unit } from '@rackside/domain/units';

import { createDice, type Dice } from './dice';

export type Build = {
  /** 1 is a lifter who benches 100 kg today. */
  strength: number;
  bodyWeightKg: number;
  units: Unit;
};

export type Lifter = Build & { id: string; today: Day; rack: Rack; dice: Dice };

const AVERAGE_BUILD: Build = { strength: 1, bodyWeightKg: 82, units: 'kg' };

const ONE_REP_MAX_KG: Record<string, number> = {
  'back-squat': 140,
  'barbell-row': 92,
  'bench-press': 100,
  'bulgarian-split-squat': 28,
  deadlift: 170,
  'dumbbell-curl': 22,
  'incline-dumbbell-press': 40,
  'lat-pulldown': 90,
  'lateral-raise': 16,
  'leg-press': 260,
  'lying-leg-curl': 62,
  'overhead-press': 64,
  'romanian-deadlift': 130,
  'seated-cable-row': 88,
  'standing-calf-raise': 120,
  'triceps-pushdown': 45,
};

const REPS_IN_RESERVE = 2;
const REPS_LOST_PER_SET = 0.6;
const WARM_UP_SHARE = 0.6;

const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

export function createLifter(
  id: string,
  { seed, today, ...build }: { seed: string | number; today: Day } & Partial<Build>,
): Lifter {
  const { units } = { ...AVERAGE_BUILD, ...build };
  const rack = rackOf({ units, gear: DEFAULT_GEAR });
  return { ...AVERAGE_BUILD, ...build, id, today, rack, dice: createDice(seed, id) };
}

export function templateOf(exerciseId: string): Template {
  const template = templateById(exerciseId);
  if (!template) throw new Error('Sample lifters train only template exercises');
  return template;
}

/** Strength climbs to today's from two thirds of it long ago, with good and bad months on the way. */
function oneRepMax(lifter: Lifter, { slug }: Template, date: Day): number {
  const daysAgo = daysBetween(date, lifter.today);
  const share = 0.65 + 0.35 / (1 + daysAgo / 180) - 0.012 * Math.sin(daysAgo / 19);
  return (ONE_REP_MAX_KG[slug] ?? 0) * lifter.strength * share;
}

export function trainingMax(lifter: Lifter, exercise: Template, date: Day): number {
  const kg = oneRepMax(lifter, exercise, date) * TRAINING_MAX_SHARE;
  return loadableKg(kg, exercise.equipment, lifter.rack);
}

/** The load that the lifter would choose for a set that names none. */
export function chosenLoad(lifter: Lifter, exercise: Template, set: SetTarget, date: Day): number {
  if (exercise.tracking !== 'weight') return 0;
  const reps = (set.reps ?? 1) + REPS_IN_RESERVE;
  const kg = oneRepMax(lifter, exercise, date) / estimatedOneRepMax(1, reps);
  const share = isWarmUp(set) ? WARM_UP_SHARE : 1;
  return loadableKg(kg * share, exercise.equipment, lifter.rack, 'down');
}

/** What comes of a planned set, given the lifter's strength on the day and the sets before it. */
export function attempt(
  lifter: Lifter,
  exercise: Template,
  { target, load: plannedLoad }: PlannedSet,
  { date, setsDone }: { date: Day; setsDone: number },
): Lift {
  const { dice } = lifter;
  const { kind, durationSec = null } = target;
  const fewest = target.reps ?? 1;
  const most = target.repsMax ?? (target.amrap ? fewest * 3 : fewest);
  const load = plannedLoad ?? chosenLoad(lifter, exercise, target, date);
  if (durationSec || isWarmUp(target)) return { kind, reps: fewest, load, durationSec, rpe: null };

  const whenFresh = load > 0 ? 30 * (oneRepMax(lifter, exercise, date) / load - 1) : most + 1;
  const possible = whenFresh - setsDone * REPS_LOST_PER_SET + dice.between(-0.5, 0.5);
  const reps = clamp(Math.round(possible - REPS_IN_RESERVE), fewest, most);
  const rpe = clamp(Math.round((10 - possible + reps) * 2) / 2, 6, (target.rpe ?? 9) + 0.5);
  return { kind, reps, load, durationSec, rpe };
}
