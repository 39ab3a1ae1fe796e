import type { ExerciseTraits, LoadContext } from '../src/analytics';
import { bodyWeightLookup, type WeighIn } from '../src/body';
import type { Session, SessionLog, SetLog } from '../src/session';

const EXERCISES: Record<string, ExerciseTraits> = {
  bench: { tracking: 'weight', primaryMuscle: 'chest', secondaryMuscles: ['triceps', 'shoulders'] },
  squat: { tracking: 'weight', primaryMuscle: 'quads', secondaryMuscles: ['glutes'] },
  curl: { tracking: 'weight', primaryMuscle: 'biceps', secondaryMuscles: [] },
  dip: { tracking: 'bodyweight', primaryMuscle: 'triceps', secondaryMuscles: ['chest'] },
  assistedPullUp: { tracking: 'assisted', primaryMuscle: 'back', secondaryMuscles: [] },
  plank: { tracking: 'timed', primaryMuscle: 'abs', secondaryMuscles: [] },
};

export function contextWith(...weighIns: WeighIn[]): LoadContext {
  return { exerciseOf: (id) => EXERCISES[id], bodyWeightOn: bodyWeightLookup(weighIns) };
}

let setsMade = 0;

export function aSet(
  exerciseId: string,
  load: number,
  reps: number,
  rest: Partial<SetLog> = {},
): SetLog {
  setsMade += 1;
  return {
    id: `set-${setsMade}`,
    sessionId: 'session',
    exerciseId,
    setNo: 1,
    kind: 'working',
    reps,
    load,
    durationSec: null,
    rpe: null,
    loggedAt: new Date(setsMade * 1000).toISOString(),
    plannedSetId: null,
    replacesId: null,
    voided: false,
    ...rest,
  };
}

export function aLog(date: string, sets: SetLog[], rest: Partial<Session> = {}): SessionLog {
  const session: Session = {
    id: 'session',
    athleteId: 'athlete',
    scheduledId: null,
    routineId: null,
    name: '',
    date,
    startedAt: `${date}T10:00:00.000Z`,
    endedAt: `${date}T11:00:00.000Z`,
    recovery: null,
    notes: '',
    soreness: [],
    snapshot: null,
    updatedAt: `${date}T11:00:00.000Z`,
    deletedAt: null,
    ...rest,
  };
  return { session, sets };
}
