import { anItem, lifting, loadsOf, plan } from '../../test/playing';
import { aLog, aSet } from '../../test/sessionLogs';
import type { Progression, RoutineItem, SetTarget } from '../routine';
import type { SessionLog } from '../session';
import { fromKg, toKg } from '../units';

type Lifts = [number, number][];

const LINEAR: Progression = {
  kind: 'linear',
  stepKg: 2.5,
  missesBeforeBackOff: 3,
  backOffPercent: 10,
};
const squat = anItem('squat', { load: 100, progression: LINEAR });

const at = (load: number, ...reps: number[]): Lifts => reps.map((count) => [load, count]);

function played(item: RoutineItem, ...sessions: Lifts[]): SessionLog[] {
  const history: SessionLog[] = [];
  for (const lifts of sessions) {
    const snapshot = plan([item], { history });
    history.push(aLog('2027-01-04', lifting(snapshot, ...lifts), { snapshot }));
  }
  return history;
}

function next(item: RoutineItem, history: SessionLog[]) {
  const snapshot = plan([item], { history });
  return { loads: loadsOf(snapshot), reason: snapshot.items[0]?.reason };
}

const after = (item: RoutineItem, ...sessions: Lifts[]) => next(item, played(item, ...sessions));

describe('adding weight after a success', () => {
  test('starts from the written load', () => {
    expect(after(squat)).toEqual({ loads: [100, 100, 100], reason: undefined });
  });

  test('adds the step each time, and says why', () => {
    expect(after(squat, at(100, 5, 5, 5), at(102.5, 5, 5, 6))).toEqual({
      loads: [105, 105, 105],
      reason: { kind: 'advance', changeKg: 2.5, made: [5, 5, 6], misses: 0 },
    });
  });

  test('goes on from what was lifted, not from what was planned', () => {
    expect(after(squat, at(110, 5, 5, 5)).loads).toEqual([112.5, 112.5, 112.5]);
  });

  test.each<[string, Lifts]>([
    ['a rep short', at(100, 5, 5, 4)],
    ['a set short', at(100, 5, 5)],
    ['a lighter last set', [...at(100, 5, 5), [90, 5]]],
  ])('repeats the load after %s', (_, lifts) => {
    expect(after(squat, lifts)).toMatchObject({
      loads: [100, 100, 100],
      reason: { kind: 'repeat' },
    });
  });

  test('neither judges nor moves warm-ups, and keeps the shape of a ramp', () => {
    const targets: SetTarget[] = [
      { kind: 'warmup', reps: 10, load: 40 },
      { kind: 'working', reps: 5, load: 90 },
      { kind: 'working', reps: 5, load: 100 },
    ];
    expect(
      after({ ...squat, targets }, [
        [40, 2],
        [90, 5],
        [100, 5],
      ]).loads,
    ).toEqual([40, 92.5, 102.5]);
  });

  test('moves by one jump when the step is finer than the plates', () => {
    const fine = { ...squat, progression: { ...LINEAR, stepKg: 0.5 } };
    expect(after(fine, at(100, 5, 5, 5)).reason?.changeKg).toBe(2.5);
  });

  test('turns a step in kilograms into one of the athlete’s pound plates', () => {
    const history = played(squat, at(toKg(225, 'lb'), 5, 5, 5));
    const [item] = plan([squat], { unit: 'lb', history }).items;
    expect(fromKg(item!.sets[0]!.load!, 'lb')).toBe(230);
    expect(fromKg(item!.reason!.changeKg, 'lb')).toBe(5);
  });

  test('takes assistance away, and adds weight to a bodyweight lift', () => {
    const assisted = anItem('assistedPullUp', { sets: 1, load: 20, progression: LINEAR });
    const dips = anItem('dip', { sets: 1, progression: LINEAR });
    expect(after(assisted, at(20, 5)).loads).toEqual([17.5]);
    expect(after(assisted, at(0, 5))).toEqual({ loads: [0], reason: undefined });
    expect(after(dips, at(0, 5)).loads).toEqual([2.5]);
  });
});

describe('climbing a rep range', () => {
  const curls = anItem('curl', {
    targets: Array(2).fill({ kind: 'working', reps: 8, repsMax: 12, load: 14 }),
    progression: { ...LINEAR, kind: 'double', stepKg: 2 },
  });

  test('keeps the load until every set reaches the top', () => {
    expect(after(curls, at(14, 12, 11))).toMatchObject({
      loads: [14, 14],
      reason: { kind: 'climb' },
    });
    expect(after(curls, at(14, 12, 12))).toMatchObject({
      loads: [16, 16],
      reason: { kind: 'advance' },
    });
  });

  test('counts a set under the range as a miss', () => {
    expect(after(curls, at(14, 9, 7)).reason).toMatchObject({ kind: 'repeat', misses: 1 });
  });
});

describe('backing off', () => {
  const miss = at(100, 5, 4, 3);

  test('comes with the third miss in a row at one load', () => {
    expect(after(squat, miss, miss).reason?.kind).toBe('repeat');
    expect(after(squat, miss, miss, miss)).toMatchObject({
      loads: [90, 90, 90],
      reason: { kind: 'back_off', changeKg: 10, misses: 3 },
    });
  });

  test('starts the count again at the lighter load', () => {
    expect(after(squat, miss, miss, miss, at(90, 5, 5, 4)).loads).toEqual([90, 90, 90]);
  });

  test('never comes when it is turned off', () => {
    const stubborn = { ...squat, progression: { ...LINEAR, missesBeforeBackOff: null } };
    expect(after(stubborn, miss, miss, miss, miss).loads).toEqual([100, 100, 100]);
  });
});

describe('which sessions count', () => {
  const history = played(squat, at(100, 5, 5, 5));

  test('a light day of the same lift does not hold back the heavy day', () => {
    const light = played({ ...squat, load: 80 }, at(80, 5, 5, 5));
    expect(next(squat, [...history, ...light]).loads[0]).toBe(102.5);
  });

  test('a rewritten load starts afresh, while an added set carries on', () => {
    expect(next({ ...squat, load: 70 }, history).loads).toEqual([70, 70, 70]);
    expect(next({ ...squat, sets: 4 }, history).loads).toEqual(Array(4).fill(102.5));
  });

  test('a new training max starts percentages afresh', () => {
    const item = { ...squat, targets: [{ kind: 'working' as const, reps: 5, percentOfMax: 75 }] };
    const snapshot = plan([item], { trainingMax: 140 });
    const once = [aLog('2027-01-04', lifting(snapshot, [105, 5]), { snapshot })];
    expect(loadsOf(plan([item], { trainingMax: 140, history: once }))).toEqual([107.5]);
    expect(loadsOf(plan([item], { trainingMax: 160, history: once }))).toEqual([120]);
  });

  test('an imported session counts only if it looks like the prescription', () => {
    const imported = (lifts: Lifts) => [
      aLog(
        '2027-01-04',
        lifts.map(([load, reps]) => aSet('squat', load, reps)),
      ),
    ];
    expect(next(squat, imported(at(120, 5, 5, 5))).loads[0]).toBe(122.5);
    expect(next(squat, imported(at(150, 1))).loads[0]).toBe(100);
  });
});
