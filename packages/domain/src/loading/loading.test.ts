import fc from 'fast-check';

import { DEFAULT_GEAR } from '../account';
import type { Lift } from '../session';
import { fromKg, toKg } from '../units';
import {
  loadableKg,
  platesPerSide,
  smallestJump,
  stackableWeight,
  stackOf,
  suggestTrainingMax,
  type Rack,
} from '.';

const KG: Rack = { ...DEFAULT_GEAR.kg, unit: 'kg' };
const LB: Rack = { ...DEFAULT_GEAR.lb, unit: 'lb' };

const onBar = (weight: number, rack: Rack): number =>
  fromKg(loadableKg(toKg(weight, rack.unit), 'barbell', rack), rack.unit);

describe('rounding to the gear', () => {
  test('90% of 140 lb in 5 lb steps is 125 lb', () => {
    expect(onBar(140 * 0.9, LB)).toBe(125);
  });

  test('133 lb on a 45 lb bar with nothing under 5 lb plates is 135 lb', () => {
    expect(onBar(133, { ...LB, plates: [45, 25, 10, 5] })).toBe(135);
  });

  test('a 65/75/85% wave fits both units', () => {
    expect([0.65, 0.75, 0.85].map((share) => onBar(140 * share, KG))).toEqual([90, 105, 120]);
    expect([0.65, 0.75, 0.85].map((share) => onBar(315 * share, LB))).toEqual([205, 235, 270]);
  });

  test('a tie goes to the lighter load, and nothing is lighter than the bar', () => {
    expect(onBar(101.25, KG)).toBe(100);
    expect(onBar(227.5, LB)).toBe(225);
    expect(onBar(8, KG)).toBe(20);
  });

  test('steps count from the bar, not from zero', () => {
    expect(onBar(100, { ...LB, bar: 33 })).toBe(98);
  });

  test.each([
    ['dumbbell', 23.1, 24, 2],
    ['dumbbell', 0.4, 2, 2],
    ['bodyweight', 11.1, 11.25, 1.25],
    ['machine', 61.1, 60, 2.5],
  ] as const)('%s: %d kg becomes %d kg, in jumps of %d', (equipment, kg, rounded, jump) => {
    expect(loadableKg(kg, equipment, KG)).toBe(rounded);
    expect(smallestJump(equipment, KG)).toBe(jump);
  });

  test('no percentage leads beyond the greatest load', () => {
    expect(loadableKg(1500, 'barbell', KG)).toBe(1000);
  });
});

describe('plates per side', () => {
  test.each([
    [90, KG, [25, 10]],
    [105, KG, [25, 15, 2.5]],
    [20, KG, []],
    [270, LB, [45, 45, 10, 10, 2.5]],
    [101, KG, null],
    [15, KG, null],
  ])('%d', (weight, rack, plates) => {
    expect(platesPerSide(toKg(weight, rack.unit), rack)).toEqual(plates);
  });

  test('passes over the heaviest plate when it leaves a gap that no plates fill', () => {
    expect(platesPerSide(80, { ...KG, plates: [25, 15] })).toEqual([15, 15]);
    expect(platesPerSide(130, { ...KG, plates: [15, 25] })).toEqual([25, 15, 15]);
  });

  test('with any plates, the nearest weight is the one that a full search finds, and it adds up', () => {
    const quarters = fc.uniqueArray(fc.integer({ min: 1, max: 100 }), {
      minLength: 1,
      maxLength: 5,
    });
    fc.assert(
      fc.property(quarters, fc.integer({ min: 0, max: 3000 }), (sizes, twentieths) => {
        const plates = sizes.map((size) => size / 4);
        const wanted = twentieths / 20;
        const sums = new Set([0]);
        for (const sum of sums) if (sum < wanted) plates.forEach((plate) => sums.add(sum + plate));
        const leastGap = Math.min(...[...sums].map((sum) => Math.abs(sum - wanted)));

        const nearest = stackableWeight(wanted, plates, 'nearest');
        expect(Math.abs(nearest - wanted)).toBeCloseTo(leastGap, 6);
        expect(stackOf(nearest, plates)?.reduce((sum, plate) => sum + plate, 0)).toBe(nearest);
      }),
      { seed: 7, numRuns: 300 },
    );
  });
});

describe('suggesting a training max', () => {
  const squat = { equipment: 'barbell', tracking: 'weight' } as const;
  const lifted = (date: string, load: number, reps: number, kind: Lift['kind'] = 'working') => ({
    date,
    startedAt: `${date}T10:00:00.000Z`,
    sessionId: date,
    lifts: [{ kind, load, reps, durationSec: null, rpe: null }],
  });

  test('is 90% of the best recent estimate, ready to load', () => {
    const history = [lifted('2027-01-02', 120, 5), lifted('2027-01-05', 125, 1)];
    expect(suggestTrainingMax(history, squat, KG, '2027-01-07')).toMatchObject({
      loadKg: 125,
      oneRepMaxKg: 140,
      basis: { load: 120, reps: 5, date: '2027-01-02' },
    });
  });

  test('has nothing to say from old sets, warm-ups or very high reps', () => {
    const history = [
      lifted('2026-06-01', 180, 5),
      lifted('2027-01-02', 100, 5, 'warmup'),
      lifted('2027-01-05', 60, 40),
    ];
    expect(suggestTrainingMax(history, squat, KG, '2027-01-07')).toBeNull();
  });
});
