import { aLog, aSet } from '../../test/sessionLogs';
import { fellShort, outcomesOf, sessionMinutes } from './outcomes';
import type { SessionLog } from './session.validation';
import type { PlannedSet, Snapshot } from './snapshot.validation';

const planned = (id: string, rest: Partial<PlannedSet> = {}): PlannedSet => ({
  id,
  target: { kind: 'working', reps: 5 },
  load: 100,
  skipped: false,
  ...rest,
});
const snapshot = {
  items: [
    {
      id: 'item',
      exerciseId: 'bench',
      sets: [planned('a'), planned('b', { skipped: true }), planned('c')],
    },
  ],
} as Snapshot;
const outline = (log: SessionLog) =>
  outcomesOf(log).map(({ exerciseId, sets }) => [exerciseId, ...sets.map(({ status }) => status)]);

describe('plan against actual', () => {
  const lifted = aSet('bench', 100, 5, { plannedSetId: 'a' });

  test('a set that was never lifted is missed once the session is over', () => {
    expect(outline(aLog('2027-01-04', [lifted], { snapshot }))).toEqual([
      ['bench', 'lifted', 'skipped', 'missed'],
    ]);
    expect(outline(aLog('2027-01-04', [lifted], { snapshot, endedAt: null }))).toEqual([
      ['bench', 'lifted', 'skipped', 'to_do'],
    ]);
  });

  test('sets outside the plan join their exercise, or follow the plan', () => {
    const sets = [aSet('curl', 20, 10), lifted, aSet('bench', 60, 12)];
    expect(outline(aLog('2027-01-04', sets, { snapshot }))).toEqual([
      ['bench', 'lifted', 'skipped', 'missed', 'lifted'],
      ['curl', 'lifted'],
    ]);
  });

  test('a set lifted before a swap keeps its own exercise', () => {
    const sets = [aSet('dip', 0, 8, { plannedSetId: 'a' })];
    expect(outline(aLog('2027-01-04', sets, { snapshot }))).toEqual([
      ['dip', 'lifted'],
      ['bench', 'skipped', 'missed'],
    ]);
  });

  test('a session without a plan is grouped by exercise', () => {
    const sets = [aSet('squat', 100, 5), aSet('curl', 20, 10), aSet('squat', 100, 5)];
    expect(outline(aLog('2027-01-04', sets))).toEqual([
      ['squat', 'lifted', 'lifted'],
      ['curl', 'lifted'],
    ]);
  });
});

test.each([
  ['weight', 100, 5, false],
  ['weight', 105, 6, false],
  ['weight', 100, 4, true],
  ['weight', 97.5, 5, true],
  ['assisted', 95, 5, false],
  ['assisted', 105, 5, true],
] as const)('against 100 × 5, %s %d × %d falls short: %s', (tracking, load, reps, expected) => {
  expect(fellShort(aSet('any', load, reps), planned('a'), tracking)).toBe(expected);
});

test('a hold falls short by time', () => {
  const minute = planned('a', { target: { kind: 'working', durationSec: 60 }, load: null });
  expect(fellShort(aSet('plank', 0, 1, { durationSec: 59 }), minute, 'timed')).toBe(true);
  expect(fellShort(aSet('plank', 0, 1, { durationSec: 60 }), minute, 'timed')).toBe(false);
});

test.each([
  ['2027-01-04T10:52:20.000Z', 52],
  ['2027-01-04T10:00:05.000Z', 1],
  ['2027-01-04T10:00:00.000Z', null],
  [null, null],
])('a session from 10:00 to %s lasts %s minutes', (endedAt, minutes) => {
  expect(sessionMinutes({ startedAt: '2027-01-04T10:00:00.000Z', endedAt })).toBe(minutes);
});
