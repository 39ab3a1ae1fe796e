import { aLog, aSet } from '../../test/sessionLogs';
import { countingSets } from './countingSets';
import {
  addedSet,
  blankSession,
  pastSessionLog,
  retimed,
  sessionDetailsSchema,
} from './sessionDetails';

const ID = '6f1c1c9e-7a52-4c0b-9a55-0d3b7d1f2a10';
const details = { name: 'Legs', date: '2027-03-10', recovery: null, soreness: [], notes: '' };
const onTheWall = (time: string): string => new Date(time).toISOString();

describe('a session typed in afterwards', () => {
  const typedAt = (time: string) => ({
    session: blankSession({ id: ID, athleteId: ID }, new Date(time)),
    sets: [
      aSet('squat', 100, 5, { id: 'z', setNo: 2 }),
      aSet('curl', 20, 10, { id: 'y' }),
      aSet('squat', 100, 4, { id: 'x', setNo: 3 }),
    ],
  });

  test('lies on its own date, for its own length', () => {
    expect(
      pastSessionLog(typedAt('2027-04-01T19:30'), { ...details, minutes: 50 }).session,
    ).toMatchObject({
      name: 'Legs',
      date: '2027-03-10',
      startedAt: onTheWall('2027-03-10T18:40'),
      endedAt: onTheWall('2027-03-10T19:30'),
    });
  });

  test('does not start the day before when it is typed just after midnight', () => {
    const { session } = pastSessionLog(typedAt('2027-04-01T00:10'), { ...details, minutes: 50 });
    expect(session.startedAt).toBe(onTheWall('2027-03-10T00:00'));
  });

  test('keeps its sets in order and numbers them from one', () => {
    const { sets } = pastSessionLog(typedAt('2027-04-01T19:30'), { ...details, minutes: null });
    expect(countingSets([...sets].reverse()).map(({ id, setNo }) => [id, setNo])).toEqual([
      ['z', 1],
      ['y', 1],
      ['x', 2],
    ]);
  });
});

test('a set added later follows the others, whatever the clock says', () => {
  const last = aSet('bench', 100, 5, { setNo: 3, loggedAt: '2999-01-01T00:00:00.000Z' });
  const added = addedSet(
    aLog('2027-01-04', [last]),
    { id: 'added', exerciseId: 'bench', plannedSetId: null },
    { kind: 'drop', reps: 8, load: 60, durationSec: null, rpe: null },
  );
  expect(countingSets([added, last])).toEqual([last, added]);
  expect(added).toMatchObject({ setNo: 4, kind: 'drop', load: 60 });
});

describe('editing a session', () => {
  const times = {
    date: '2027-01-04',
    startedAt: '2027-01-04T10:00:00.000Z',
    endedAt: '2027-01-04T10:52:20.000Z',
  };

  test('leaves untouched times exact', () => {
    expect(retimed(times, '2027-01-04', 52)).toEqual(times);
  });

  test('moves it to another date and length', () => {
    expect(retimed(times, '2026-12-30', 45)).toEqual({
      date: '2026-12-30',
      startedAt: '2026-12-30T10:00:00.000Z',
      endedAt: '2026-12-30T10:45:00.000Z',
    });
  });

  test('refuses more than a day, unless the session already ran that long', () => {
    const typed = { ...details, minutes: '2000' };
    expect(sessionDetailsSchema(52).safeParse(typed).error?.issues[0]?.message).toBe(
      'Length must be from 1 to 1440 minutes',
    );
    expect(sessionDetailsSchema(2000).parse(typed).minutes).toBe(2000);
  });
});
