import { addMonths, monthOf, weeksOfMonth, type Day, type Month } from '@rackside/domain/calendar';
import type { ShownStatus } from '@rackside/domain/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, Row, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { layout, radius, spacing, themedStyles } from '@/theme';

import { StatusMark } from './WorkoutStatus';

const MOST_MARKS = 3;

type Props = {
  month: Month;
  selected: Day | null;
  min?: Day;
  max?: Day;
  /** The workouts on a day, drawn as marks under its number. */
  statusesOn?: (day: Day) => ShownStatus[];
  onMonthChange: (month: Month) => void;
  onSelect: (day: Day) => void;
};

export function MonthGrid({
  month,
  selected,
  min,
  max,
  statusesOn,
  onMonthChange,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const weeks = weeksOfMonth(month);

  const renderDay = (day: Day): ReactElement => {
    const statuses = statusesOn?.(day);
    const isSelected = day === selected;
    const quietTone = monthOf(day) === month ? 'neutral' : 'muted';
    const said = [
      format.day(day, 'full'),
      ...(statuses ?? []).map((status) => t(`common.status.${status}`)),
    ];
    return (
      <Touchable
        key={day}
        role="radio"
        aria-label={said.join(', ')}
        aria-checked={isSelected}
        disabled={day < (min ?? day) || day > (max ?? day)}
        style={[styles.day, day === today && styles.today, isSelected && styles.selected]}
        onPress={() => onSelect(day)}
      >
        <Text
          variant={quietTone === 'muted' ? 'body' : 'bodyStrong'}
          tone={isSelected ? 'onSelected' : day === today ? 'accent' : quietTone}
          maxFontSizeMultiplier={1.4}
        >
          {Number(day.slice(-2))}
        </Text>
        {statuses && (
          <Row gap="none" style={styles.marks}>
            {statuses.slice(0, MOST_MARKS).map((status, index) => (
              <StatusMark
                key={index}
                status={status}
                tone={isSelected ? 'onSelected' : undefined}
              />
            ))}
          </Row>
        )}
      </Touchable>
    );
  };

  return (
    <Column gap="none">
      <Row gap="none" style={styles.header}>
        <Text grow aria-live="polite" variant="heading">
          {format.month(month)}
        </Text>
        <IconButton
          icon="chevron-back"
          label={t('calendar.previousMonth')}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label={t('calendar.nextMonth')}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </Row>
      <Row aria-hidden gap="none" style={styles.weekdays}>
        {weeks[0]?.map((day) => (
          <Text
            key={day}
            grow
            variant="caption"
            tone="muted"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {format.day(day, 'weekdayShort')}
          </Text>
        ))}
      </Row>
      <Column role="radiogroup" aria-label={format.month(month)} gap="none">
        {weeks.map((week) => (
          <Row key={week[0]} gap="none">
            {week.map(renderDay)}
          </Row>
        ))}
      </Column>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { paddingLeft: spacing.sm },
  weekdays: { paddingBottom: spacing.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: layout.minTarget,
    borderRadius: radius.button,
  },
  today: { backgroundColor: colors.accentSoft },
  selected: { backgroundColor: colors.selected },
  marks: { height: 13 },
}));
