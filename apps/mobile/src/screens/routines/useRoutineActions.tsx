import type { Day } from '@rackside/domain/calendar';
import type { Routine } from '@rackside/domain/routine';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayPickerSheet } from '@/components/calendar';
import { toast, type MenuItem } from '@/components/ui';
import { useCalendarEdits } from '@/hooks/useCalendar';
import { useFormat } from '@/hooks/useFormat';
import { useDeleteRoutines, useKeepCopy } from '@/hooks/useRoutines';
import { useStartWorkout } from '@/hooks/useStartWorkout';
import { useUser } from '@/hooks/useUser';

import { ShareRoutineSheet } from './ShareRoutineSheet';

export type RoutineActions = {
  /** Without a routine, starts an empty workout. */
  start: (routine?: Routine) => void;
  edit: (routine: Routine) => void;
  addToDay: (routine: Routine) => void;
  remove: (name: string, routines: Routine[]) => void;
  menuOf: (routine: Routine) => MenuItem[];
  /** The sheets that the actions open, for the screen to render once. */
  sheets: ReactNode;
};

const edit = ({ id }: Routine): void => router.push(`/routine/${id}`);

export function useRoutineActions(): RoutineActions {
  const { t } = useTranslation();
  const format = useFormat();
  const userId = useUser().id;
  const calendar = useCalendarEdits(userId);
  const startWorkout = useStartWorkout();
  const keepCopy = useKeepCopy();
  const remove = useDeleteRoutines(userId);
  const [scheduling, setScheduling] = useState<Routine>();
  const [sharing, setSharing] = useState<Routine>();

  async function schedule(routine: Routine, day: Day): Promise<void> {
    await calendar.schedule(routine, day);
    toast.success(
      t('routines.addedToDay', { name: routine.name, day: format.nearDay(day, 'medium') }),
    );
  }

  return {
    edit,
    remove,
    start: (routine) => void startWorkout({ routine }),
    addToDay: setScheduling,
    menuOf: (routine) => [
      { label: t('common.edit'), icon: 'create-outline', onPress: () => edit(routine) },
      {
        label: t(
          (routine.assignmentId ?? routine.assignedBy) ? 'routines.copyToMine' : 'common.duplicate',
        ),
        icon: 'copy-outline',
        onPress: () => keepCopy(routine),
      },
      {
        label: t('routines.share.action'),
        icon: 'share-outline',
        onPress: () => setSharing(routine),
      },
      {
        label: t('common.delete'),
        icon: 'trash-outline',
        destructive: true,
        onPress: () => remove(routine.name, [routine]),
      },
    ],
    sheets: (
      <>
        {scheduling && (
          <DayPickerSheet
            title={t('routines.addToDay')}
            subtitle={scheduling.name}
            onPick={(day) => schedule(scheduling, day)}
            onClose={() => setScheduling(undefined)}
          />
        )}
        {sharing && <ShareRoutineSheet routine={sharing} onClose={() => setSharing(undefined)} />}
      </>
    ),
  };
}
