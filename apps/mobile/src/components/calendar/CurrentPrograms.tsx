import { daysBetween, type Day } from '@rackside/domain/calendar';
import { runningPrograms, type RunningProgram } from '@rackside/domain/schedule';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm, ListCard, ListRow, MenuButton, Section, toast } from '@/components/ui';
import { useCalendarEdits, useUpcomingWorkouts } from '@/hooks/useCalendar';
import { useFormat } from '@/hooks/useFormat';
import type { CalendarWorkout } from '@/hooks/useScheduledWorkouts';
import { useToday } from '@/hooks/useToday';

import { DayPickerSheet } from './DayPicker';

export function CurrentPrograms({ athleteId }: { athleteId: string }): ReactElement | null {
  const { t } = useTranslation();
  const programs = runningPrograms(useUpcomingWorkouts(athleteId).data ?? [], useToday());
  if (programs.length === 0) return null;
  return (
    <Section title={t('calendar.program.title', { count: programs.length })}>
      <ListCard>
        {programs.map((program) => (
          <ProgramRow key={program.assignmentId} program={program} />
        ))}
      </ListCard>
    </Section>
  );
}

function ProgramRow({ program }: { program: RunningProgram<CalendarWorkout> }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [next] = program.remaining;
  const edits = useCalendarEdits(next.athleteId);
  const [isShifting, setShifting] = useState(false);
  const name = next.routine?.programName ?? t('calendar.program.unnamed');
  const count = program.remaining.length;

  const shiftTo = async (day: Day): Promise<void> => {
    const days = daysBetween(next.date, day);
    if (days === 0) return;
    await edits.shift(program, days);
    toast.success(
      t(days > 0 ? 'calendar.program.later' : 'calendar.program.earlier', {
        count: Math.abs(days),
      }),
    );
  };

  const withdraw = async (): Promise<void> => {
    const isSure = await confirm({
      title: t('calendar.program.withdrawTitle', { name }),
      message: t('calendar.program.withdrawMessage', { count }),
      confirmLabel: t('calendar.program.withdrawConfirm'),
      destructive: true,
    });
    if (isSure) await edits.withdraw(program);
  };

  return (
    <>
      <ListRow
        icon="calendar"
        title={name}
        subtitle={t('calendar.program.left', { count, day: format.day(program.endsOn) })}
        action={
          <MenuButton
            title={name}
            items={[
              {
                icon: 'swap-horizontal',
                label: t('calendar.program.shift'),
                hint: t('calendar.program.shiftHint'),
                onPress: () => setShifting(true),
              },
              {
                icon: 'trash-outline',
                label: t('calendar.program.withdraw'),
                destructive: true,
                onPress: withdraw,
              },
            ]}
          />
        }
      />
      <DayPickerSheet
        visible={isShifting}
        title={t('calendar.program.shift')}
        subtitle={t('calendar.program.shiftPrompt', {
          name: next.routine?.name ?? t('common.workout'),
        })}
        value={next.date}
        min={today}
        onPick={shiftTo}
        onClose={() => setShifting(false)}
      />
    </>
  );
}
