import { fromKg, toKg, type Unit } from '../units';
import type { RoutineItem, SetTarget } from './routine.validation';

/** The part of a routine item that says which sets to do. */
export type Prescription = Pick<RoutineItem, 'sets' | 'reps' | 'load' | 'targets'>;

/** A field that is null, false or left out asks for nothing. */
export function asksTheSame(a: SetTarget, b: SetTarget): boolean {
  const fields = Object.keys({ ...a, ...b }) as (keyof SetTarget)[];
  return fields.every((field) => (a[field] ?? false) === (b[field] ?? false));
}

/** Whether a count, one number of reps or seconds, and one load say all there is to say. */
export function areStraightSets(sets: readonly SetTarget[]): boolean {
  const { reps, durationSec, load } = sets[0] ?? {};
  const plain: SetTarget = { kind: 'working', load, ...(durationSec ? { durationSec } : { reps }) };
  return Boolean(reps ?? durationSec) && sets.every((set) => asksTheSame(set, plain));
}

/** The reverse of `setsOf`. It leaves out `targets` when the simple fields are enough. */
export function prescribe(sets: readonly SetTarget[]): Prescription {
  const main = sets.find(({ kind }) => kind === 'working') ?? sets[0];
  return {
    sets: sets.length,
    reps: main?.reps ?? 1,
    load: main?.load ?? null,
    targets: areStraightSets(sets) && !main?.durationSec ? null : [...sets],
  };
}

/** 100 kg shows as 220.5 lb. Read back unchanged, that has to be 100 kg again, not 100.017. */
export function keepStoredKg(typedKg: number, storedKgs: readonly number[], unit: Unit): number {
  return storedKgs.find((kg) => toKg(fromKg(kg, unit), unit) === typedKg) ?? typedKg;
}

export function keepStoredLoads(
  typed: readonly SetTarget[],
  stored: readonly SetTarget[],
  unit: Unit,
): SetTarget[] {
  const storedKgs = stored.flatMap(({ load }) => load ?? []);
  return typed.map((set) =>
    set.load ? { ...set, load: keepStoredKg(set.load, storedKgs, unit) } : set,
  );
}
