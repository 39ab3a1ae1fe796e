import fc from 'fast-check';

import { TRACKINGS, type Tracking } from '../exercise';
import { setTargetSchema, TARGET_KINDS, type SetTarget } from '../routine';
import { toKg, UNITS, type Unit } from '../units';
import { parseSets, printSets, printTarget, summarizeSets, type ParseOptions } from '.';

const KG: ParseOptions = { unit: 'kg', tracking: 'weight' };
const SEEDED = { seed: 531, numRuns: 500 };

const working = (count: number, target: Partial<SetTarget>): SetTarget[] =>
  Array.from({ length: count }, () => ({ kind: 'working', ...target }));

function understood(text: string, options: Partial<ParseOptions> = {}): SetTarget[] {
  const { sets, problem } = parseSets(text, { ...KG, ...options });
  expect(problem).toBeNull();
  return sets;
}

describe('parseSets', () => {
  it.each([
    ['3x5 @ 75%', working(3, { reps: 5, percentOfMax: 75 })],
    ['3x8-12 @ 60kg', working(3, { reps: 8, repsMax: 12, load: 60 })],
    [
      '1x3 @ RPE 8, 3x5 @ -10%',
      [...working(1, { reps: 3, rpe: 8 }), ...working(3, { reps: 5, percentOfTopSet: 90 })],
    ],
    [
      '5 @ 65%, 5 @ 75%, 5+ @ 85%',
      [
        ...working(1, { reps: 5, percentOfMax: 65 }),
        ...working(1, { reps: 5, percentOfMax: 75 }),
        ...working(1, { reps: 5, amrap: true, percentOfMax: 85 }),
      ],
    ],
    ['  ', []],
  ])('reads %p', (text, sets) => expect(understood(text)).toEqual(sets));

  it.each([
    ['3 X 5@100KG', '3×5 @ 100 kg'],
    ['3*5 100 kgs', '3×5 @ 100 kg'],
    ['3x5x100', '3×5 @ 100 kg'],
    ['3 sets of 8 to 12 reps at 60', '3×8-12 @ 60 kg'],
    ['3×8–12', '3×8-12'],
    ['3x5 -10%', '3×5 @ -10%'],
    ['3x5 @ 90% of top set', '3×5 @ -10%'],
    ['3x5 @ 80% @ 8 rpe', '3×5 @ 80% RPE 8'],
    ['3x5 @ 100 rpe8', '3×5 @ 100 kg RPE 8'],
    ['2xmax', '2×AMRAP'],
    ['WU 2x5 @ 40%; 3x5\n10 @ -30% drop set,', 'warm-up 2×5 @ 40%, 3×5, drop 1×10 @ -30%'],
    ['5/3/1+', '5, 3, 1+'],
    ['3x5 @ 62,5', '3×5 @ 62.5 kg'],
    ['3x5 @ 62,5kg,3x3 @ 72,5%', '3×5 @ 62.5 kg, 3×3 @ 72.5%'],
    ['3x5 @ 62,5 @ RPE 8,5', '3×5 @ 62.5 kg RPE 8.5'],
    ['5@60,5@70', '5 @ 60 kg, 5 @ 70 kg'],
    ['5@60,12@50', '5 @ 60 kg, 12 @ 50 kg'],
    ['1x3@rpe8,3x5@-10%', '1×3 @ RPE 8, 3×5 @ -10%'],
    ['12,10,8', '12, 10, 8'],
  ])('forgives %p', (text, tidy) => expect(printSets(understood(text), KG)).toBe(tidy));

  it('takes a bare load in the user’s unit, and a named unit as named', () => {
    expect(understood('5 @ 225, 5 @ 100kg', { unit: 'lb' }).map(({ load }) => load)).toEqual([
      toKg(225, 'lb'),
      100,
    ]);
  });

  it('reads times, and a bare number as seconds, for a timed exercise', () => {
    const sets = understood('45, 45s, 1:30, 1.5 min, 20 seconds', { tracking: 'timed' });
    expect(sets.map(({ durationSec }) => durationSec)).toEqual([45, 45, 90, 90, 20]);
  });

  it('tells added weight from as many as possible', () => {
    const tracking = 'bodyweight';
    expect(understood('5 +10kg', { tracking })).toEqual(working(1, { reps: 5, load: 10 }));
    expect(understood('5 @ BW+10kg', { tracking })).toEqual(working(1, { reps: 5, load: 10 }));
    expect(understood('5+ 10kg', { tracking })).toEqual(
      working(1, { reps: 5, amrap: true, load: 10 }),
    );
  });

  it('reads assistance with or without its minus', () => {
    expect(understood('8 @ -20kg, 8 @ 20', { tracking: 'assisted' })).toEqual(
      working(2, { reps: 8, load: 20 }),
    );
  });

  it.each([
    ['3x5 @ heavy', 'heavy', 'Expected a load, a percentage or an RPE'],
    ['3x5 @', '@', 'Expected a load, a percentage or an RPE'],
    ['3x', '3x', 'Expected reps, such as 3x5'],
    ['3x5 100', '100', 'Expected @ before a load, or a comma before the next set'],
    ['100x5', '100x', 'Sets must be from 1 to 20'],
    ['15x5, 6x5', '6x', 'Sets must be from 1 to 20'],
    ['3x101', '101', 'Reps must be from 1 to 100'],
    ['3x5.5', '5.5', 'Reps must be a whole number'],
    ['3x12-8', '12-8', 'A rep range goes from low to high'],
    ['3x5 @ RPE 11', 'RPE 11', 'RPE must be from 1 to 10'],
    ['3x5 @ 1001kg', '1001kg', 'Load must be from 0 to 1000 kg'],
    ['3x5 @ 1,000lb', '1,000lb', '1,000 could mean 1 or 1000. Leave out the comma.'],
    ['3x5 @ -10kg', '-10kg', 'Write a back-off as a percentage, such as -10%'],
    ['3x5 @ 60kg 75%', '75%', 'A set takes one load. Put a comma before the next set.'],
    ['3x30s', '30s', 'This exercise is counted in reps, not time'],
  ])('in %p points at %p', (text, culprit, message) => {
    const { problem } = parseSets(text, KG);
    expect(problem?.message).toBe(message);
    expect(text.slice(problem?.from, problem?.to)).toBe(culprit);
  });

  it('keeps what it understood before a problem', () => {
    expect(parseSets('2x5, oops', KG).sets).toEqual(working(2, { reps: 5 }));
  });
});

