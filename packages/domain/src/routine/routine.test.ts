import type { Tracking } from '../exercise';
import { parseSets, printSets } from '../notation';
import { toKg, type Unit } from '../units';
import {
  keepStoredLoads,
  nameForCopy,
  overloadItem,
  prescribe,
  relink,
  setsOf,
  supersetLabels,
  type Overload,
} from '.';

const sets = (text: string, tracking: Tracking = 'weight', unit: Unit = 'kg') =>
  parseSets(text, { unit, tracking }).sets;

describe('prescribe', () => {
  it('uses the simple fields for straight sets', () => {
    expect(prescribe(sets('3x5 @ 100'))).toEqual({ sets: 3, reps: 5, load: 100, targets: null });
  });

  it.each(['3x5 @ 75%', '3x8-12', '3x5+', '3x5 @ RPE 8', '5, 3', 'wu 2x5', '3 sets'])(
    'keeps the targets of %p',
    (text) => expect(prescribe(sets(text)).targets).toEqual(sets(text)),
  );

  it('keeps the time of a timed set', () => {
    expect(setsOf(prescribe(sets('2x45s', 'timed')))).toEqual(sets('2x45s', 'timed'));
  });
});

it('keeps the stored kilograms of a load that reads the same in pounds', () => {
  const typed = sets('8 @ 220.5, 5 @ 225', 'weight', 'lb');
  const loads = keepStoredLoads(typed, sets('5 @ 100'), 'lb').map(({ load }) => load);
  expect(loads).toEqual([100, toKg(225, 'lb')]);
});

describe('overloadItem', () => {
  const NONE: Overload = { load: 0, unit: 'kg', percent: 0, reps: 0 };

  it.each<[string, Tracking, Partial<Overload>, string]>([
    ['3x5 @ 100', 'weight', { load: 2.5 }, '3×5 @ 105 kg'],
    ['3x5 @ 226.25', 'weight', { load: 5, unit: 'lb' }, '3×5 @ 236.25 lb'],
    ['3x8-12 @ 70%', 'weight', { percent: 2.5, reps: -1 }, '3×6-10 @ 75%'],
    [
      'wu 5 @ 40%, 5 @ 70%, 5 @ -10%',
      'weight',
      { percent: 5 },
      'warm-up 5 @ 40%, 5 @ 80%, 5 @ -10%',
    ],
    ['3x8', 'weight', { load: 5 }, '3×8'],
    ['3x8 @ 20', 'assisted', { load: 2.5 }, '3×8 @ -15 kg'],
    ['3x30s', 'timed', { reps: 1 }, '3×30 s'],
    ['1x2 @ 995', 'weight', { load: 5, reps: -1 }, '1×1 @ 1000 kg'],
  ])('two weeks on from %p (%s) with %j', (text, tracking, change, expected) => {
    const step = { ...NONE, ...change };
    const item = overloadItem(prescribe(sets(text, tracking, step.unit)), tracking, step, 2);
    expect(printSets(setsOf(item), { unit: step.unit, tracking })).toBe(expected);
  });

  it('leaves the kilograms alone when the step has no load', () => {
    const step: Overload = { ...NONE, unit: 'lb', reps: 1 };
    expect(overloadItem(prescribe(sets('3x5 @ 100')), 'weight', step, 1).load).toBe(100);
  });
});

describe('supersets', () => {
  const items = [...'abcdef'].map((id) => ({ id, linkedToNext: 'ade'.includes(id) }));
  const labelsInOrder = (order: string) => {
    const after = [...order].map((id) => items.find((item) => item.id === id)!);
    return supersetLabels(relink(items, after))
      .map((label) => label ?? '-')
      .join(' ');
  };

  it.each([
    ['as written', 'abcdef', 'A1 A2 - B1 B2 B3'],
    ['partners swapped', 'bacdef', 'A1 A2 - B1 B2 B3'],
    ['a partner removed', 'acdef', '- - A1 A2 A3'],
    ['the middle of a circuit moved out', 'eabcdf', '- A1 A2 - B1 B2'],
    ['another exercise dropped between partners', 'acbdef', '- - - A1 A2 A3'],
  ])('%s', (_, order, labels) => expect(labelsInOrder(order)).toBe(labels));
});

it('names a copy with the first free number, within the length of a name', () => {
  expect(nameForCopy('Push (2)', ['Push', 'Push (2)'])).toBe('Push (3)');
  const longest = 'x'.repeat(100);
  expect(nameForCopy(longest, [longest])).toBe(`${'x'.repeat(96)} (2)`);
});
