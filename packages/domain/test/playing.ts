import { DEFAULT_GEAR } from '../src/account';
import {
  currentStep,
  gymOf,
  liveSnapshot,
  planSession,
  stepsOf,
  type Gym,
  type Movement,
  type Step,
} from '../src/player';
import type { RoutineItem } from '../src/routine';
import type { SessionLog, SetLog, Snapshot } from '../src/session';
import type { Unit } from '../src/units';
import { aSet } from './sessionLogs';

const MOVEMENTS: Record<string, Movement> = {
  squat: { equipment: 'barbell', tracking: 'weight' },
  bench: { equipment: 'barbell', tracking: 'weight' },
  curl: { equipment: 'dumbbell', tracking: 'weight' },
  dip: { equipment: 'bodyweight', tracking: 'bodyweight' },
  assistedPullUp: { equipment: 'machine', tracking: 'assisted' },
  plank: { equipment: 'bodyweight', tracking: 'timed' },
};

let idsMade = 0;
export const newId = (): string => `id-${++idsMade}`;

export const gymIn = (units: Unit): Gym =>
  gymOf({ units, gear: DEFAULT_GEAR }, (id) => MOVEMENTS[id]);

export function anItem(exerciseId: string, rest: Partial<RoutineItem> = {}): RoutineItem {
  return {
    id: newId(),
    exerciseId,
    order: 0,
    sets: 3,
    reps: 5,
    load: null,
    restSec: 90,
    notes: '',
    targets: null,
    linkedToNext: false,
    progression: null,
    ...rest,
  };
}

type Circumstances = { unit?: Unit; trainingMax?: number; history?: SessionLog[] };

export function plan(
  items: RoutineItem[],
  { unit = 'kg', trainingMax, history = [] }: Circumstances = {},
): Snapshot {
  return planSession(
    { id: 'routine', items },
    { ...gymIn(unit), trainingMaxOf: () => trainingMax, history, newId },
  );
}

export const loadsOf = ({ items }: Snapshot): (number | null)[] =>
  items.flatMap(({ sets }) => sets.map(({ load }) => load));

/** The state that the Player derives from a snapshot and its sets. */
export function standing(snapshot: Snapshot, sets: SetLog[], jumpedTo?: string) {
  const steps = stepsOf(liveSnapshot(snapshot, sets, gymIn('kg')), sets);
  return { steps, current: currentStep(steps, sets, jumpedTo) };
}

export function answer({ item, set }: Step, load = 100, reps = 5): SetLog {
  return aSet(item.exerciseId, load, reps, { plannedSetId: set.id, kind: set.target.kind });
}

/** Plays the snapshot from its start, one `[load, reps]` for each set. */
export function lifting(snapshot: Snapshot, ...lifts: [number, number][]): SetLog[] {
  const sets: SetLog[] = [];
  for (const [load, reps] of lifts)
    sets.push(answer(standing(snapshot, sets).current!, load, reps));
  return sets;
}
