import type { PlannedExercise, PlannedSet, Snapshot } from '../session';
import { withTrainingMax, type Gym } from './plan';

/** The ways in which an athlete can bend a session while playing it. */
export type SessionEdit =
  | { type: 'addExercises'; exerciseIds: string[]; restSec: number }
  | { type: 'swapExercise'; itemId: string; exerciseId: string }
  | { type: 'addSet'; itemId: string }
  | { type: 'skipSets'; setIds: string[] }
  | { type: 'restoreSets'; itemId: string }
  | { type: 'setRest'; itemIds: string[]; restSec: number }
  | { type: 'giveTrainingMax'; exerciseId: string; loadKg: number };

const SETS_OF_AN_ADDED_EXERCISE = 3;

/** One more like the last working set, or an open one where there is none. */
function extraSet(sets: readonly PlannedSet[], id: string): PlannedSet {
  const last = sets.filter(({ target }) => target.kind === 'working').at(-1);
  return { target: { kind: 'working' }, load: null, ...last, id, skipped: false, added: true };
}

function extraExercise(exerciseId: string, restSec: number, newId: () => string): PlannedExercise {
  const sets = Array.from({ length: SETS_OF_AN_ADDED_EXERCISE }, () => extraSet([], newId()));
  return { id: newId(), exerciseId, restSec, notes: '', linkedToNext: false, sets };
}

function swapped(item: PlannedExercise, exerciseId: string): PlannedExercise {
  const written = item.swappedFrom ?? item.exerciseId;
  return { ...item, exerciseId, swappedFrom: written === exerciseId ? undefined : written };
}

/** A set that the athlete added was never asked for, so skipping it leaves no trace. */
function skipping(item: PlannedExercise, setIds: string[]): PlannedExercise {
  const sets = item.sets.flatMap((set) => {
    if (!setIds.includes(set.id)) return set;
    return set.added ? [] : { ...set, skipped: true };
  });
  return { ...item, sets };
}

export function editSnapshot(
  { items }: Snapshot,
  edit: SessionEdit,
  { newId, ...gym }: Gym & { newId: () => string },
): Snapshot {
  const changing = (itemIds: string[], change: (item: PlannedExercise) => PlannedExercise) => ({
    items: items.map((item) => (itemIds.includes(item.id) ? change(item) : item)),
  });

  switch (edit.type) {
    case 'addExercises': {
      const ended = items.map((item) =>
        item === items.at(-1) ? { ...item, linkedToNext: false } : item,
      );
      const added = edit.exerciseIds.map((id) => extraExercise(id, edit.restSec, newId));
      return { items: [...ended, ...added] };
    }
    case 'swapExercise':
      return changing([edit.itemId], (item) => swapped(item, edit.exerciseId));
    case 'addSet':
      return changing([edit.itemId], (item) => ({
        ...item,
        sets: [...item.sets, extraSet(item.sets, newId())],
      }));
    case 'skipSets':
      return {
        items: items
          .map((item) => skipping(item, edit.setIds))
          .filter(({ sets }) => sets.length > 0),
      };
    case 'restoreSets':
      return changing([edit.itemId], (item) => ({
        ...item,
        sets: item.sets.map((set) => ({ ...set, skipped: false })),
      }));
    case 'setRest':
      return changing(edit.itemIds, (item) => ({ ...item, restSec: edit.restSec }));
    case 'giveTrainingMax':
      return {
        items: items.map((item) =>
          item.exerciseId === edit.exerciseId && !item.swappedFrom
            ? withTrainingMax(item, edit.loadKg, gym)
            : item,
        ),
      };
  }
}
