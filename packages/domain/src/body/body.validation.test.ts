import { weighInSchema } from './body.validation';

const typed = (weightKg: string, unit: 'kg' | 'lb') =>
  weighInSchema(unit).safeParse({ date: '2027-06-12', weightKg });

test('a weight is read with a comma or a point, and kept in kg', () => {
  expect(typed('93,5', 'kg').data?.weightKg).toBe(93.5);
  expect(typed('200', 'lb').data?.weightKg).toBe(90.718474);
});

test.each([
  ['19.9', 'kg', 'Body weight must be from 20 to 400 kg'],
  ['', 'kg', 'Body weight must be from 20 to 400 kg'],
  ['900', 'lb', 'Body weight must be from 44.1 to 881.8 lb'],
  ['eighty', 'kg', 'Enter a number'],
] as const)('%j %s is refused', (weight, unit, message) => {
  expect(typed(weight, unit).error?.issues[0]?.message).toBe(message);
});
