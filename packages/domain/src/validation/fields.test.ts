import {
  dayField,
  instantField,
  loadField,
  repsField,
  requiredText,
  restField,
  rpeField,
  setsField,
  parseDecimal,
  typedNumber,
} from '.';

const messageOf = (rule, value) => rule.safeParse(value).error?.issues[0].message;

it.each([
  ['sets', setsField, [1, 20], [0, 21, 2.5]],
  ['reps', repsField, [1, 100], [0, 101, 2.5]],
  ['rest', restField, [0, 600], [-1, 601]],
  ['load', loadField, [0, 22.75, 1000], [-0.1, 1000.1, NaN, '5']],
  ['RPE', rpeField, [1, 7.5, 10], [0.5, 7.3, 11]],
  ['a day', dayField, ['2028-02-29'], ['2027-02-29', '0001-01-01', '2027-1-1']],
])('holds %s to its range', (_name, rule, good, bad) => {
  expect(good.filter((value) => !rule.safeParse(value).success)).toEqual([]);
  expect(bad.filter((value) => rule.safeParse(value).success)).toEqual([]);
});

it.each([
  ['65,5', 65.5],
  [' 22.75 ', 22.75],
  ['60.', 60],
  [',5', 0.5],
])('reads the typed load "%s" as %d', (text, load) => {
  expect(typedNumber(loadField).parse(text)).toBe(load);
});

it.each([
  ['٨٢٫٥', 82.5],
  ['۱۰۹', 109],
  ['−2,5', -2.5],
])('reads %s, as a phone in another region writes it', (text, value) => {
  expect(parseDecimal(text)).toBe(value);
});

it('says why typed text is not a load', () => {
  const rule = typedNumber(loadField);
  expect(messageOf(rule, '1e2')).toBe('Enter a number');
  expect(messageOf(rule, '')).toBe('Load must be from 0 to 1000 kg');
  expect(messageOf(rule, '1,000')).toBe('1,000 could mean 1 or 1000. Leave out the comma.');
  expect(messageOf(rule, '1,050')).toBe('1,050 could mean 1.05 or 1050. Leave out the comma.');
});

it('lets an optional number be left empty', () => {
  expect(typedNumber(rpeField.nullable()).parse(' ')).toBeNull();
});

it('turns every spelling of an instant into UTC', () => {
  expect(instantField.parse('2026-12-18T00:55:00+05:30')).toBe('2026-12-17T19:25:00.000Z');
  expect(messageOf(instantField, 'yesterday')).toBe('A time must be written in ISO 8601');
});

it('keeps emoji in a name, and drops what PostgreSQL cannot store', () => {
  expect(requiredText('Name').parse(' Arms 💪\0\ud83d ')).toBe('Arms 💪');
});
