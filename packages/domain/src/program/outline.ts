import type { Tracking } from '../exercise';
import {
  copyRoutine,
  overloadItem,
  type NewId,
  type Overload,
  type RoutineContent,
  type RoutineDraft,
} from '../routine';
import type { Program } from './program.validation';
import type { Slot } from './programDates';

export type SlotContent = Slot & { routine: RoutineContent };

/** What any program says, whether it is a coach's or a starter. */
export type ProgramContent = { name: string; weeks: number; workouts: readonly SlotContent[] };

export type ProgramWorkout = Slot & { id: string; routine: RoutineDraft };

/** A program with its routines in place. Every edit takes one outline and gives the next. */
export type Outline = Pick<Program, 'id' | 'coachId' | 'name' | 'weeks'> & {
  workouts: ProgramWorkout[];
};

export const isSameSlot = (a: Slot, b: Slot): boolean =>
  a.week === b.week && a.dayIndex === b.dayIndex;

export const weekNumbers = (weeks: number): number[] =>
  Array.from({ length: weeks }, (_, index) => index + 1);

export const slotsOfWeek = (week: number): Slot[] =>
  Array.from({ length: 7 }, (_, dayIndex) => ({ week, dayIndex }));

type Holding<Workout> = { workouts: readonly Workout[] };

export function workoutAt<W extends Slot>({ workouts }: Holding<W>, slot: Slot): W | undefined {
  return workouts.find((workout) => isSameSlot(workout, slot));
}

/** In the order of their days. */
export function workoutsOfWeek<W extends Slot>({ workouts }: Holding<W>, week: number): W[] {
  return workouts.filter((each) => each.week === week).sort((a, b) => a.dayIndex - b.dayIndex);
}

/** A day whose routine is not among `routines` is a rest day. */
export function outlineOf(program: Program, routines: readonly RoutineDraft[]): Outline {
  const { id, coachId, name, weeks, days } = program;
  const byId = new Map(routines.map((routine) => [routine.id, routine]));
  const workouts = days.flatMap(({ routineId, ...day }) => {
    const routine = byId.get(routineId);
    return routine ? [{ ...day, routine }] : [];
  });
  return { id, coachId, name, weeks, workouts };
}

/** A coach's own copy of a program or a starter. */
export function copyProgram(source: ProgramContent, coachId: string, newId: NewId): Outline {
  const { name, weeks } = source;
  return fillSlots({ id: newId(), coachId, name, weeks, workouts: [] }, source.workouts, newId);
}

/** Each slot gets a copy of its routine in place of what it held. The program grows to fit. */
export function fillSlots(outline: Outline, slots: readonly SlotContent[], newId: NewId): Outline {
  const home = { ownerId: outline.coachId, programId: outline.id };
  const kept = outline.workouts.filter((workout) => !workoutAt({ workouts: slots }, workout));
  const added = slots.map(({ week, dayIndex, routine }) => ({
    id: newId(),
    week,
    dayIndex,
    routine: copyRoutine(routine, home, newId),
  }));
  const weeks = Math.max(outline.weeks, ...slots.map(({ week }) => week));
  return { ...outline, weeks, workouts: [...kept, ...added] };
}

export function clearSlot(outline: Outline, slot: Slot): Outline {
  return { ...outline, workouts: outline.workouts.filter((each) => !isSameSlot(each, slot)) };
}

/** Moving onto a day that holds a workout swaps the two. */
export function moveWorkout(outline: Outline, from: Slot, to: Slot): Outline {
  if (!workoutAt(outline, from) || isSameSlot(from, to)) return outline;
  const workouts = outline.workouts.map((workout) => {
    const { week, dayIndex } = isSameSlot(workout, from)
      ? to
      : isSameSlot(workout, to)
        ? from
        : workout;
    return { ...workout, week, dayIndex };
  });
  return { ...outline, workouts };
}

/** Later weeks move up. Removing the only week leaves an empty one. */
export function removeWeek(outline: Outline, week: number): Outline {
  if (week > outline.weeks) return outline;
  const workouts = outline.workouts
    .filter((workout) => workout.week !== week)
    .map((workout) => (workout.week > week ? { ...workout, week: workout.week - 1 } : workout));
  return { ...outline, weeks: Math.max(1, outline.weeks - 1), workouts };
}

export type WeekCopy = {
  week: number;
  throughWeek: number;
  step: Overload;
  trackingOf: (exerciseId: string) => Tracking;
};

/** Each following week becomes the week before it plus the step. */
export function copyWeekForward(outline: Outline, copy: WeekCopy, newId: NewId): Outline {
  const { week, throughWeek, step, trackingOf } = copy;
  const slots = weekNumbers(throughWeek - week).flatMap((times) =>
    workoutsOfWeek(outline, week).map(({ dayIndex, routine }) => {
      const items = routine.items.map((item) =>
        overloadItem(item, trackingOf(item.exerciseId), step, times),
      );
      return { week: week + times, dayIndex, routine: { name: routine.name, items } };
    }),
  );
  const workouts = outline.workouts.filter((each) => each.week <= week || each.week > throughWeek);
  return fillSlots({ ...outline, workouts }, slots, newId);
}
