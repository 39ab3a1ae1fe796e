import type { Day } from '@rackside/domain/calendar';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoutinePickerSheet } from '@/components/routine';
import { Button, ListCard, Section } from '@/components/ui';
import { useCalendarEdits, useCalendarEntries } from '@/hooks/useCalendar';
import { useFormat } from '@/hooks/useFormat';
import { useUser } from '@/hooks/useUser';

import { AgendaRow } from './AgendaRow';

export function DayAgenda({ athleteId, day }: { athleteId: string; day: Day }): ReactElement {
  const { t } = useTranslation();
  const title = useFormat().day(day, 'full');
  const isOwn = useUser().id === athleteId;
  const { data: entries } = useCalendarEntries(athleteId, { from: day, to: day });
  const { schedule } = useCalendarEdits(athleteId);
  const [isAdding, setAdding] = useState(false);

  const createRoutine = (): void =>
    router.push({
      pathname: '/routine/[id]',
      params: { id: 'new', date: day, ...(!isOwn && { athleteId }) },
    });

  return (
    <Section
      title={title}
      aside={
        entries &&
        (entries.length ? t('common.workouts', { count: entries.length }) : t('calendar.restDay'))
      }
    >
      <ListCard role="group" aria-label={title}>
        {entries?.map((entry) => (
          <AgendaRow key={entry.id} athleteId={athleteId} entry={entry} />
        ))}
        <Button
          variant="ghost"
          icon="add"
          label={t('calendar.addWorkout')}
          onPress={() => setAdding(true)}
        />
      </ListCard>
      {isAdding && (
        <RoutinePickerSheet
          title={t('calendar.addWorkout')}
          subtitle={title}
          onPick={(routine) => schedule(routine, day)}
          onCreate={createRoutine}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}
