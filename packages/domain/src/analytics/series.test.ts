import { aLog, aSet, contextWith } from '../../test/sessionLogs';
import type { SetLog } from '../session';
import {
  bodyWeightSeries,
  recoverySeries,
  sorenessSeries,
  strengthSeries,
  weeklyVolumeSeries,
} from './series';

const on = (date: string, ...lifts: SetLog[]) => ({ date, lifts });
const point = (date: string, value: number) => ({ date, value: expect.closeTo(value, 2) });
const unweighed = contextWith().bodyWeightOn;

describe('strength', () => {
  test('keeps the best estimate of each day, across sessions, oldest first', () => {
    const performances = [
      on('2027-01-08', aSet('bench', 90, 12), aSet('bench', 110, 2)),
      on('2027-01-04', aSet('bench', 100, 5)),
      on('2027-01-04', aSet('bench', 105, 3)),
    ];
    expect(strengthSeries(performances, 'oneRepMax', 'weight', unweighed)).toEqual([
      point('2027-01-04', 116.67),
      point('2027-01-08', 126),
    ]);
    expect(strengthSeries(performances, 'load', 'weight', unweighed)).toEqual([
      point('2027-01-04', 105),
      point('2027-01-08', 110),
    ]);
  });

  test('ignores warm-ups', () => {
    const day = on('2027-01-04', aSet('bench', 90, 15, { kind: 'warmup' }), aSet('bench', 100, 3));
    expect(strengthSeries([day], 'oneRepMax', 'weight', unweighed)).toEqual([
      point('2027-01-04', 110),
    ]);
  });

  test('adds body weight, or takes assistance off it', () => {
    const { bodyWeightOn } = contextWith({ date: '2027-01-01', weightKg: 80 });
    const day = [on('2027-01-04', aSet('any', 20, 6))];
    expect(strengthSeries(day, 'oneRepMax', 'bodyweight', bodyWeightOn)).toEqual([
      point('2027-01-04', 120),
    ]);
    expect(strengthSeries(day, 'oneRepMax', 'assisted', bodyWeightOn)).toEqual([
      point('2027-01-04', 72),
    ]);
  });

  test('estimates nothing for a bodyweight lift until the athlete weighs in', () => {
    const day = [on('2027-01-04', aSet('dip', 20, 6))];
    expect(strengthSeries(day, 'oneRepMax', 'bodyweight', unweighed)).toEqual([]);
    expect(strengthSeries(day, 'reps', 'bodyweight', unweighed)).toEqual([point('2027-01-04', 6)]);
  });

  test('charts the longest hold of a timed exercise', () => {
    const holds = [45, 70, 60].map((durationSec) => aSet('plank', 0, 1, { durationSec }));
    expect(strengthSeries([on('2027-01-04', ...holds)], 'duration', 'timed', unweighed)).toEqual([
      point('2027-01-04', 70),
    ]);
  });
});

test('body weights come out oldest first', () => {
  expect(
    bodyWeightSeries([
      { date: '2027-06-12', weightKg: 93.5 },
      { date: '2027-06-01', weightKg: 95 },
    ]),
  ).toEqual([point('2027-06-01', 95), point('2027-06-12', 93.5)]);
});

test('recovery is the mean of the day, and an unrated session adds nothing', () => {
  expect(
    recoverySeries([
      { date: '2027-01-04', recovery: 8 },
      { date: '2027-01-04', recovery: 5 },
      { date: '2027-01-05', recovery: null },
    ]),
  ).toEqual([point('2027-01-04', 6.5)]);
});

test('soreness is one muscle, or the mean of those rated', () => {
  const rated = (muscle: 'quads' | 'chest', level: number) => ({ id: muscle, muscle, level });
  const sessions = [
    { date: '2027-01-04', soreness: [rated('quads', 5), rated('chest', 0)] },
    { date: '2027-01-06', soreness: [rated('quads', 2)] },
    { date: '2027-01-08', soreness: [] },
  ];
  expect(sorenessSeries(sessions, null)).toEqual([
    point('2027-01-04', 2.5),
    point('2027-01-06', 2),
  ]);
  expect(sorenessSeries(sessions, 'chest')).toEqual([point('2027-01-04', 0)]);
});

describe('weekly volume', () => {
  test('runs from Monday to Sunday, and shows weeks off as zero', () => {
    const logs = [
      aLog('2026-12-28', [aSet('bench', 100, 5)]),
      aLog('2027-01-03', [aSet('squat', 100, 3)]),
      aLog('2027-01-04', [aSet('bench', 50, 4)]),
      aLog('2027-01-27', [aSet('bench', 10, 10)]),
    ];
    expect(weeklyVolumeSeries(logs, contextWith())).toEqual([
      point('2026-12-28', 800),
      point('2027-01-04', 200),
      point('2027-01-11', 0),
      point('2027-01-18', 0),
      point('2027-01-25', 100),
    ]);
  });

  test.each([
    ['Monday 00:55 in Kolkata', '2027-01-04', '2027-01-03T19:25:00.000Z', '2027-01-04'],
    ['Sunday 22:00 in Los Angeles', '2027-01-03', '2027-01-04T06:00:00.000Z', '2026-12-28'],
  ])('puts %s in the week where the athlete trained', (_, date, startedAt, monday) => {
    const log = aLog(date, [aSet('bench', 100, 5)], { startedAt });
    expect(weeklyVolumeSeries([log], contextWith())).toEqual([point(monday, 500)]);
  });
});
