import type { Day } from '../calendar';
import { templateBySlug } from '../library';
import { parseSets } from '../notation';
import { dateOfSlot, weekNumbers, type ProgramContent } from '../program';
import {
  copyRoutine,
  defaultProgression,
  prescribe,
  type NewId,
  type Progression,
  type RoutineDraft,
  type RoutineItem,
} from '../routine';
import type { ScheduledWorkout } from '../schedule';
import type { Unit } from '../units';

type LiftOptions = { progress?: Progression['kind']; superset?: true; notes?: string };

/** `sets` is in the quick-entry notation: one text for every week, or a list that weeks cycle through. */
export type StarterLift = [
  slug: string,
  sets: string | string[],
  restSec: number,
  options?: LiftOptions,
];

export type Starter = {
  name: string;
  summary: string;
  /** The slug of the template whose picture stands for it. */
  cover: string;
  level: 'beginner' | 'intermediate';
  needs: 'gym' | 'dumbbells' | 'bar';
  weeks: number;
  /** The days of each week to train on. The routines take turns on them, across weeks. */
  dayIndexes: number[];
  routines: { name: string; lifts: StarterLift[] }[];
};

const inTurn = <T>(list: readonly T[], turn: number): T => list[turn % list.length]!;

function itemOf(
  lift: StarterLift,
  order: number,
  week: number,
  unit: Unit,
): Omit<RoutineItem, 'id'> {
  const [slug, weeklySets, restSec, { progress, superset = false, notes = '' } = {}] = lift;
  const { id: exerciseId, tracking } = templateBySlug(slug);
  const { sets, problem } = parseSets(inTurn([weeklySets].flat(), week - 1), { unit, tracking });
  if (problem) throw new Error(`${slug}: ${problem.message}`);
  const progression = progress ? defaultProgression(progress, unit) : null;
  return {
    exerciseId,
    order,
    ...prescribe(sets),
    restSec,
    notes,
    linkedToNext: superset,
    progression,
  };
}

/** Writes a starter out week by week, with progression steps that suit the unit's plates. */
export function starterProgram(starter: Starter, unit: Unit): ProgramContent {
  const { name, weeks, dayIndexes, routines } = starter;
  const workouts = weekNumbers(weeks)
    .flatMap((week) => dayIndexes.map((dayIndex) => ({ week, dayIndex })))
    .map((slot, turn) => {
      const routine = inTurn(routines, turn);
      const items = routine.lifts.map((lift, order) => itemOf(lift, order, slot.week, unit));
      return { ...slot, routine: { name: routine.name, items } };
    });
  return { name, weeks, workouts };
}

export type SelfAssignment = {
  routines: RoutineDraft[];
  workouts: Omit<ScheduledWorkout, 'updatedAt' | 'deletedAt'>[];
};

/** Puts a program on one's own calendar. Days that are alike share a routine, so one edit fits all. */
export function assignToSelf(
  program: ProgramContent,
  { athleteId, startDate }: { athleteId: string; startDate: Day },
  newId: NewId,
): SelfAssignment {
  const assignmentId = newId();
  const home = { ownerId: athleteId, assignmentId, programName: program.name };
  const copies = new Map<string, RoutineDraft>();
  const workouts = program.workouts.map(({ week, dayIndex, routine }) => {
    const content = JSON.stringify(routine);
    const copy = copies.get(content) ?? copyRoutine(routine, home, newId);
    copies.set(content, copy);
    return {
      id: newId(),
      athleteId,
      routineId: copy.id,
      date: dateOfSlot(startDate, { week, dayIndex }),
      status: 'planned' as const,
      assignedBy: null,
      assignmentId,
      week,
      dayIndex,
    };
  });
  return { routines: [...copies.values()], workouts };
}
