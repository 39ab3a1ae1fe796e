import { bodyWeightLookup } from './bodyWeightOn';

const weightOn = bodyWeightLookup([
  { date: '2027-03-10', weightKg: 82 },
  { date: '2027-01-05', weightKg: 80 },
  { date: '2027-02-01', weightKg: 81 },
]);

test.each([
  ['2026-12-31', 80],
  ['2027-01-05', 80],
  ['2027-01-31', 80],
  ['2027-02-01', 81],
  ['2027-03-09', 81],
  ['2027-03-10', 82],
  ['2030-01-01', 82],
])('on %s the athlete weighed %d kg', (day, kg) => {
  expect(weightOn(day)).toBe(kg);
});

test('an athlete who never weighed in has no weight', () => {
  expect(bodyWeightLookup([])('2027-01-05')).toBeNull();
});
