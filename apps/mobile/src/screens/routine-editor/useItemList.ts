import type { Exercise } from '@rackside/domain/exercise';
import { prescribe, relink, supersetLabels } from '@rackside/domain/routine';
import { LIMITS } from '@rackside/domain/validation';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toast } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { newId } from '@/services/ids';

import { itemValues, type ItemValues, type RoutineForm } from './routineForm';
import { setsValues, typedSets, usualSets } from './setsForm';

export type ListedItem = Pick<ItemValues, 'id' | 'exerciseId' | 'linkedToNext'> & {
  supersetLabel: string | null;
};

export type ItemList = {
  items: ListedItem[];
  add: (exercises: Exercise[]) => void;
  move: (from: number, to: number) => void;
  remove: (index: number) => void;
  swap: (index: number, exercise: Exercise) => void;
  link: (index: number, toNext: boolean) => void;
};

function listed(items: ItemValues[]): ListedItem[] {
  const labels = supersetLabels(items);
  return items.map(({ id, exerciseId, linkedToNext }, index) => ({
    id,
    exerciseId,
    linkedToNext,
    supersetLabel: labels[index] ?? null,
  }));
}

/** The routine's exercises and their order. Typing in a field does not render the list again. */
export function useItemList({ control, getValues, setValue }: RoutineForm): ItemList {
  const { t } = useTranslation();
  const { units, defaultRestSec } = useUser();
  const fields = useFieldArray({ control, name: 'items' });
  const items = useWatch({ control, name: 'items', compute: listed });

  const link: ItemList['link'] = (index, toNext) =>
    setValue(`items.${index}.linkedToNext`, toNext, { shouldDirty: true });

  function keepingSupersets(rearrange: () => void): void {
    rearrange();
    const after = getValues('items').flatMap(({ id }) => items.filter((item) => item.id === id));
    relink(items, after).forEach(({ linkedToNext }, index) => link(index, linkedToNext));
  }

  function newItem({ id: exerciseId, tracking }: Exercise): ItemValues {
    const plain = { restSec: defaultRestSec, notes: '', linkedToNext: false, progression: null };
    return itemValues(
      { id: newId(), exerciseId, ...prescribe(usualSets(tracking)), ...plain },
      tracking,
      units,
    );
  }

  return {
    items,
    link,
    move: (from, to) => keepingSupersets(() => fields.move(from, to)),
    remove: (index) => keepingSupersets(() => fields.remove(index)),
    add(exercises) {
      const room = LIMITS.routineItems - items.length;
      if (exercises.length > room)
        toast.error(t('routines.editor.full', { count: LIMITS.routineItems }));
      fields.append(exercises.slice(0, room).map(newItem), { shouldFocus: false });
    },
    swap(index, { id, tracking }) {
      const before = getValues(`items.${index}.sets`);
      setValue(`items.${index}.exerciseId`, id, { shouldDirty: true });
      if (tracking === before.tracking) return;

      // A load means something else on another kind of exercise, and reps are no use on a timed one.
      const keepsReps = tracking !== 'timed' && before.tracking !== 'timed';
      const sets = (keepsReps && typedSets(before, units)) || usualSets(tracking);
      const unloaded = sets.map((set) => ({ ...set, load: null }));
      setValue(`items.${index}.sets`, setsValues(unloaded, tracking, units));
    },
  };
}
