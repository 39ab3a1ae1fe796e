import type { Outline } from '@rackside/domain/program';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useProgramWrites, type OutlineEdit, type Revision } from '@/hooks/usePrograms';

export type UndoableEdits = {
  edit: (change: OutlineEdit) => Promise<Revision | null>;
  undo: () => Promise<void>;
  canUndo: boolean;
};

function shapeOf({ name, weeks, workouts }: Outline): string {
  const days = workouts.map(({ week, dayIndex, routine }) => [week, dayIndex, routine.id].join());
  return [name, weeks, ...days.sort()].join();
}

/** Undo stops at anything done elsewhere, in the Routine Editor or on another device. */
export function useUndoableEdits(outline: Outline): UndoableEdits {
  const programs = useProgramWrites();
  const [history, setHistory] = useState<Revision[]>([]);
  useFocusEffect(useCallback(() => () => setHistory([]), []));
  const last = history.at(-1);

  return {
    canUndo: last !== undefined && shapeOf(last.after) === shapeOf(outline),
    async edit(change) {
      const revision = await programs.edit(outline.id, change);
      if (revision && revision.after !== revision.before)
        setHistory((earlier) => [...earlier, revision]);
      return revision;
    },
    async undo() {
      if (!last) return;
      setHistory(history.slice(0, -1));
      await programs.edit(outline.id, (now) =>
        shapeOf(now) === shapeOf(last.after) ? last.before : now,
      );
    },
  };
}
