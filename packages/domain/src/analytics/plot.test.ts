import fc from 'fast-check';

import { addDays } from '../calendar';
import { axisAround, axisTicks, dayTicks, monthlyAverages, thinSeries } from './plot';

describe('the value axis', () => {
  test.each([
    [[80.2, 82.6], 0.5, [80, 81, 82, 83]],
    [[80, 80], 0.5, [79.5, 80, 80.5]],
    [[116.7, 141], 1, [110, 120, 130, 140, 150]],
    [[0, 13_400], 1, [0, 5000, 10_000, 15_000]],
    [[8, 9], 1, [7, 8, 9, 10]],
  ])('around %j in steps of at least %d is %j', (values, smallestStep, ticks) => {
    expect(axisTicks(axisAround(values, smallestStep))).toEqual(ticks);
  });

  test('holds every value between a few lines', () => {
    const value = fc.integer({ min: 0, max: 5_000_000 }).map((hundredths) => hundredths / 100);
    fc.assert(
      fc.property(fc.array(value, { minLength: 1 }), (values) => {
        const ticks = axisTicks(axisAround(values, 0.5));
        expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
        expect(ticks.at(-1)).toBeGreaterThan(Math.max(...values));
        expect(ticks.length).toBeGreaterThanOrEqual(2);
        expect(ticks.length).toBeLessThanOrEqual(6);
      }),
      { seed: 5, numRuns: 500 },
    );
  });
});

test('the date axis never repeats a day', () => {
  expect(dayTicks({ from: '2027-01-01', to: '2027-01-31' }, 3)).toEqual([
    '2027-01-01',
    '2027-01-16',
    '2027-01-31',
  ]);
  expect(dayTicks({ from: '2027-01-01', to: '2027-01-02' }, 4)).toEqual([
    '2027-01-01',
    '2027-01-02',
  ]);
});

test('thinning ten years keeps both ends, the peak and the trough', () => {
  const series = Array.from({ length: 3650 }, (_, day) => ({
    date: addDays('2017-01-01', day),
    value: 100 + (day % 7),
  }));
  series[1234]!.value = 200;
  series[2345]!.value = 50;

  const thinned = thinSeries(series, 100);
  expect(thinned.length).toBeLessThanOrEqual(100);
  expect(thinned).toEqual(expect.arrayContaining([0, 1234, 2345, 3649].map((day) => series[day])));
  expect(thinSeries(series.slice(0, 100), 100)).toHaveLength(100);
});

test('a month is averaged apart from its neighbours', () => {
  const series = Object.entries({ '2026-12-02': 1, '2026-12-31': 4, '2027-01-01': 5 }).map(
    ([date, value]) => ({ date, value }),
  );
  expect(monthlyAverages(series)).toEqual([
    { date: '2026-12-02', value: 2.5 },
    { date: '2027-01-01', value: 5 },
  ]);
});
