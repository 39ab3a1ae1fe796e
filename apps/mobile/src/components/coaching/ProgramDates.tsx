import type { Day } from '@rackside/domain/calendar';
import { dateOfSlot, type Slot } from '@rackside/domain/program';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Tag, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

/** The real dates that a program's workouts get from a start date, week by week. */
export function ProgramDates({
  slots,
  startDate,
}: {
  slots: readonly Slot[];
  startDate: Day;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const weeks = [...new Set(slots.map(({ week }) => week))].sort((a, b) => a - b);
  const datesIn = (week: number): Day[] =>
    slots
      .filter((slot) => slot.week === week)
      .map((slot) => dateOfSlot(startDate, slot))
      .sort();

  return (
    <Column role="group" aria-label={t('coach.assign.dates')}>
      {weeks.map((week) => (
        <Row key={week} align="flex-start">
          <Text variant="captionStrong" tone="muted" style={styles.week}>
            {t('coach.assign.week', { week })}
          </Text>
          <Row grow wrap gap="xs">
            {datesIn(week).map((date) => (
              <Tag key={date} label={format.day(date, 'medium')} />
            ))}
          </Row>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  week: { minWidth: 58, paddingTop: spacing.xs },
});
