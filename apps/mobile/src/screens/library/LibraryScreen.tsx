import type { Exercise } from '@rackside/domain/exercise';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseBrowser } from '@/components/exercise';
import { Button, LoadingState, Screen } from '@/components/ui';
import { useExercises } from '@/hooks/useExercises';

const open = ({ id }: Exercise): void => router.push(`/exercise/${id}`);
const create = (name?: string): void =>
  router.push({ pathname: '/exercise-editor', params: { name } });

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const { exercises, isLoading } = useExercises();
  return (
    <Screen
      scroll={false}
      title={t('library.title')}
      subtitle={t('common.exercises', { count: exercises.length })}
      actions={
        <Button
          size="sm"
          variant="secondary"
          icon="add"
          label={t('library.newExercise')}
          onPress={() => create()}
        />
      }
    >
      {isLoading ? (
        <LoadingState rows={6} />
      ) : (
        <ExerciseBrowser exercises={exercises} onPress={open} onCreate={create} />
      )}
    </Screen>
  );
}
