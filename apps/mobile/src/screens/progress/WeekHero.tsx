import { recentDays, weekOfTraining, type TrainingWeek } from '@rackside/domain/analytics';
import { addDays, mondayOf } from '@rackside/domain/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Hero, Loaded, Row, Stat, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useLoadContext } from '@/hooks/useLoadContext';
import { useSessionLogs } from '@/hooks/useSessionLogs';
import { useToday } from '@/hooks/useToday';
import { themedStyles } from '@/theme';

const BAR_HEIGHT = 36;

export function WeekHero({ athleteId }: { athleteId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const fortnight = recentDays(14, today);
  const { data: logs, error, refetch } = useSessionLogs(athleteId, fortnight);
  const context = useLoadContext(athleteId, fortnight.from);

  const monday = mondayOf(today);
  const weeks = logs &&
    context && {
      current: weekOfTraining(logs, monday, context),
      last: weekOfTraining(logs, addDays(monday, -7), context),
    };

  return (
    <Loaded query={{ data: weeks, error, refetch }}>
      {({ current, last }) => (
        <Hero role="group" aria-label={t('progress.week.title')}>
          <Row wrap justify="space-between">
            <Text variant="overline" tone="accent">
              {t('progress.week.title')}
            </Text>
            {last.sessions > 0 && (
              <Text variant="caption" tone="muted">
                {t('progress.week.lastWeek', { volume: format.weight(last.volume, 0) })}
              </Text>
            )}
          </Row>
          <Row>
            <Stat label={t('progress.figures.sessions')} value={format.number(current.sessions)} />
            <Stat label={t('progress.figures.sets')} value={format.number(current.sets)} />
            <Stat label={t('progress.figures.volume')} value={format.weight(current.volume, 0)} />
          </Row>
          <DayBars days={current.days} />
        </Hero>
      )}
    </Loaded>
  );
}

function DayBars({ days }: Pick<TrainingWeek, 'days'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const today = useToday();
  const maximum = Math.max(1, ...days.map(({ volume }) => volume));

  return (
    <Row>
      {days.map(({ date, sessions, volume }) => (
        <Column
          key={date}
          grow
          gap="xs"
          accessible
          role="img"
          aria-label={t(sessions > 0 ? 'progress.week.day' : 'progress.week.restDay', {
            day: format.day(date, 'weekday'),
            volume: format.weight(volume, 0),
          })}
        >
          <View style={styles.slot}>
            <View
              style={[
                styles.bar,
                sessions > 0 && styles.trained,
                { height: (volume / maximum) * BAR_HEIGHT },
              ]}
            />
          </View>
          <Text
            variant={date === today ? 'captionStrong' : 'caption'}
            tone={date === today ? 'neutral' : 'muted'}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
          >
            {format.day(date, 'weekdayShort')}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  slot: { height: BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { minHeight: 4, borderRadius: 4, backgroundColor: colors.fill },
  trained: { minHeight: 8, backgroundColor: colors.accentText },
}));
