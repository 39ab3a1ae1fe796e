import fc from 'fast-check';

import {
  addDays,
  addMonths,
  daysBetween,
  daysOfMonth,
  lastDays,
  localDay,
  nextMonday,
  weeksOfMonth,
} from './day';

it('takes the day from the wall clock, at either end of it', () => {
  expect(localDay(new Date(2026, 11, 18, 0, 55))).toBe('2026-12-18');
  expect(localDay(new Date(2026, 5, 12, 23, 59))).toBe('2026-06-12');
});

it('counts days across leap days, years and clock changes', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
  expect(addDays('2027-03-08', 7)).toBe('2027-03-15');
  fc.assert(
    fc.property(
      fc.integer({ min: -5000, max: 5000 }),
      (days) => daysBetween('2027-01-07', addDays('2027-01-07', days)) === days,
    ),
    { seed: 1 },
  );
});

it.each([
  ['2027-01-07', '2027-01-11'],
  ['2027-01-10', '2027-01-11'],
  ['2027-01-11', '2027-01-18'],
])('finds that the Monday after %s is %s', (day, monday) => {
  expect(nextMonday(day)).toBe(monday);
});

it('includes today in the last seven days', () => {
  expect(lastDays(7, '2027-01-07')).toEqual({ from: '2027-01-01', to: '2027-01-07' });
});

it('lays a month out in whole weeks', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
  expect(daysOfMonth('2028-02').to).toBe('2028-02-29');
  expect(weeksOfMonth('2027-01').map((week) => week[0])).toEqual([
    '2026-12-28',
    '2027-01-04',
    '2027-01-11',
    '2027-01-18',
    '2027-01-25',
  ]);
  expect(weeksOfMonth('2027-02')).toHaveLength(4);
});
