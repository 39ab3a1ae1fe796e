import { anItem, gymIn, lifting, loadsOf, newId, plan, standing } from '../../test/playing';
import type { SetTarget } from '../routine';
import type { Lift, SetLog, Snapshot } from '../session';
import { toKg } from '../units';
import { editSnapshot, liveSnapshot, needsTrainingMax, openingLift } from '.';

const gym = gymIn('kg');
const working = (target: Partial<SetTarget>): SetTarget => ({
  kind: 'working',
  reps: 5,
  ...target,
});
const wave = anItem('squat', {
  targets: [65, 75, 85].map((percentOfMax) => working({ percentOfMax })),
});

describe('resolving loads at the start', () => {
  test('takes percentages of the training max, in loads that fit the bar', () => {
    expect(loadsOf(plan([wave], { trainingMax: 140 }))).toEqual([90, 105, 120]);
  });

  test('leaves a typed load as typed, and rounds one from the other unit', () => {
    expect(loadsOf(plan([anItem('squat', { sets: 1, load: 22.75 })]))).toEqual([22.75]);
    const inPounds = (load: number) =>
      loadsOf(plan([anItem('squat', { sets: 1, load })], { unit: 'lb' }));
    expect(inPounds(toKg(233, 'lb'))).toEqual([toKg(233, 'lb')]);
    expect(inPounds(100)).toEqual([toKg(220, 'lb')]);
  });

  test('waits for a missing training max, and then never changes again', () => {
    const give = (snapshot: Snapshot, loadKg: number) =>
      editSnapshot(
        snapshot,
        { type: 'giveTrainingMax', exerciseId: 'squat', loadKg },
        { ...gym, newId },
      );
    const waiting = plan([wave]);

    expect(waiting.items.map(needsTrainingMax)).toEqual([true]);
    expect(loadsOf(waiting)).toEqual([null, null, null]);
    expect(loadsOf(give(give(waiting, 140), 200))).toEqual([90, 105, 120]);
  });
});

describe('back-offs', () => {
  const backOff = working({ percentOfTopSet: 90 });
  const liveLoads = (snapshot: Snapshot, ...lifts: [number, number][]) =>
    loadsOf(liveSnapshot(snapshot, lifting(snapshot, ...lifts), gym));

  test('follow the top set as it was lifted, and not each other', () => {
    const snapshot = plan([
      anItem('squat', { targets: [working({ reps: 3, rpe: 8 }), backOff, backOff] }),
    ]);
    expect(liveLoads(snapshot)).toEqual([null, null, null]);
    expect(liveLoads(snapshot, [140, 3])).toEqual([null, 125, 125]);
    expect(liveLoads(snapshot, [140, 3], [150, 5])).toEqual([null, 125, 125]);
  });

  test('find a top set that is written as an exercise of its own', () => {
    const snapshot = plan([
      anItem('squat', { sets: 1, load: 100 }),
      anItem('squat', { targets: [backOff] }),
    ]);
    expect(liveLoads(snapshot)).toEqual([100, 90]);
    expect(liveLoads(snapshot, [150, 5])).toEqual([100, 135]);
  });

  test('a warm-up takes its share of the planned top set, and keeps it', () => {
    const targets = [working({ kind: 'warmup', percentOfTopSet: 50 }), working({ load: 120 })];
    const snapshot = plan([anItem('squat', { targets })]);
    expect(liveLoads(snapshot)).toEqual([60, 120]);
    expect(liveLoads(snapshot, [60, 5], [140, 5])).toEqual([60, 120]);
  });
});

describe('what the fields start from', () => {
  const lastTime: Lift = { kind: 'working', load: 85, reps: 9, durationSec: null, rpe: 8 };
  function opening(snapshot: Snapshot, sets: SetLog[] = [], earlier?: Lift) {
    const { steps, current } = standing(snapshot, sets);
    return openingLift(current!, steps, earlier, gym);
  }

  test('the plan, or else last time, or else the empty bar', () => {
    expect(opening(plan([anItem('squat', { load: 100 })]), [], lastTime)).toMatchObject({
      load: 100,
      reps: 5,
      rpe: null,
    });
    expect(opening(plan([anItem('squat')]), [], lastTime).load).toBe(85);
    expect(opening(plan([anItem('squat')])).load).toBe(20);
  });

  test('no load at all while the training max is missing', () => {
    expect(opening(plan([wave]), [], lastTime).load).toBeNull();
  });

  test('a changed load carries on through straight sets, but not through a wave', () => {
    const straight = plan([anItem('squat', { load: 100 })]);
    const waved = plan([wave], { trainingMax: 140 });
    expect(opening(straight, lifting(straight, [95, 5])).load).toBe(95);
    expect(opening(waved, lifting(waved, [95, 5])).load).toBe(105);
  });

  test('in a rep range: as last time, one more when climbing, the bottom after adding weight', () => {
    const [item] = plan([anItem('curl', { targets: [working({ reps: 8, repsMax: 12 })] })]).items;
    const repsAfter = (kind?: 'climb' | 'advance') =>
      opening(
        { items: [{ ...item!, reason: kind && { kind, changeKg: 0, made: [9], misses: 0 } }] },
        [],
        lastTime,
      ).reps;
    expect([repsAfter(), repsAfter('climb'), repsAfter('advance')]).toEqual([9, 10, 8]);
  });

  test('a hold is one rep of its time', () => {
    const plank = plan([anItem('plank', { targets: [{ kind: 'working', durationSec: 45 }] })]);
    expect(opening(plank)).toMatchObject({ reps: 1, durationSec: 45, load: 0 });
  });
});
