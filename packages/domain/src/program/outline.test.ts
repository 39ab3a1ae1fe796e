import { templateById, templateBySlug } from '../library';
import { parseSets, printSets } from '../notation';
import { prescribe, setsOf, type RoutineContent } from '../routine';
import {
  clearSlot,
  copyProgram,
  copyWeekForward,
  fillSlots,
  moveWorkout,
  removeWeek,
  setsPerMuscle,
  slotsOfWeek,
  weekNumbers,
  workoutAt,
  workoutsOfWeek,
  type Outline,
} from '.';

const KG = { unit: 'kg', tracking: 'weight' } as const;
let ids = 0;
const newId = (): string => `id-${(ids += 1)}`;
const at = (week: number, dayIndex: number) => ({ week, dayIndex });

function routine(name: string, slug: string, sets: string): RoutineContent {
  const plain = { order: 0, restSec: 90, notes: '', linkedToNext: false, progression: null };
  const exerciseId = templateBySlug(slug).id;
  return { name, items: [{ ...plain, exerciseId, ...prescribe(parseSets(sets, KG).sets) }] };
}

const workouts = [
  { ...at(1, 0), routine: routine('S', 'back-squat', '3x5 @ 70%') },
  { ...at(1, 2), routine: routine('B', 'bench-press', 'wu 2x5 @ 40, 3x5 @ 80') },
  { ...at(2, 4), routine: routine('D', 'deadlift', '5 @ 140') },
];
const block = copyProgram({ name: 'Block', weeks: 2, workouts }, 'coach', newId);

const drawn = (outline: Outline): string[] =>
  weekNumbers(outline.weeks).map((week) =>
    slotsOfWeek(week)
      .map((slot) => workoutAt(outline, slot)?.routine.name ?? '.')
      .join(''),
  );

it('copies a program without sharing an id with it', () => {
  const copy = copyProgram(block, 'other coach', newId);
  const idsIn = (outline: Outline) => [...JSON.stringify(outline).matchAll(/id-\d+/g)].flat();
  expect(drawn(copy)).toEqual(['S.B....', '....D..']);
  expect(idsIn(copy).filter((id) => idsIn(block).includes(id))).toEqual([]);
  expect(copy.workouts[0]?.routine).toMatchObject({ ownerId: 'other coach', programId: copy.id });
});

it('fills a day in place of what it held, and clears one', () => {
  const filled = fillSlots(block, [{ ...workouts[0]!, ...at(2, 4) }], newId);
  expect(drawn(clearSlot(filled, at(1, 0)))).toEqual(['..B....', '....S..']);
  expect(filled.workouts).toHaveLength(3);
});

it('moves a workout to a rest day, and swaps it with another workout', () => {
  expect(drawn(moveWorkout(block, at(1, 0), at(2, 0)))).toEqual(['..B....', 'S...D..']);
  expect(drawn(moveWorkout(block, at(1, 0), at(2, 4)))).toEqual(['D.B....', '....S..']);
});

it('closes the gap that a removed week leaves, and keeps at least one week', () => {
  expect(drawn(removeWeek(block, 1))).toEqual(['....D..']);
  expect(drawn(removeWeek(removeWeek(block, 1), 1))).toEqual(['.......']);
});

it('copies a week forward over what was there, a step further each week', () => {
  const step = { load: 0, unit: 'kg', percent: 5, reps: -1 } as const;
  const copy = { week: 1, throughWeek: 3, step, trackingOf: () => 'weight' as const };
  const wave = copyWeekForward(block, copy, newId);
  const squats = [1, 2, 3].map((week) => workoutAt(wave, at(week, 0))!.routine);

  expect(drawn(wave)).toEqual(['S.B....', 'S.B....', 'S.B....']);
  expect(squats.map(({ items }) => printSets(setsOf(items[0]!), KG))).toEqual([
    '3×5 @ 70%',
    '3×4 @ 75%',
    '3×3 @ 80%',
  ]);
  expect(new Set(squats.map(({ id }) => id)).size).toBe(3);
});

it('counts a week’s sets per muscle, with half for a secondary one and none for warm-ups', () => {
  const totals = setsPerMuscle(workoutsOfWeek(block, 1), templateById);
  expect(totals).toContainEqual({ muscle: 'chest', sets: 3 });
  expect(totals).toContainEqual({ muscle: 'triceps', sets: 1.5 });
});
