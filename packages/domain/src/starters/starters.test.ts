import { templateById } from '../library';
import { workoutsOfWeek } from '../program';
import { routineSchema, setsOf } from '../routine';
import { scheduledWorkoutSchema } from '../schedule';
import { fromKg, type Unit } from '../units';
import { assignToSelf, starterProgram, STARTERS, type Starter } from '.';

let ids = 0;
const newId = (): string => `00000000-0000-4000-8000-${String((ids += 1)).padStart(12, '0')}`;
const updatedAt = '2027-03-01T00:00:00.000Z';

const named = (name: string): Starter => STARTERS.find((starter) => starter.name === name)!;
const assigned = (starter: Starter, unit: Unit = 'kg') =>
  assignToSelf(
    starterProgram(starter, unit),
    { athleteId: newId(), startDate: '2027-03-08' },
    newId,
  );

describe.each(STARTERS)('$name', (starter) => {
  const { routines, workouts } = assigned(starter);
  const items = routines.flatMap((routine) => routine.items);

  it('gives valid rows, with one workout on each training day', () => {
    routines.forEach((routine) => routineSchema.parse({ ...routine, updatedAt }));
    workouts.forEach((workout) => scheduledWorkoutSchema.parse({ ...workout, updatedAt }));
    const dates = new Set(workouts.map(({ date }) => date));
    expect(dates.size).toBe(starter.weeks * starter.dayIndexes.length);
  });

  it('climbs a rep range only where there is one', () => {
    const climbing = items.filter(({ progression }) => progression?.kind === 'double');
    expect(climbing.filter((item) => !setsOf(item)[0]?.repsMax)).toEqual([]);
  });
});

it.each([
  ['Two Dumbbells', ['bodyweight', 'dumbbell']],
  ['Own Your Weight', ['bodyweight']],
])('%s needs no more equipment than it says', (name, equipment) => {
  const items = assigned(named(name)).routines.flatMap((routine) => routine.items);
  const used = new Set(items.map(({ exerciseId }) => templateById(exerciseId)?.equipment));
  expect([...used].sort()).toEqual(equipment);
});

it('alternates routines across weeks, and copies each only once', () => {
  const starter = named('First Barbell');
  const initials = (week: number) =>
    workoutsOfWeek(starterProgram(starter, 'kg'), week).map(({ routine }) => routine.name[0]);
  expect([initials(1).join(''), initials(2).join('')]).toEqual(['SDS', 'DSD']);
  expect(assigned(starter).routines).toHaveLength(2);
});

it('gives each week of a wave its own routines and dates', () => {
  const { routines, workouts } = assigned(named('Six-Four-Two Wave'));
  expect(routines).toHaveLength(16);
  expect(workouts[4]).toMatchObject({ week: 2, dayIndex: 0, date: '2027-03-15' });
});

it('progresses in whole pounds for someone who lifts in pounds', () => {
  const [routine] = assigned(named('First Barbell'), 'lb').routines;
  expect(fromKg(routine!.items[0]!.progression!.stepKg, 'lb')).toBe(5);
});
