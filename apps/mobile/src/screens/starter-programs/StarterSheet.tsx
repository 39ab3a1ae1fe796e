import { nextMonday, weekdayOf } from '@rackside/domain/calendar';
import { templateById } from '@rackside/domain/library';
import { dateOfSlot, workoutsOfWeek } from '@rackside/domain/program';
import { starterProgram, type Starter } from '@rackside/domain/starters';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayField } from '@/components/calendar';
import { describeProgram, RoutineLines, WeekTabs } from '@/components/routine';
import { Button, Card, SectionHeading, Sheet, toast } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useProgramWrites } from '@/hooks/usePrograms';
import { useToday } from '@/hooks/useToday';
import { useUser } from '@/hooks/useUser';

type Props = { starter: Starter; onClose: () => void };

export function StarterSheet({ starter, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const programs = useProgramWrites();
  const isCoach = useUser().role === 'coach';
  const program = useMemo(() => starterProgram(starter, format.unit), [starter, format.unit]);
  const [week, setWeek] = useState(1);
  const [startDate, setStartDate] = useState(weekdayOf(today) === 0 ? today : nextMonday(today));

  const schedule = useMutation({
    mutationFn: () => programs.follow(program, startDate),
    onSuccess() {
      onClose();
      router.dismissTo('/');
      toast.success(
        t('programs.starters.scheduled', {
          count: program.workouts.length,
          day: format.day(startDate, 'medium'),
        }),
      );
    },
  });
  const copy = useMutation({
    mutationFn: () => programs.create(program),
    onSuccess(id) {
      onClose();
      router.replace(`/program/${id}`);
    },
  });

  return (
    <Sheet
      title={program.name}
      subtitle={describeProgram(program.weeks, program.workouts.length)}
      onClose={onClose}
      footer={
        <>
          {isCoach && (
            <Button
              label={t('programs.starters.copy')}
              busy={copy.isPending}
              onPress={() => copy.mutate()}
            />
          )}
          <Button
            variant={isCoach ? 'quiet' : 'primary'}
            label={t('programs.starters.schedule')}
            busy={schedule.isPending}
            onPress={() => schedule.mutate()}
          />
        </>
      }
    >
      <DayField
        label={t('programs.starters.startDate')}
        value={startDate}
        min={today}
        onChange={setStartDate}
      />
      <WeekTabs weeks={program.weeks} value={week} onChange={setWeek} />
      {workoutsOfWeek(program, week).map(({ routine, ...slot }) => (
        <Card key={slot.dayIndex} gap="sm">
          <SectionHeading
            title={routine.name}
            aside={format.day(dateOfSlot(startDate, slot), 'medium')}
          />
          <RoutineLines items={routine.items} exerciseOf={templateById} />
        </Card>
      ))}
    </Sheet>
  );
}
