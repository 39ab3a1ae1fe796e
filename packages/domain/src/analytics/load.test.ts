import { aLog, aSet, contextWith } from '../../test/sessionLogs';
import { estimatedOneRepMax, sessionVolume } from './load';

test.each([
  [100, 5, 116.667],
  [100, 1, 103.333],
  [60, 10, 80],
  [40, 30, 80],
])('%d kg for %d estimates %d kg', (load, reps, expected) => {
  expect(estimatedOneRepMax(load, reps)).toBeCloseTo(expected, 3);
});

describe('volume', () => {
  const at80 = contextWith({ date: '2027-01-01', weightKg: 80 });

  test.each([
    ['a barbell lift', aSet('bench', 100, 5), 500],
    ['a warm-up', aSet('bench', 40, 10, { kind: 'warmup' }), 400],
    ['20 kg of assistance', aSet('assistedPullUp', 20, 10), 600],
    ['more assistance than body weight', aSet('assistedPullUp', 90, 10), 0],
    ['body weight alone', aSet('dip', 0, 10), 800],
    ['15 kg on a belt', aSet('dip', 15, 6), 570],
    ['a plank', aSet('plank', 0, 1, { durationSec: 60 }), 0],
    ['an exercise that has not arrived yet', aSet('unknown', 50, 4), 200],
  ])('of %s for an 80 kg athlete', (_, set, expected) => {
    expect(sessionVolume(aLog('2027-01-04', [set]), at80)).toBe(expected);
  });

  test('uses the body weight of the day, not the latest', () => {
    const context = contextWith(
      { date: '2027-01-01', weightKg: 80 },
      { date: '2027-02-01', weightKg: 90 },
    );
    expect(sessionVolume(aLog('2027-01-31', [aSet('dip', 0, 10)]), context)).toBe(800);
    expect(sessionVolume(aLog('2027-02-01', [aSet('dip', 0, 10)]), context)).toBe(900);
  });

  test('counts only added weight until the athlete weighs in', () => {
    expect(sessionVolume(aLog('2027-01-04', [aSet('dip', 15, 6)]), contextWith())).toBe(90);
  });
});
