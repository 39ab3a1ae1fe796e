import type { Exercise } from '@rackside/domain/exercise';
import { printSets, summarizeSets } from '@rackside/domain/notation';
import { setsOf, supersetLabels, type RoutineContent } from '@rackside/domain/routine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';

type Props = {
  items: RoutineContent['items'];
  exerciseOf: (id: string) => Pick<Exercise, 'name' | 'tracking'> | undefined;
  /** Keeps to this many lines, and to the short form of each exercise's sets. */
  maxLines?: number;
};

/** A routine's exercises, each beside its sets. */
export function RoutineLines({ items, exerciseOf, maxLines }: Props): ReactElement {
  const { t } = useTranslation();
  const { unit, number } = useFormat();
  const print = maxLines ? summarizeSets : printSets;
  const shown = maxLines && items.length > maxLines ? items.slice(0, maxLines - 1) : items;
  const labels = supersetLabels(items);
  return (
    <Column gap="xs">
      {shown.map((item, index) => {
        const exercise = exerciseOf(item.exerciseId);
        return (
          <Row key={index} align="flex-start">
            <Text grow variant="caption" numberOfLines={maxLines && 1}>
              {labels[index] && (
                <Text variant="captionStrong" tone="accent">{`${labels[index]} `}</Text>
              )}
              {exercise?.name}
            </Text>
            <Text variant="captionStrong" align="right" style={styles.sets}>
              {print(setsOf(item), { unit, number, tracking: exercise?.tracking })}
            </Text>
          </Row>
        );
      })}
      {shown.length < items.length && (
        <Text variant="caption" tone="muted">
          {t('routines.moreExercises', { count: items.length - shown.length })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  sets: { flexShrink: 0, maxWidth: '68%' },
});
