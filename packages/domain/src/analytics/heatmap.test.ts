import { aLog, aSet, contextWith } from '../../test/sessionLogs';
import { toKg } from '../units';
import { heatBucket, muscleHeat } from './heatmap';
import { recentDays } from './periods';

const TODAY = '2027-03-31';
const WEEK = recentDays(7, TODAY);
const threeOf = (id: string, load: number, reps: number) =>
  [1, 2, 3].map(() => aSet(id, load, reps));

test('a primary muscle counts in full and each secondary at half', () => {
  const log = aLog(TODAY, [...threeOf('bench', 100, 5), ...threeOf('squat', 120, 10)]);
  expect(muscleHeat([log], WEEK, contextWith())).toEqual([
    { muscle: 'quads', volume: 3600, sets: 3, bucket: 5 },
    { muscle: 'glutes', volume: 1800, sets: 1.5, bucket: 3 },
    { muscle: 'chest', volume: 1500, sets: 3, bucket: 3 },
    { muscle: 'shoulders', volume: 750, sets: 1.5, bucket: 2 },
    { muscle: 'triceps', volume: 750, sets: 1.5, bucket: 2 },
  ]);
});

test('a muscle listed as both primary and secondary counts once', () => {
  const heat = muscleHeat([aLog(TODAY, [aSet('own', 10, 10)])], WEEK, {
    ...contextWith(),
    exerciseOf: () => ({ tracking: 'weight', primaryMuscle: 'abs', secondaryMuscles: ['abs'] }),
  });
  expect(heat).toEqual([{ muscle: 'abs', volume: 100, sets: 1, bucket: 5 }]);
});

test.each([
  [0, 1],
  [0.0001, 1],
  [200, 1],
  [200.5, 2],
  [400, 2],
  [400.5, 3],
  [600, 3],
  [600.5, 4],
  [800, 4],
  [800.5, 5],
  [1000, 5],
])('%d of 1000 is bucket %d', (volume, bucket) => {
  expect(heatBucket(volume, 1000)).toBe(bucket);
});

test('an exact edge in pounds stays in its bucket', () => {
  expect([45, 90, 135, 180].map((lb) => heatBucket(toKg(lb, 'lb'), toKg(225, 'lb')))).toEqual([
    1, 2, 3, 4,
  ]);
});

test.each([
  [7, '2027-03-25', '2027-03-24'],
  [30, '2027-03-02', '2027-03-01'],
  [90, '2027-01-01', '2026-12-31'],
])('%d days reach back to %s and not to %s', (days, inside, outside) => {
  const logs = [aLog(outside, [aSet('curl', 10, 1)]), aLog(inside, [aSet('curl', 20, 1)])];
  expect(muscleHeat(logs, recentDays(days, TODAY), contextWith())).toMatchObject([{ volume: 20 }]);
});

test('a coach in Los Angeles sees a session that is already tomorrow in Kolkata', () => {
  const log = aLog('2026-12-18', [aSet('curl', 20, 10)], { startedAt: '2026-12-17T19:25:00.000Z' });
  expect(muscleHeat([log], recentDays(7, '2026-12-17'), contextWith())).toMatchObject([
    { volume: 200 },
  ]);
});

test('3 × 10 dips with no added load show, with or without a body weight', () => {
  const logs = [aLog(TODAY, threeOf('dip', 0, 10))];
  expect(muscleHeat(logs, WEEK, contextWith({ date: TODAY, weightKg: 80 }))).toEqual([
    { muscle: 'triceps', volume: 2400, sets: 3, bucket: 5 },
    { muscle: 'chest', volume: 1200, sets: 1.5, bucket: 3 },
  ]);
  expect(muscleHeat(logs, WEEK, contextWith())).toEqual([
    { muscle: 'triceps', volume: 0, sets: 3, bucket: 1 },
    { muscle: 'chest', volume: 0, sets: 1.5, bucket: 1 },
  ]);
});

test('no training lists no muscle', () => {
  expect(muscleHeat([], WEEK, contextWith())).toEqual([]);
});
