import { groupBy, type SessionRecord } from '@rackside/domain/analytics';
import { trackingOf } from '@rackside/domain/exercise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconTile, ListCard, Row, Text } from '@/components/ui';
import type { Exercises } from '@/hooks/useExercises';
import { spacing } from '@/theme';

import { useRecordText } from './useRecordText';

type Props = { records: readonly SessionRecord[]; exerciseOf: Exercises['byId'] };

/** The records of one session, exercise by exercise. */
export function RecordList({ records, exerciseOf }: Props): ReactElement {
  const { t } = useTranslation();
  const textOf = useRecordText();

  return (
    <ListCard role="group" aria-label={t('progress.records.title')}>
      {[...groupBy(records, (record) => record.exerciseId)].map(([exerciseId, ofExercise]) => {
        const exercise = exerciseOf(exerciseId);
        return (
          <Row key={exerciseId} gap="md" align="flex-start" style={styles.exercise}>
            <IconTile name="trophy" tone="accent" />
            <Column grow gap="xxs">
              <Text variant="bodyStrong">{exercise?.name ?? t('progress.unknownExercise')}</Text>
              {ofExercise.map((record) => {
                const { title, value } = textOf(record, trackingOf(exercise));
                return (
                  <Row key={title} align="flex-start">
                    <Text grow variant="caption" tone="muted">
                      {title}
                    </Text>
                    <Text variant="captionStrong">{value}</Text>
                  </Row>
                );
              })}
            </Column>
          </Row>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  exercise: { paddingHorizontal: 14, paddingVertical: spacing.md },
});
