import type { Routine } from '../routine';
import type { ScheduledWorkout } from '../schedule';
import { groupGivenRoutines } from '.';

const routine = (id: string, assignmentId: string | null, assignedBy: string | null): Routine =>
  ({ id, assignmentId, assignedBy }) as Routine;
const workout = (routineId: string, date: string): ScheduledWorkout =>
  ({ routineId, date }) as ScheduledWorkout;

it('groups copies by assignment or else by coach, and leaves out the athlete’s own', () => {
  const groups = groupGivenRoutines(
    [
      routine('own', null, null),
      routine('single', null, 'dan'),
      routine('second', 'block', 'dan'),
      routine('first', 'block', 'dan'),
    ],
    [
      workout('first', '2027-03-01'),
      workout('second', '2027-03-03'),
      workout('single', '2027-03-05'),
      workout('first', '2027-03-08'),
    ],
  );
  expect(
    groups.map(({ id, lastDate, entries }) => [
      id,
      lastDate,
      entries.map((each) => each.routine.id),
    ]),
  ).toEqual([
    ['block', '2027-03-08', ['first', 'second']],
    ['dan', '2027-03-05', ['single']],
  ]);
});
