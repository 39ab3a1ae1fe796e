import type { Outline } from '@rackside/domain/program';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { useProgramWrites, type OutlineEdit } from '@/hooks/usePrograms';

export type UndoableEdits = {
  edit: (change: OutlineEdit) => Promise<unknown>;
  undo: () => Promise<unknown>;
  canUndo: boolean;
};

type Revision = { before: Outline; after: Outline };

function shapeOf({ name, weeks, workouts }: Outline): string {
  const days = workouts.map(({ week, dayIndex, routine }) => [week, dayIndex, routine.id].join());
  return [name, weeks, ...days.sort()].join();
}

/** Undo stops at anything done elsewhere, in the Routine Editor or on another device. */
export function useUndoableEdits(outline: Outline): UndoableEdits {
  const programs = useProgramWrites();
  // Read when an edit gets its turn, so that an undo also finds an edit that was still being saved.
  const history = useRef<Revision[]>([]);
  const [latest, setLatest] = useState<Revision>();
  const remember = useCallback((revisions: Revision[]) => {
    history.current = revisions;
    setLatest(revisions.at(-1));
  }, []);
  useFocusEffect(useCallback(() => () => remember([]), [remember]));

  return {
    canUndo: latest !== undefined && shapeOf(latest.after) === shapeOf(outline),
    edit: (change) =>
      programs.edit(outline.id, (before) => {
        const after = change(before);
        if (after !== before) remember([...history.current, { before, after }]);
        return after;
      }),
    undo: () =>
      programs.edit(outline.id, (now) => {
        const last = history.current.at(-1);
        if (!last || shapeOf(last.after) !== shapeOf(now)) return now;
        remember(history.current.slice(0, -1));
        return last.before;
      }),
  };
}
