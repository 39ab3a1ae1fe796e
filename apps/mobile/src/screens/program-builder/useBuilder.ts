import {
  clearSlot,
  copyWeekForward,
  fillSlots,
  moveWorkout,
  removeWeek,
  workoutAt,
  workoutsOfWeek,
  type Outline,
  type Slot,
  type WeekCopy,
} from '@rackside/domain/program';
import type { RoutineContent } from '@rackside/domain/routine';
import { RANGES } from '@rackside/domain/validation';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeSlot } from '@/components/routine';
import { confirm, toast } from '@/components/ui';
import { newId } from '@/services/ids';

import { useUndoableEdits, type UndoableEdits } from './useUndoableEdits';

type BuilderSheet = 'rename' | 'pickRoutine' | 'dayMenu' | 'moveTo' | 'copyTo' | 'copyWeek';

export type Builder = Omit<UndoableEdits, 'edit'> & {
  outline: Outline;
  /** The chosen day, and with it the chosen week. Sheets act on it. */
  cursor: Slot;
  sheet: BuilderSheet | null;
  choose: (slot: Slot) => void;
  show: (sheet: BuilderSheet | null, slot?: Slot) => void;
  /** Opens the day's routine, or offers routines for a rest day. */
  open: (slot: Slot) => void;
  place: (routine: RoutineContent, slot: Slot) => Promise<void>;
  move: (from: Slot, to: Slot) => void;
  clear: (slot: Slot) => Promise<void>;
  addWeek: () => void;
  removeWeek: (week: number) => Promise<void>;
  copyWeek: (copy: WeekCopy) => Promise<void>;
  rename: (name: string) => Promise<unknown>;
  assign: () => void;
};

/** Everything that the Program Builder does, for the phone's list and the desk's grid alike. */
export function useBuilder(outline: Outline): Builder {
  const { t } = useTranslation();
  const { edit, undo, canUndo } = useUndoableEdits(outline);
  const [chosen, choose] = useState<Slot>({ week: 1, dayIndex: 0 });
  const [sheet, setSheet] = useState<BuilderSheet | null>(null);
  const cursor = { week: Math.min(chosen.week, outline.weeks), dayIndex: chosen.dayIndex };

  const show: Builder['show'] = (next, slot) => {
    if (slot) choose(slot);
    setSheet(next);
  };

  async function mayEmpty(
    slot: Slot,
    question: 'confirmClear' | 'confirmReplace',
  ): Promise<boolean> {
    const name = workoutAt(outline, slot)?.routine.name;
    if (name === undefined) return true;
    return confirm({
      title: t(`programs.builder.${question}.title`, { name }),
      message: t(`programs.builder.${question}.message`, { slot: describeSlot(slot) }),
      confirmLabel: t(`programs.builder.${question}.confirm`),
      destructive: true,
    });
  }

  return {
    outline,
    cursor,
    sheet,
    choose,
    show,
    undo,
    canUndo,
    open(slot) {
      const workout = workoutAt(outline, slot);
      show(workout ? null : 'pickRoutine', slot);
      if (workout) router.push(`/routine/${workout.routine.id}`);
    },
    async place(routine, slot) {
      if (!(await mayEmpty(slot, 'confirmReplace'))) return;
      choose(slot);
      await edit((now) => fillSlots(now, [{ ...slot, routine }], newId));
    },
    move(from, to) {
      choose(to);
      void edit((now) => moveWorkout(now, from, to));
    },
    async clear(slot) {
      if (await mayEmpty(slot, 'confirmClear')) await edit((now) => clearSlot(now, slot));
    },
    addWeek: () =>
      void edit((now) => ({ ...now, weeks: Math.min(RANGES.weeks.max, now.weeks + 1) })),
    async removeWeek(week) {
      const count = workoutsOfWeek(outline, week).length;
      const question = {
        title: t('programs.builder.confirmRemoveWeek.title', { week }),
        message: t('programs.builder.confirmRemoveWeek.message', { count }),
        confirmLabel: t('common.remove'),
        destructive: true,
      };
      if (count === 0 || (await confirm(question))) await edit((now) => removeWeek(now, week));
    },
    async copyWeek(copy) {
      await edit((now) => copyWeekForward(now, copy, newId));
      choose({ ...cursor, week: copy.throughWeek });
    },
    rename: (name) => edit((now) => ({ ...now, name })),
    assign() {
      if (outline.workouts.length === 0) toast.info(t('programs.builder.needsWorkout'));
      else router.push(`/assign?programId=${outline.id}`);
    },
  };
}
