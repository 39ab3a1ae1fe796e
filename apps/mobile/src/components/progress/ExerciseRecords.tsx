import { repMaxes, standingRecords } from '@rackside/domain/analytics';
import type { Exercise, Tracking } from '@rackside/domain/exercise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, ListCard, ListRow, Loaded, Row, Section, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useTrackRecords, type BestLift } from '@/hooks/usePerformances';
import { spacing } from '@/theme';

import { ExerciseChart } from './ExerciseChart';
import { Hint } from './Hint';
import { useRecordText } from './useRecordText';

type Props = { athleteId: string; exercise: Exercise };

/** An athlete's all-time records in one exercise, and its chart. */
export function ExerciseRecords({ athleteId, exercise }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useTrackRecords(athleteId, [exercise.id]);
  const { bests = [], recent = [] } = query.data?.[exercise.id] ?? {};
  const lastDate = recent.at(-1)?.date;

  return (
    <Section title={t('progress.records.title')}>
      <Loaded query={query}>
        {() =>
          lastDate && bests.length > 0 ? (
            <Column>
              <RecordTable bests={bests} tracking={exercise.tracking} />
              <ExerciseChart athleteId={athleteId} exercise={exercise} lastDate={lastDate} />
            </Column>
          ) : (
            <Hint icon="trophy-outline" message={t('progress.records.empty')} />
          )
        }
      </Loaded>
    </Section>
  );
}

function RecordTable({ bests, tracking }: { bests: BestLift[]; tracking: Tracking }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const textOf = useRecordText();

  return (
    <ListCard role="group" aria-label={t('progress.records.title')}>
      {standingRecords(bests, tracking).map((record) => {
        const { title, value } = textOf(record, tracking);
        return (
          <ListRow
            key={record.kind}
            icon="trophy"
            tone="accent"
            title={record.kind === 'repMax' ? t('progress.records.mostReps') : title}
            subtitle={format.day(record.date)}
            trailing={<Text variant="numeral">{value}</Text>}
          />
        );
      })}
      {tracking !== 'timed' && bests.some(({ load }) => load > 0) && (
        <Column gap="sm" style={styles.byReps}>
          <Text variant="overline" tone="muted">
            {t('progress.records.byReps')}
          </Text>
          {repMaxes(bests, tracking).map((lift) => (
            <Row key={lift.reps} accessible>
              <Text grow variant="bodyStrong">
                {format.lift(lift, tracking)}
              </Text>
              <Text variant="caption" tone="muted">
                {format.day(lift.date)}
              </Text>
            </Row>
          ))}
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  byReps: { paddingHorizontal: 14, paddingVertical: spacing.md },
});
