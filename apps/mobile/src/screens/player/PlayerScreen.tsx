import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ErrorState, LoadingState, Screen } from '@/components/ui';
import { useExercises } from '@/hooks/useExercises';
import { useActiveSession } from '@/hooks/useSessionLogs';
import { useStartWorkout } from '@/hooks/useStartWorkout';
import { useUser } from '@/hooks/useUser';

import { Workout } from './Workout';

export function PlayerScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: log, error, refetch } = useActiveSession(useUser().id);
  const exercises = useExercises();

  if (log && !exercises.isLoading) {
    return <Workout key={log.session.id} log={log} exerciseOf={exercises.byId} />;
  }
  return (
    <Screen back title={t('common.workout')}>
      {error && <ErrorState message={error.message} onRetry={refetch} />}
      {!error && (log === null ? <NothingToPlay /> : <LoadingState />)}
    </Screen>
  );
}

function NothingToPlay(): ReactElement {
  const { t } = useTranslation();
  const startWorkout = useStartWorkout();
  return (
    <EmptyState
      icon="barbell-outline"
      title={t('player.idle.title')}
      message={t('player.idle.message')}
    >
      <Button label={t('player.idle.home')} onPress={() => router.dismissTo('/')} />
      <Button
        variant="secondary"
        label={t('player.idle.startEmpty')}
        onPress={() => startWorkout()}
      />
    </EmptyState>
  );
}
