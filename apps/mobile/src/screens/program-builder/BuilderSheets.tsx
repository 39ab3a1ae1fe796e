import { workoutAt } from '@rackside/domain/program';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeSlot, RoutinePickerSheet } from '@/components/routine';
import { MenuSheet } from '@/components/ui';
import { useKeepCopy } from '@/hooks/useRoutines';

import { CopyWeekSheet } from './CopyWeekSheet';
import { RenameSheet } from './RenameSheet';
import { SlotPickerSheet } from './SlotPickerSheet';
import type { Builder } from './useBuilder';

/** The sheet that is open, which acts on the cursor's day or week. */
export function BuilderSheets({ builder }: { builder: Builder }): ReactElement | null {
  const { t } = useTranslation();
  const keepCopy = useKeepCopy();
  const { outline, cursor, sheet, show } = builder;
  const routine = workoutAt(outline, cursor)?.routine;
  const close = (): void => show(null);

  if (sheet === 'rename')
    return <RenameSheet name={outline.name} onRename={builder.rename} onClose={close} />;
  if (sheet === 'copyWeek')
    return (
      <CopyWeekSheet
        outline={outline}
        week={cursor.week}
        onCopy={builder.copyWeek}
        onClose={close}
      />
    );
  if (sheet === 'pickRoutine') {
    return (
      <RoutinePickerSheet
        title={t('programs.builder.addRoutine')}
        subtitle={describeSlot(cursor)}
        onPick={(picked) => builder.place(picked, cursor)}
        onCreate={() =>
          router.push({ pathname: '/routine/new', params: { programId: outline.id, ...cursor } })
        }
        onClose={close}
      />
    );
  }
  if (!sheet || !routine) return null;
  if (sheet === 'dayMenu') {
    return (
      <MenuSheet
        title={routine.name}
        subtitle={describeSlot(cursor)}
        items={[
          { label: t('common.edit'), icon: 'create-outline', onPress: () => builder.open(cursor) },
          {
            label: t('programs.builder.moveTo'),
            icon: 'move-outline',
            onPress: () => show('moveTo'),
          },
          {
            label: t('programs.builder.copyTo'),
            icon: 'copy-outline',
            onPress: () => show('copyTo'),
          },
          {
            label: t('routines.copyToMine'),
            icon: 'clipboard-outline',
            onPress: () => keepCopy(routine),
          },
          {
            label: t('programs.builder.clear'),
            icon: 'trash-outline',
            destructive: true,
            onPress: () => builder.clear(cursor),
          },
        ]}
        onClose={close}
      />
    );
  }
  return (
    <SlotPickerSheet
      title={t(`programs.builder.${sheet}`)}
      subtitle={t(`programs.builder.${sheet}Hint`)}
      outline={outline}
      from={cursor}
      onPick={(to) => (sheet === 'moveTo' ? builder.move(cursor, to) : builder.place(routine, to))}
      onClose={close}
    />
  );
}
