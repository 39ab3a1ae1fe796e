import { setsPerMuscle, workoutsOfWeek } from '@rackside/domain/program';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Meter, Row, Text } from '@/components/ui';
import { useExercises } from '@/hooks/useExercises';
import { useFormat } from '@/hooks/useFormat';
import { spacing, useIsDesk } from '@/theme';

import type { Builder } from './useBuilder';

/** The chosen week's sets per muscle. */
export function MuscleSpread({ builder: { outline, cursor } }: { builder: Builder }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isDesk = useIsDesk();
  const totals = setsPerMuscle(workoutsOfWeek(outline, cursor.week), useExercises().byId);
  const most = totals[0]?.sets;
  if (!most)
    return (
      <Text variant="caption" tone="muted">
        {t('programs.builder.noMuscles')}
      </Text>
    );
  return (
    <View role="list" aria-label={t('programs.builder.musclesOfWeek', cursor)} style={styles.list}>
      {totals.map(({ muscle, sets }) => (
        <Column key={muscle} role="listitem" gap="xs" style={isDesk ? styles.inStrip : styles.half}>
          <Row justify="space-between">
            <Text variant="caption" tone="muted">
              {t(`common.muscle.${muscle}`)}
            </Text>
            <Text variant="captionStrong">{format.number(sets)}</Text>
          </Row>
          <Meter fraction={sets / most} tone="neutral" />
        </Column>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  half: { flexGrow: 1, flexBasis: '40%', maxWidth: '48%' },
  inStrip: { width: 112 },
});
