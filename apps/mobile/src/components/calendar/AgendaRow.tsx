import { shownStatus } from '@rackside/domain/schedule';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm, IconButton, ListRow, MenuSheet, Row, Text, toast } from '@/components/ui';
import type { Entry } from '@/hooks/useCalendar';
import { useCoachLinks } from '@/hooks/useCoachLinks';
import { useFormat } from '@/hooks/useFormat';
import { useRepositories } from '@/hooks/useRepositories';
import { useStartWorkout } from '@/hooks/useStartWorkout';
import { useToday } from '@/hooks/useToday';
import { useUser } from '@/hooks/useUser';

import { DayPickerSheet } from './DayPicker';
import { nameOfEntry, slotOfEntry } from './entryText';
import { StatusTag } from './WorkoutStatus';

export function AgendaRow({ athleteId, entry }: { athleteId: string; entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const userId = useUser().id;
  const { coachNameOf } = useCoachLinks();
  const { scheduledWorkouts } = useRepositories();
  const startWorkout = useStartWorkout();
  const [sheet, setSheet] = useState<'menu' | 'move' | null>(null);

  const { workout, session, status } = entry;
  const isOwn = athleteId === userId;
  const name = nameOfEntry(entry, t);
  const coachName = isOwn && workout && coachNameOf(workout.assignedBy);
  const origin = coachName ? t('calendar.from', { name: coachName }) : slotOfEntry(entry);
  const editable = workout && !session && status !== 'done' ? workout : null;

  const open = (): void => {
    if (isOwn && session && !session.endedAt) router.push('/player');
    else if (session)
      router.push({ pathname: '/session/[id]', params: { id: session.id, athleteId } });
    else if (isOwn && editable) void startWorkout({ workout: editable });
    else setSheet('menu');
  };

  const row = (
    <ListRow
      icon="barbell"
      title={name}
      subtitle={
        <Row wrap>
          <StatusTag status={shownStatus(entry, today)} />
          {origin && (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {origin}
            </Text>
          )}
        </Row>
      }
      action={
        editable && (
          <IconButton
            icon="ellipsis-horizontal"
            tone="muted"
            label={t('common.optionsFor', { name })}
            onPress={() => setSheet('menu')}
          />
        )
      }
      onPress={session || editable ? open : undefined}
    />
  );
  if (!editable) return row;

  const move = async (date: string): Promise<void> => {
    await scheduledWorkouts.update(editable, { date, status: 'planned' });
    toast.success(t('calendar.added', { name, day: format.day(date, 'full') }));
  };

  const remove = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('calendar.removeTitle', { name }),
      message: t('calendar.removeMessage', { day: format.day(editable.date, 'full') }),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isSure) await scheduledWorkouts.remove(editable);
  };

  const isSkipped = status === 'skipped';
  return (
    <>
      {row}
      <MenuSheet
        visible={sheet === 'menu'}
        title={name}
        subtitle={format.day(editable.date, 'full')}
        onClose={() => setSheet(null)}
        items={[
          { icon: 'calendar-outline', label: t('calendar.move'), onPress: () => setSheet('move') },
          {
            icon: isSkipped ? 'refresh' : 'play-skip-forward-outline',
            label: t(isSkipped ? 'calendar.unskip' : 'calendar.skip'),
            onPress: () =>
              scheduledWorkouts.update(editable, { status: isSkipped ? 'planned' : 'skipped' }),
          },
          (isOwn || editable.routine?.assignedBy === userId) && {
            icon: 'create-outline',
            label: t('calendar.editRoutine'),
            hint: isOwn ? undefined : t('calendar.editCopyHint'),
            onPress: () =>
              router.push({
                pathname: '/routine/[id]',
                params: { id: editable.routineId, ...(!isOwn && { athleteId }) },
              }),
          },
          {
            icon: 'trash-outline',
            label: t('calendar.remove'),
            destructive: true,
            onPress: remove,
          },
        ]}
      />
      <DayPickerSheet
        visible={sheet === 'move'}
        title={t('calendar.moveTitle', { name })}
        value={editable.date}
        onPick={move}
        onClose={() => setSheet(null)}
      />
    </>
  );
}
