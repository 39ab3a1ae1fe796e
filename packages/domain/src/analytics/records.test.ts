import fc from 'fast-check';

import { aSet } from '../../test/sessionLogs';
import { TRACKINGS, type Tracking } from '../exercise';
import { amendSet, countingSets, SET_KINDS } from '../session';
import {
  bestsOf,
  recordsOfLift,
  recordsOfSession,
  repMaxes,
  standingRecords,
  topLift,
  type Effort,
} from './records';

const lift = (load: number, reps: number, rest: Partial<Effort> = {}): Effort => ({
  load,
  reps,
  durationSec: null,
  ...rest,
});
const hold = (durationSec: number, load = 0) => lift(load, 1, { durationSec });
const broken = (effort: Effort, earlier: Effort[], tracking: Tracking = 'weight') =>
  recordsOfLift(effort, earlier, tracking).map(({ kind }) => kind);

describe('one lift', () => {
  // These estimate 116.7, 113.3 and 106.7 kg.
  const earlier = [lift(100, 5), lift(85, 10), lift(80, 10)];

  test.each([
    [102.5, 5, ['heaviest', 'oneRepMax', 'repMax']],
    [105, 1, ['heaviest']],
    [100, 6, ['oneRepMax', 'repMax']],
    [86, 10, ['repMax']],
    [100, 5, []],
    [95, 4, []],
    [20, 15, []],
  ])('%d kg × %d breaks %j', (load, reps, kinds) => {
    expect(broken(lift(load, reps), earlier)).toEqual(kinds);
  });

  test('carries the value of each record', () => {
    expect(recordsOfLift(lift(120, 3), earlier, 'weight')).toMatchObject([
      { kind: 'heaviest', value: 120 },
      { kind: 'oneRepMax', value: 132 },
    ]);
  });

  test('breaks nothing the first time', () => {
    expect(broken(lift(100, 5), [])).toEqual([]);
  });

  test('a warm-up neither sets a record nor stands in the way of one', () => {
    expect(broken(lift(200, 5, { kind: 'warmup' }), earlier)).toEqual([]);
    expect(broken(lift(105, 1), [...earlier, lift(200, 5, { kind: 'warmup' })])).toEqual([
      'heaviest',
    ]);
  });

  test('a bodyweight lift improves by reps or added weight', () => {
    expect(broken(lift(0, 11), [lift(0, 10)], 'bodyweight')).toEqual(['repMax']);
    expect(broken(lift(10, 5), [lift(0, 10)], 'bodyweight')).toEqual(['heaviest']);
  });

  test('an assisted lift improves with less help', () => {
    expect(broken(lift(15, 8), [lift(20, 8)], 'assisted')).toEqual(['heaviest', 'repMax']);
    expect(broken(lift(25, 8), [lift(20, 8)], 'assisted')).toEqual([]);
  });

  test('a hold improves by time or weight', () => {
    expect(broken(hold(61), [hold(60)], 'timed')).toEqual(['longest']);
    expect(broken(hold(30, 10), [hold(60)], 'timed')).toEqual(['heaviest']);
  });
});

describe('a session', () => {
  const recordsOf = (sets: ReturnType<typeof aSet>[], earlier: Effort[]) =>
    recordsOfSession(
      sets,
      (exerciseId) => (exerciseId === 'bench' ? earlier : []),
      () => 'weight',
    ).map(({ kind, setId }) => [kind, setId]);

  test('lists each record once, on the set that first reached the best', () => {
    const sets = [
      aSet('bench', 102.5, 5),
      aSet('bench', 105, 5, { id: 'five' }),
      aSet('bench', 105, 5),
      aSet('bench', 110, 1, { id: 'single' }),
    ];
    expect(recordsOf(sets, [lift(100, 5)])).toEqual([
      ['oneRepMax', 'five'],
      ['repMax', 'five'],
      ['heaviest', 'single'],
    ]);
  });

  test('working up in a new exercise sets none', () => {
    expect(recordsOf([aSet('squat', 60, 5), aSet('squat', 80, 5)], [lift(100, 5)])).toEqual([]);
  });

  test('correcting a typo takes its records away', () => {
    const typo = aSet('bench', 1000, 5);
    const fixed = amendSet(typo, { load: 100 }, { id: 'fixed', loggedAt: '2027-01-04T10:00:00Z' });
    expect(recordsOf(countingSets([typo]), [lift(100, 5)])).toHaveLength(3);
    expect(recordsOf(countingSets([typo, fixed]), [lift(100, 5)])).toEqual([]);
  });
});

test('the best load at each rep count goes to whoever lifted it first', () => {
  const first = lift(100, 5);
  const table = repMaxes([lift(90, 8), first, lift(100, 5), lift(95, 5), lift(110, 1)], 'weight');
  expect(table).toEqual([lift(110, 1), lift(100, 5), lift(90, 8)]);
  expect(table[1]).toBe(first);
});

test('merged summaries decide records exactly as the whole history does', () => {
  const efforts = fc.record({
    kind: fc.constantFrom(...SET_KINDS),
    reps: fc.integer({ min: 1, max: 6 }),
    load: fc.integer({ min: 0, max: 12 }).map((plates) => plates * 2.5),
    durationSec: fc.option(fc.integer({ min: 1, max: 9 })),
  });
  const history = fc.array(efforts, { maxLength: 30 });
  const trackings = fc.constantFrom(...TRACKINGS);

  fc.assert(
    fc.property(history, history, efforts, trackings, (older, newer, next, tracking) => {
      const merged = bestsOf([...bestsOf(older), ...bestsOf(newer)]);
      expect(merged).toEqual(bestsOf([...older, ...newer]));
      expect(recordsOfLift(next, merged, tracking)).toEqual(
        recordsOfLift(next, [...older, ...newer], tracking),
      );
    }),
    { seed: 5, numRuns: 500 },
  );
});

test.each([
  ['weight', [lift(100, 6), lift(110, 1)], { heaviest: [110, 1], oneRepMax: [100, 6] }],
  ['bodyweight', [lift(0, 12), lift(0, 15)], { repMax: [0, 15] }],
  ['bodyweight', [lift(0, 12), lift(20, 5)], { heaviest: [20, 5], repMax: [0, 12] }],
  ['assisted', [lift(20, 10), lift(0, 2)], { heaviest: [0, 2], repMax: [20, 10] }],
  ['timed', [hold(60), hold(30, 10)], { longest: [0, 1], heaviest: [10, 1] }],
] as const)('the headline records of a %s exercise', (tracking, lifts, expected) => {
  const held = standingRecords(lifts, tracking).map(({ kind, load, reps }) => [kind, [load, reps]]);
  expect(Object.fromEntries(held)).toEqual(expected);
});

test('the top set is the heaviest working set with the most reps', () => {
  const lifts = [lift(120, 1, { kind: 'warmup' }), lift(100, 4), lift(100, 5), lift(80, 10)];
  expect(topLift(lifts, 'weight')).toEqual(lift(100, 5));
  expect(topLift(lifts, 'assisted')).toEqual(lift(80, 10));
});
