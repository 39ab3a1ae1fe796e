import { calendarEntries, runningPrograms, shownStatus } from '.';

const workout = (id, date, fields = {}) => ({
  id,
  date,
  status: 'planned',
  assignmentId: 'block',
  ...fields,
});

describe('calendarEntries', () => {
  it('shows a finished workout as done on the day it was played, whatever its row says', () => {
    const session = {
      id: 's',
      scheduledId: 'w',
      date: '2027-03-01',
      endedAt: '2027-03-01T10:00:00.000Z',
    };
    expect(calendarEntries([workout('w', '2027-03-05')], [session])).toMatchObject([
      { id: 's', date: '2027-03-01', status: 'done', session },
    ]);
  });

  it('shows a session that was never scheduled on its own day', () => {
    const session = { id: 's', scheduledId: null, date: '2027-03-01', endedAt: null };
    expect(calendarEntries([], [session])).toEqual([
      { id: 's', date: '2027-03-01', status: 'in_progress', workout: null, session },
    ]);
  });
});

describe('runningPrograms', () => {
  it('holds only the planned workouts of an assignment from today on, in date order', () => {
    const workouts = [
      workout('last', '2027-03-12'),
      workout('missed', '2027-03-07'),
      workout('today', '2027-03-08'),
      workout('skipped', '2027-03-09', { status: 'skipped' }),
      workout('single', '2027-03-10', { assignmentId: null }),
    ];
    expect(runningPrograms(workouts, '2027-03-08')).toMatchObject([
      { assignmentId: 'block', remaining: [{ id: 'today' }, { id: 'last' }], endsOn: '2027-03-12' },
    ]);
  });
});

it('shows a planned workout as missed from the day after', () => {
  const [entry] = calendarEntries([workout('w', '2027-03-08')], []);
  expect(shownStatus(entry, '2027-03-08')).toBe('planned');
  expect(shownStatus(entry, '2027-03-09')).toBe('missed');
});
