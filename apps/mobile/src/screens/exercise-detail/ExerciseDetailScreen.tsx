import type { Exercise } from '@rackside/domain/exercise';
import { alternativesTo } from '@rackside/domain/library';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  describeMuscles,
  ExerciseLine,
  ExerciseNotFound,
  FormCarousel,
} from '@/components/exercise';
import { ExerciseRecords } from '@/components/progress';
import { ListCard, LoadingState, Screen, Section, Text } from '@/components/ui';
import { useExercises } from '@/hooks/useExercises';
import { useUser } from '@/hooks/useUser';

import { DuplicateButton } from './DuplicateButton';
import { MusclesWorked } from './MusclesWorked';
import { OwnerActions } from './OwnerActions';
import { Steps } from './Steps';

const ALTERNATIVES_SHOWN = 4;

type Props = {
  id: string;
  /** The client whose exercise and records to show, when they are not the user's own. */
  athleteId?: string;
};

export function ExerciseDetailScreen({ id, athleteId }: Props): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { exercises, byId, isLoading } = useExercises(athleteId);
  const exercise = byId(id);

  if (!exercise) {
    return (
      <Screen back title={t('library.detail.title')}>
        {isLoading ? <LoadingState /> : <ExerciseNotFound />}
      </Screen>
    );
  }

  const alternatives = alternativesTo(exercise, exercises).slice(0, ALTERNATIVES_SHOWN);
  const open = (other: Exercise): void =>
    router.push({ pathname: '/exercise/[id]', params: { id: other.id, athleteId } });

  return (
    <Screen
      back
      header={
        <Text role="heading" variant="title">
          {exercise.name}
        </Text>
      }
      subtitle={exercise.ownerId ? t('library.detail.custom') : undefined}
    >
      <FormCarousel key={exercise.id} exercise={exercise}>
        <Text variant="overline" tone="accent">
          {t(`common.equipment.${exercise.equipment}`)}
        </Text>
        <Text variant="heading">{describeMuscles(exercise, t)}</Text>
        <Text variant="caption" tone="muted">
          {t(`library.detail.logs.${exercise.tracking}`)}
        </Text>
      </FormCarousel>
      {exercise.ownerId === null && <DuplicateButton template={exercise} />}
      {exercise.ownerId === user.id && <OwnerActions exercise={exercise} />}
      <Steps instructions={exercise.instructions} />
      <MusclesWorked exercise={exercise} />
      <ExerciseRecords athleteId={athleteId ?? user.id} exercise={exercise} />
      {alternatives.length > 0 && (
        <Section title={t('library.detail.alternatives')}>
          <ListCard>
            {alternatives.map((other) => (
              <ExerciseLine key={other.id} exercise={other} onPress={open} />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
