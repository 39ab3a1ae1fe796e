import fc from 'fast-check';

import { anItem, answer, gymIn, lifting, newId, plan, standing } from '../../test/playing';
import { TARGET_KINDS, type TargetKind } from '../routine';
import type { SetLog, Snapshot } from '../session';
import { editSnapshot, nextExerciseStep, placeOf, restAfter, type SessionEdit, type Step } from '.';

const label = (step: Step | null): string | null =>
  step && `${step.item.exerciseId} ${step.item.sets.indexOf(step.set) + 1}`;
const ofKinds = (...kinds: TargetKind[]) => kinds.map((kind) => ({ kind, reps: 5 }));
const edited = (snapshot: Snapshot, edit: SessionEdit) =>
  editSnapshot(snapshot, edit, { ...gymIn('kg'), newId });

/** Plays to the end, and gives each set with the rest that followed it. */
function playOut(snapshot: Snapshot, sets: SetLog[] = [], jumpedTo?: string): string[] {
  const { steps, current } = standing(snapshot, sets, jumpedTo);
  if (!current) return [];
  return [
    `${label(current)}, ${restAfter(current, steps)} s`,
    ...playOut(snapshot, [...sets, answer(current)]),
  ];
}

describe('the order of play', () => {
  test('rests after every set but the last of the workout', () => {
    const snapshot = plan([
      anItem('squat', { sets: 2 }),
      anItem('bench', { sets: 2, restSec: 60 }),
    ]);
    expect(playOut(snapshot)).toEqual([
      'squat 1, 90 s',
      'squat 2, 90 s',
      'bench 1, 60 s',
      'bench 2, 0 s',
    ]);
  });

  test('a superset warms up first, then alternates and rests after each round', () => {
    const snapshot = plan([
      anItem('bench', { targets: ofKinds('warmup', 'working', 'working'), linkedToNext: true }),
      anItem('curl', { restSec: 120 }),
      anItem('squat', { sets: 1 }),
    ]);
    expect(playOut(snapshot)).toEqual([
      'bench 1, 90 s',
      'bench 2, 0 s',
      'curl 1, 120 s',
      'bench 3, 0 s',
      'curl 2, 120 s',
      'curl 3, 120 s',
      'squat 1, 0 s',
    ]);
  });

  test('a circuit goes round all of its exercises', () => {
    const stations = ['squat', 'dip', 'curl'].map((id) =>
      anItem(id, { sets: 2, linkedToNext: true }),
    );
    expect(playOut(plan(stations)).slice(0, 4)).toEqual([
      'squat 1, 0 s',
      'dip 1, 0 s',
      'curl 1, 90 s',
      'squat 2, 0 s',
    ]);
  });

  test('a drop set follows without rest', () => {
    const snapshot = plan([anItem('curl', { targets: ofKinds('working', 'drop', 'working') })]);
    expect(playOut(snapshot)).toEqual(['curl 1, 0 s', 'curl 2, 90 s', 'curl 3, 0 s']);
  });

  test('warm-ups are counted apart', () => {
    const { steps } = standing(
      plan([anItem('squat', { targets: ofKinds('warmup', 'working', 'drop') })]),
      [],
    );
    expect(steps.map(placeOf)).toEqual([
      { number: 1, of: 1 },
      { number: 1, of: 2 },
      { number: 2, of: 2 },
    ]);
  });

  test('however the athlete jumps about, every set comes up once and the last starts no rest', () => {
    const item = fc.record({
      kinds: fc.array(fc.constantFrom(...TARGET_KINDS), { minLength: 1, maxLength: 4 }),
      linkedToNext: fc.boolean(),
    });
    fc.assert(
      fc.property(
        fc.array(item, { minLength: 1, maxLength: 5 }),
        fc.array(fc.nat(8)),
        (items, jumps) => {
          const snapshot = plan(
            items.map(({ kinds, linkedToNext }) =>
              anItem('squat', { targets: ofKinds(...kinds), linkedToNext }),
            ),
          );
          const planned = snapshot.items.flatMap(({ sets }) => sets.map(({ id }) => id));
          const sets: SetLog[] = [];
          const rests = planned.map((_, turn) => {
            const { steps, current } = standing(
              snapshot,
              sets,
              snapshot.items[jumps[turn] ?? -1]?.id,
            );
            sets.push(answer(current!));
            return restAfter(current!, steps);
          });
          expect(new Set(sets.map(({ plannedSetId }) => plannedSetId))).toEqual(new Set(planned));
          expect(rests.at(-1)).toBe(0);
        },
      ),
      { seed: 7, numRuns: 200 },
    );
  });
});

describe('bending a session', () => {
  const [squat, bench, curl] = [
    anItem('squat', { sets: 2, load: 100 }),
    anItem('bench', { sets: 2 }),
    anItem('curl', { sets: 1 }),
  ] as const;
  const snapshot = plan([squat, bench, curl]);
  const order = (...args: Parameters<typeof playOut>) =>
    playOut(...args).map((set) => set.split(',')[0]);

  test('after a jump it goes onward, and then back for what was passed over', () => {
    expect(order(snapshot, [], bench.id)).toEqual([
      'bench 1',
      'bench 2',
      'curl 1',
      'squat 1',
      'squat 2',
    ]);
    const { steps, current } = standing(snapshot, [], curl.id);
    expect(label(nextExerciseStep(current!, steps))).toBe('squat 1');
  });

  test('an undone set comes up again', () => {
    const [, second] = lifting(snapshot, [100, 5], [100, 5]);
    expect(label(standing(snapshot, [second!]).current)).toBe('squat 1');
  });

  test('skipped sets are passed over until they are brought back', () => {
    const setIds = snapshot.items.slice(1).flatMap(({ sets }) => sets.map(({ id }) => id));
    const skipped = edited(snapshot, { type: 'skipSets', setIds });
    expect(playOut(skipped)).toEqual(['squat 1, 90 s', 'squat 2, 0 s']);
    expect(order(edited(skipped, { type: 'restoreSets', itemId: curl.id }))).toContain('curl 1');
  });

  test('an added set is like the last, and skipping it leaves no trace', () => {
    const longer = edited(snapshot, { type: 'addSet', itemId: squat.id });
    const extra = longer.items[0]!.sets[2]!;
    expect(extra).toMatchObject({ load: 100, target: { reps: 5 }, added: true });
    expect(edited(longer, { type: 'skipSets', setIds: [extra.id] })).toEqual(snapshot);
  });

  test('an added exercise joins no superset that was left open', () => {
    const open = plan([anItem('squat', { sets: 2, linkedToNext: true })]);
    const added = edited(open, { type: 'addExercises', exerciseIds: ['dip'], restSec: 60 });
    expect(order(added)).toEqual(['squat 1', 'squat 2', 'dip 1', 'dip 2', 'dip 3']);
  });

  test('a swap keeps what was lifted, drops the old loads, and can be taken back', () => {
    const swapped = edited(snapshot, { type: 'swapExercise', itemId: squat.id, exerciseId: 'dip' });
    const { steps, current } = standing(swapped, lifting(snapshot, [100, 5]));
    expect(steps[0]).toMatchObject({ set: { load: 100 }, logged: { exerciseId: 'squat' } });
    expect(current).toMatchObject({
      item: { exerciseId: 'dip' },
      set: { load: null, target: { reps: 5 } },
    });
    expect(
      edited(swapped, { type: 'swapExercise', itemId: squat.id, exerciseId: 'squat' }),
    ).toEqual(snapshot);
  });
});
