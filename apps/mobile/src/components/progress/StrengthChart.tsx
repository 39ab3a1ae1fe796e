import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExerciseThumb } from '@/components/exercise';
import {
  Card,
  Icon,
  Loaded,
  SectionHeading,
  Text,
  Touchable,
  useFieldStyles,
} from '@/components/ui';
import { useExercises } from '@/hooks/useExercises';
import { useTrainedExercises } from '@/hooks/usePerformances';
import { spacing } from '@/theme';

import { ExerciseChart } from './ExerciseChart';
import { Hint } from './Hint';
import { TrainedExerciseSheet } from './TrainedExerciseSheet';

/** The chart of any exercise that the athlete has done. It opens on a main lift of their last day. */
export function StrengthChart({ athleteId }: { athleteId: string }): ReactElement {
  const { t } = useTranslation();
  const outline = useFieldStyles();
  const { byId } = useExercises(athleteId);
  const query = useTrainedExercises(athleteId);
  const [pickedId, setPickedId] = useState<string>();
  const [isChoosing, setChoosing] = useState(false);

  const trained = (query.data ?? []).flatMap(({ exerciseId, lastDate }) => {
    const exercise = byId(exerciseId);
    return exercise ? { exercise, lastDate } : [];
  });
  const ofLastDay = trained.filter(({ lastDate }) => lastDate === trained[0]?.lastDate);
  const shown =
    trained.find(({ exercise }) => exercise.id === pickedId) ??
    ofLastDay.find(({ exercise }) => exercise.equipment === 'barbell') ??
    ofLastDay[0];

  if (!shown) {
    const title = t('progress.strength.measures.oneRepMax');
    return (
      <Card role="group" aria-label={title}>
        <SectionHeading title={title} />
        <Loaded query={query}>{() => <Hint message={t('progress.strength.empty')} />}</Loaded>
      </Card>
    );
  }

  return (
    <ExerciseChart athleteId={athleteId} {...shown}>
      <Touchable
        aria-label={t('progress.strength.exercise', { name: shown.exercise.name })}
        style={[outline.box, styles.choice]}
        onPress={() => setChoosing(true)}
      >
        <ExerciseThumb exercise={shown.exercise} size={40} />
        <Text grow variant="bodyStrong" numberOfLines={2}>
          {shown.exercise.name}
        </Text>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Touchable>
      {isChoosing && (
        <TrainedExerciseSheet
          exercises={trained.map(({ exercise }) => exercise)}
          onPick={({ id }) => setPickedId(id)}
          onClose={() => setChoosing(false)}
        />
      )}
    </ExerciseChart>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    paddingRight: spacing.md,
  },
});
