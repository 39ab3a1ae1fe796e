import type { Day } from '@rackside/domain/calendar';
import { clearSlot, fillSlots, type Outline, type Slot } from '@rackside/domain/program';
import { copyRoutine, type Routine } from '@rackside/domain/routine';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeSlot } from '@/components/routine';
import { toast } from '@/components/ui';
import { useCalendarEdits } from '@/hooks/useCalendar';
import { useFormat } from '@/hooks/useFormat';
import { useOutline, useProgramWrites } from '@/hooks/usePrograms';
import { useRepositories } from '@/hooks/useRepositories';
import { useDeleteRoutines } from '@/hooks/useRoutines';
import { useAthlete } from '@/hooks/useRows';
import { useUser } from '@/hooks/useUser';
import { newId } from '@/services/ids';

import type { WrittenRoutine } from './routineForm';

/** Whose routine it is and, for a new one, the calendar day or program day that it is for. */
export type Destination = { ownerId: string; date?: Day; slot?: Slot & { programId: string } };

type RoutineHome = {
  /** Says whom a save will reach, where that is not just the user. */
  remark: string | undefined;
  save: (written: WrittenRoutine) => Promise<void>;
  /** Asks first, and resolves with whether it deleted. */
  remove: (routine: Routine) => Promise<boolean>;
};

/** Saves a routine where it belongs: with its owner, on a day, or in a program. */
export function useRoutineHome(
  stored: Routine | null,
  { ownerId, date, slot }: Destination,
): RoutineHome {
  const { t } = useTranslation();
  const format = useFormat();
  const userId = useUser().id;
  const { routines } = useRepositories();
  const programs = useProgramWrites();
  const calendar = useCalendarEdits(ownerId);
  const deleteRoutines = useDeleteRoutines(ownerId);
  const { data: owner } = useAthlete(ownerId);
  const { data: program } = useOutline(stored?.programId ?? slot?.programId);
  const [id] = useState(newId);
  const isForClient = ownerId !== userId;

  const slotIn = (outline: Outline): Slot | undefined =>
    slot ?? outline.workouts.find(({ routine }) => routine.id === stored?.id);

  function remarks(): (string | false | undefined)[] {
    const place = program && slotIn(program);
    if (place) return [program.name, describeSlot(place)];
    return [
      isForClient && t('routines.editor.forClient', { name: owner?.displayName }),
      !isForClient &&
        Boolean(stored?.sourceId) &&
        !stored?.tailored &&
        t('routines.editor.followsCoach'),
      date && format.day(date, 'full'),
    ];
  }

  async function create(written: WrittenRoutine): Promise<void> {
    const home = { ownerId, assignedBy: isForClient ? userId : null };
    const routine = await routines.save({ ...copyRoutine(written, home, newId), id });
    if (date) await calendar.schedule(routine, date);
  }

  return {
    remark: remarks().filter(Boolean).join(' · '),
    async save(written) {
      if (stored) await routines.update(stored, { ...written, deletedAt: null });
      else if (!slot) await create(written);
      else if (
        !(await programs.edit(slot.programId, (outline) =>
          fillSlots(outline, [{ ...slot, routine: written }], newId),
        ))
      ) {
        await create(written);
        return toast.info(t('routines.editor.programGone', { name: written.name }));
      }
      toast.success(t('routines.editor.saved', { name: written.name }));
    },
    async remove(routine) {
      const place = program && slotIn(program);
      const isDeleted = await deleteRoutines(routine.name, [routine]);
      if (isDeleted && place)
        await programs.edit(program.id, (outline) => clearSlot(outline, place));
      return isDeleted;
    },
  };
}
