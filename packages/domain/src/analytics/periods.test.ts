import { periodReaching } from './periods';

test.each([
  ['2027-03-31', 'quarter'],
  ['2027-01-01', 'quarter'],
  ['2026-12-31', 'year'],
  ['2026-04-01', 'year'],
  ['2026-03-31', 'all'],
])('on 31 March 2027, a chart whose last point is on %s opens on %s', (latest, period) => {
  expect(periodReaching(latest, '2027-03-31')).toBe(period);
});
