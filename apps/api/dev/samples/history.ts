import { addDays, daysBetween, localDay, type Day } from '@rackside/domain/calendar';
import { copyRoutine, prescribe, setsOf, type RoutineDraft } from '@rackside/domain/routine';
import type { WorkoutStatus } from '@rackside/domain/schedule';
import type { SessionLog } from '@rackside/domain/session';
import type { PayloadInput, PushItem, WritableTable } from '@rackside/domain/sync';
import { fromKg, roundTo, toKg } from '@rackside/domain/units';

import { chosenLoad, createLifter, templateOf, type Build, type Lifter } from './lifter';
import { OWN_WEEK } from './programs';
import { train } from './session';

type HistoryOptions = Partial<Build> & {
  athleteId: string;
  /** Exactly how many sets are logged. A year of training has about 2,600. */
  sets: number;
  seed?: string | number;
  /** The history ends the day before. */
  today?: Day;
  /** For how many days workouts are planned, starting with one today. */
  plannedDays?: number;
};

const SKIP_CHANCE = 0.05;

function upsert<T extends WritableTable>(table: T, payload: PayloadInput<T>): PushItem {
  return { id: payload.id, table, op: 'upsert', payload };
}

export function sessionItems({ session, sets }: SessionLog): PushItem[] {
  return [upsert('sessions', session), ...sets.map((set) => upsert('setLogs', set))];
}

const morningOf = (date: Day): string => new Date(`${date}T00:00`).toISOString();

/** The routine with the loads that the lifter had written into it by this day. */
function asWrittenOn(date: Day, routine: RoutineDraft, lifter: Lifter): RoutineDraft {
  const items = routine.items.map((item) => {
    const exercise = templateOf(item.exerciseId);
    const sets = setsOf(item).map((set) => ({
      ...set,
      load: chosenLoad(lifter, exercise, set, date) || null,
    }));
    return { ...item, ...prescribe(sets) };
  });
  return { ...routine, items };
}

function workoutOn(date: Day, routineId: string, status: WorkoutStatus, lifter: Lifter): PushItem {
  const { id: athleteId, dice, today } = lifter;
  const workout = { id: dice.newId(), athleteId, routineId, date, status };
  return upsert('scheduledWorkouts', { ...workout, updatedAt: morningOf(today) });
}

/** Body weight creeps up to today's, and wobbles from day to day. */
export function weighIn(lifter: Lifter, date: Day): PushItem {
  const { id: athleteId, dice, units, today } = lifter;
  const share = 0.92 + 0.08 / (1 + daysBetween(date, today) / 200);
  const kg = lifter.bodyWeightKg * share + dice.between(-0.3, 0.3);
  const weightKg = toKg(roundTo(fromKg(kg, units), 1), units);
  const entry = { id: dice.newId(), athleteId, date, weightKg };
  return upsert('bodyWeights', { ...entry, updatedAt: morningOf(date) });
}

/** Routines, and the given number of sets logged in the days before `until`. */
export function ownTraining(
  lifter: Lifter,
  { sets, until, plannedDays }: { sets: number; until: Day; plannedDays: number },
): PushItem[] {
  const { dice } = lifter;
  const week = new Map(
    OWN_WEEK.workouts.map(({ dayIndex, routine }) => [
      dayIndex,
      copyRoutine(routine, { ownerId: lifter.id }, dice.newId),
    ]),
  );

  let setsLeft = sets;
  function itemsOfDay(date: Day, routine: RoutineDraft): PushItem[] {
    if (date >= until) return [workoutOn(date, routine.id, 'planned', lifter)];
    if (dice.chance(SKIP_CHANCE)) return [workoutOn(date, routine.id, 'skipped', lifter)];

    const workout = workoutOn(date, routine.id, 'done', lifter);
    const written = asWrittenOn(date, routine, lifter);
    const log = train(lifter, { scheduledId: workout.id, date, routine: written });
    const logged = log.sets.slice(0, setsLeft);
    setsLeft -= logged.length;
    return [weighIn(lifter, date), workout, ...sessionItems({ ...log, sets: logged })];
  }

  const newestFirst: PushItem[][] = [];
  for (let offset = plannedDays - 1; offset >= 0 || setsLeft > 0; offset--) {
    const routine = week.get(((offset % 7) + 7) % 7);
    if (routine) newestFirst.push(itemsOfDay(addDays(until, offset), routine));
  }

  const routines = [...week.values()].map((routine) =>
    upsert('routines', { ...asWrittenOn(until, routine, lifter), updatedAt: morningOf(until) }),
  );
  return [...routines, ...newestFirst.reverse().flat()];
}

/**
 * An athlete's routines, calendar, sessions, sets and body weights as push items, oldest first and
 * parents before children. The same options always give the same items.
 */
export function generateHistory(options: HistoryOptions): PushItem[] {
  const { athleteId, sets, plannedDays = 14, today = localDay(new Date()), ...rest } = options;
  const lifter = createLifter(athleteId, { seed: 1, ...rest, today });
  return ownTraining(lifter, { sets, until: today, plannedDays });
}
