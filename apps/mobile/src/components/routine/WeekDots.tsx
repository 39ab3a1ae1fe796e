import { slotsOfWeek } from '@rackside/domain/program';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { themedStyles } from '@/theme';

/** A week's seven days, with the training days filled in and counted. */
export function WeekDots({ dayIndexes }: { dayIndexes: readonly number[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap>
      <Row aria-hidden gap="xs">
        {slotsOfWeek(1).map(({ dayIndex }) => (
          <View
            key={dayIndex}
            style={[styles.day, dayIndexes.includes(dayIndex) && styles.training]}
          />
        ))}
      </Row>
      <Text variant="captionStrong">{t('programs.daysAWeek', { count: dayIndexes.length })}</Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  day: { width: 10, height: 16, borderRadius: 3, backgroundColor: colors.border },
  training: { backgroundColor: colors.accentText },
}));
