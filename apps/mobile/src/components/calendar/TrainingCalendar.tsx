import { addDays, daysOfMonth, mondayOf, monthOf } from '@rackside/domain/calendar';
import { shownStatus } from '@rackside/domain/schedule';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider, ErrorState } from '@/components/ui';
import { useCalendarEntries } from '@/hooks/useCalendar';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';

import { CurrentPrograms } from './CurrentPrograms';
import { DayAgenda } from './DayAgenda';
import { MonthGrid } from './MonthGrid';
import { StatusLegend } from './WorkoutStatus';

/** An athlete's month, the selected day's workouts and their programs, for them or their coach. */
export const TrainingCalendar = memo(function TrainingCalendar({
  athleteId,
}: {
  athleteId: string;
}): ReactElement {
  const today = useToday();
  // Until the user picks, both follow today.
  const [pickedDay, setPickedDay] = useState<string>();
  const [pickedMonth, setPickedMonth] = useState<string>();
  const day = pickedDay ?? today;
  const month = pickedMonth ?? monthOf(today);

  const { from, to } = daysOfMonth(month);
  const query = useCalendarEntries(athleteId, {
    from: mondayOf(from),
    to: addDays(mondayOf(to), 6),
  });
  if (query.error) return <ErrorState message={query.error.message} onRetry={query.refetch} />;

  return (
    <>
      <Card gap="sm" style={styles.card}>
        <MonthGrid
          month={month}
          selected={day}
          statusesOn={(shown) =>
            (query.data ?? [])
              .filter(({ date }) => date === shown)
              .map((entry) => shownStatus(entry, today))
          }
          onMonthChange={setPickedMonth}
          onSelect={setPickedDay}
        />
        <Divider />
        <StatusLegend />
      </Card>
      <DayAgenda athleteId={athleteId} day={day} />
      <CurrentPrograms athleteId={athleteId} />
    </>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
