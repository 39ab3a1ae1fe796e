import type { Tracking } from '../exercise';
import { fromKg, roundTo, toKg, type Unit } from '../units';
import { RANGES, type Range } from '../validation';
import { prescribe, type Prescription } from './prescribe';
import type { Progression, SetTarget } from './routine.validation';
import { setsOf } from './routineSets';

/** What is added from one week to the next. `load` is in `unit`, and any of them may be negative. */
export type Overload = { load: number; unit: Unit; percent: number; reps: number };

export const OVERLOAD_RANGE: Range = { min: -50, max: 50 };

const within = ({ min, max }: Range, value: number): number => Math.min(max, Math.max(min, value));

function overloadSet(set: SetTarget, { load, unit, percent, reps }: Overload): SetTarget {
  const next = { ...set };
  if (set.reps) next.reps = within(RANGES.reps, set.reps + reps);
  if (set.repsMax) next.repsMax = within(RANGES.reps, set.repsMax + reps);
  if (set.percentOfMax) {
    next.percentOfMax = within(RANGES.percent, roundTo(set.percentOfMax + percent, 6));
  }
  if (typeof set.load === 'number' && load !== 0) {
    next.load = within(RANGES.load, toKg(fromKg(set.load, unit) + load, unit));
  }
  return next;
}

/** Adds the step `times` over to all but warm-ups. On an assisted lift, more load is less help. */
export function overloadItem<Item extends Prescription>(
  item: Item,
  tracking: Tracking,
  step: Overload,
  times: number,
): Item {
  const total = {
    unit: step.unit,
    load: step.load * (tracking === 'assisted' ? -times : times),
    percent: step.percent * times,
    reps: step.reps * times,
  };
  const sets = setsOf(item).map((set) => (set.kind === 'warmup' ? set : overloadSet(set, total)));
  return { ...item, ...prescribe(sets) };
}

/** The smallest jump that a pair of common plates makes. */
export const PLATE_STEP: Record<Unit, number> = { kg: 2.5, lb: 5 };

export function defaultProgression(kind: Progression['kind'], unit: Unit): Progression {
  return { kind, stepKg: toKg(PLATE_STEP[unit], unit), missesBeforeBackOff: 3, backOffPercent: 10 };
}
