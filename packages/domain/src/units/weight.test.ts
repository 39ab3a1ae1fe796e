import fc from 'fast-check';

import { RANGES } from '../validation';
import { fromKg, toKg, UNITS, weightIn } from './weight';

it.each(UNITS)('gives back any weight typed in %s as it was typed', (unit) => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1_000_000 }), (thousandths) => {
      expect(fromKg(toKg(thousandths / 1000, unit), unit)).toBe(thousandths / 1000);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

it('shows a weight from the other unit to one decimal', () => {
  expect(fromKg(100, 'lb')).toBe(220.5);
  expect(fromKg(toKg(233, 'lb'), 'kg')).toBe(105.7);
  expect(fromKg(83.91458845, 'lb')).toBe(185);
});

it('states a range in the unit that the user types in, and stays inside it in kg', () => {
  const rule = weightIn('Body weight', RANGES.bodyWeight, 'lb');
  expect(rule.safeParse(44).error.issues[0].message).toBe(
    'Body weight must be from 44.1 to 881.8 lb',
  );
  expect(rule.parse(44.1)).toBeGreaterThanOrEqual(20);
  expect(rule.parse(881.8)).toBeLessThanOrEqual(400);
});