describe('printing', () => {
  it('prints one set, with the locale’s numbers', () => {
    const number = (value: number): string => value.toLocaleString('de');
    const target: SetTarget = { kind: 'warmup', reps: 5, load: 62.5, rpe: 7.5 };
    expect(printTarget(target, { ...KG, number })).toBe('5 @ 62,5 kg RPE 7,5');
  });

  it('treats null and missing fields alike', () => {
    const sets = [...working(1, { reps: 5, load: null, amrap: false }), ...working(1, { reps: 5 })];
    expect(printSets(sets, KG)).toBe('2×5');
  });

  it.each([
    ['wu 5 @ 40%, 3x5 @ 75%', '3×5 @ 75%'],
    ['5 @ 75%, 3 @ 85%, 1+ @ 95%', '5/3/1+ to 95%'],
    ['5 @ 60, 5 @ 70, 5 @ 80', '3×5 to 80 kg'],
    ['12 @ 60, 10 @ 60, 8 @ 60', '12/10/8 @ 60 kg'],
    ['1x3 @ RPE 8, 4x5 @ -10%', '1×3 @ RPE 8…'],
  ])('summarizes %p', (text, summary) => expect(summarizeSets(understood(text), KG)).toBe(summary));
});

describe('properties', () => {
  const inSteps = (step: number, min: number, max: number): fc.Arbitrary<number> =>
    fc.integer({ min: min / step, max: max / step }).map((steps) => steps * step);

  function anyTarget(unit: Unit, tracking: Tracking): fc.Arbitrary<SetTarget> {
    const amount =
      tracking === 'timed'
        ? fc.record({ durationSec: inSteps(1, 1, 86_400) })
        : fc.record(
            { reps: inSteps(1, 1, 50), repsMax: inSteps(1, 51, 100) },
            { requiredKeys: ['reps'] },
          );
    const load = fc.oneof(
      fc.record({ load: inSteps(0.25, 0, 1000).map((typed) => toKg(typed, unit)) }),
      fc.record({ percentOfMax: inSteps(0.5, 1, 150) }),
      fc.record({ percentOfTopSet: inSteps(0.5, 1, 150) }),
    );
    const rest = fc.record(
      {
        kind: fc.constantFrom(...TARGET_KINDS),
        amrap: fc.constant(true),
        rpe: inSteps(0.5, 1, 10),
      },
      { requiredKeys: ['kind'] },
    );
    return fc
      .tuple(rest, fc.option<object>(amount), fc.option(load))
      .map((parts) => Object.assign({}, ...parts));
  }

  const anyOptions = fc.record({
    unit: fc.constantFrom(...UNITS),
    tracking: fc.constantFrom(...TRACKINGS),
  });

  it('printing and then parsing gives the same sets', () => {
    const anyCase = anyOptions.chain((options) => {
      const run = fc.tuple(inSteps(1, 1, 4), anyTarget(options.unit, options.tracking));
      return fc.tuple(fc.constant(options), fc.array(run, { maxLength: 5 }));
    });
    fc.assert(
      fc.property(anyCase, ([options, runs]) => {
        const sets = runs.flatMap(([count, target]) => working(count, target));
        expect(parseSets(printSets(sets, options), options)).toEqual({ sets, problem: null });
      }),
      SEEDED,
    );
  });

  it('any text gives valid sets, and a problem that points inside the text', () => {
    const pieces = '0 3 12 999 x × @ % , . : ; - + kg lb s min rpe wu drop sets of top'.split(' ');
    const nearMiss = fc.array(fc.constantFrom(' ', ...pieces)).map((parts) => parts.join(''));
    fc.assert(
      fc.property(
        fc.oneof(nearMiss, fc.string({ unit: 'binary' })),
        anyOptions,
        (text, options) => {
          const { sets, problem } = parseSets(text, options);
          expect(setTargetSchema.array().max(20).safeParse(sets).success).toBe(true);
          if (problem) expect(text.slice(problem.from, problem.to)).not.toBe('');
        },
      ),
      { ...SEEDED, numRuns: 3000 },
    );
  });
});
