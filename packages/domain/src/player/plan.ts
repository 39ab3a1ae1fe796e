import type { UserSettings } from '../account';
import type { Exercise } from '../exercise';
import { loadableKg, rackOf, type Rack } from '../loading';
import { attemptsAt, progress } from '../progression';
import { setsOf, type Routine, type RoutineItem } from '../routine';
import type { PlannedExercise, SessionLog, Snapshot } from '../session';
import { fromKg, toKg } from '../units';

export type Movement = Pick<Exercise, 'equipment' | 'tracking'>;

/** What it takes to turn a target into a load. */
export type Gym = { rack: Rack; movementOf: (exerciseId: string) => Movement };

/** Stands in for a custom exercise that has not reached this device yet. */
export const UNKNOWN_MOVEMENT: Movement = { equipment: 'other', tracking: 'weight' };

export function gymOf(
  athlete: Pick<UserSettings, 'units' | 'gear'>,
  exerciseOf: (exerciseId: string) => Movement | undefined,
): Gym {
  return { rack: rackOf(athlete), movementOf: (id) => exerciseOf(id) ?? UNKNOWN_MOVEMENT };
}

type Start = Gym & {
  trainingMaxOf: (exerciseId: string) => number | undefined;
  /** Recent sessions that hold the routine's exercises, oldest first. */
  history: readonly SessionLog[];
  newId: () => string;
};

export function percentOfKg(kg: number, percent: number, exerciseId: string, gym: Gym): number {
  return loadableKg((kg * percent) / 100, gym.movementOf(exerciseId).equipment, gym.rack);
}

/** A load typed in the athlete's unit stays as typed. One from the other unit is rounded. */
function fixedLoad(kg: number, exerciseId: string, gym: Gym): number {
  const { unit } = gym.rack;
  return toKg(fromKg(kg, unit), unit) === kg ? kg : percentOfKg(kg, 100, exerciseId, gym);
}

export function needsTrainingMax({ sets, trainingMaxKg }: PlannedExercise): boolean {
  return trainingMaxKg === undefined && sets.some(({ target }) => target.percentOfMax);
}

/** Resolves the percentages that were waiting for a training max. Resolved loads never change. */
export function withTrainingMax(item: PlannedExercise, kg: number, gym: Gym): PlannedExercise {
  if (!needsTrainingMax(item)) return item;
  const sets = item.sets.map((set) => {
    const { percentOfMax } = set.target;
    return percentOfMax
      ? { ...set, load: percentOfKg(kg, percentOfMax, item.exerciseId, gym) }
      : set;
  });
  return { ...item, sets, trainingMaxKg: kg };
}

function planItem(item: RoutineItem, routineId: string, start: Start): PlannedExercise {
  const { id, exerciseId, restSec, notes, linkedToNext, progression } = item;
  const sets = setsOf(item).map((target) => ({
    id: start.newId(),
    target,
    load: typeof target.load === 'number' ? fixedLoad(target.load, exerciseId, start) : null,
    skipped: false,
  }));
  const written = { id, exerciseId, restSec, notes, linkedToNext, sets };

  const trainingMax = start.trainingMaxOf(exerciseId);
  const resolved = trainingMax ? withTrainingMax(written, trainingMax, start) : written;
  if (!progression || needsTrainingMax(resolved)) return resolved;
  return progress(resolved, progression, attemptsAt(resolved, routineId, start.history), {
    exercise: start.movementOf(exerciseId),
    rack: start.rack,
  });
}

/** The routine as this athlete is to lift it today. */
export function planSession(routine: Pick<Routine, 'id' | 'items'>, start: Start): Snapshot {
  const inOrder = [...routine.items].sort((a, b) => a.order - b.order);
  return { items: inOrder.map((item) => planItem(item, routine.id, start)) };
}
