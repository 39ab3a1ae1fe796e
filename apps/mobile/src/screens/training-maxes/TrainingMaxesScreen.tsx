import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExercisePicker } from '@/components/exercise';
import { TrainingMaxSheet } from '@/components/loading';
import { Button, EmptyState, LoadingState, Screen } from '@/components/ui';
import { useExercises } from '@/hooks/useExercises';
import { useFollowClient } from '@/hooks/useFollowClient';
import { useAthlete } from '@/hooks/useRows';
import { useUser } from '@/hooks/useUser';

import { MaxList } from './MaxList';

type Props = {
  /** A client, when a coach is looking. */
  athleteId?: string;
  /** The exercise whose training max opens at once. */
  exerciseId?: string;
};

export function TrainingMaxesScreen(props: Props): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const athleteId = props.athleteId ?? user.id;
  const access = useFollowClient(athleteId);
  const { data: athlete } = useAthlete(athleteId);
  const { byId } = useExercises(athleteId);
  const [isPicking, setPicking] = useState(false);
  const [editingId, setEditingId] = useState(props.exerciseId);
  const editing = editingId ? byId(editingId) : undefined;
  const title = t('player.maxes.title');

  if (access === 'noAccess' || access === 'unreachable') {
    return (
      <Screen back title={title}>
        <EmptyState
          tone="neutral"
          icon={access === 'noAccess' ? 'lock-closed-outline' : 'cloud-offline-outline'}
          title={t(`player.maxes.${access}.title`)}
          message={t(`player.maxes.${access}.message`)}
        />
      </Screen>
    );
  }

  return (
    <Screen
      back
      title={title}
      subtitle={athleteId === user.id ? undefined : athlete?.displayName}
      footer={
        <Button
          size="lg"
          icon="add"
          label={t('player.maxes.add')}
          onPress={() => setPicking(true)}
        />
      }
    >
      {athlete && access === 'ready' ? (
        <MaxList athlete={athlete} exerciseOf={byId} onEdit={setEditingId} />
      ) : (
        <LoadingState />
      )}
      <ExercisePicker
        visible={isPicking}
        athleteId={athleteId}
        onPick={([picked]) => setEditingId(picked?.id)}
        onClose={() => setPicking(false)}
      />
      {editing && access === 'ready' && (
        <TrainingMaxSheet
          athleteId={athleteId}
          exercise={editing}
          onClose={() => setEditingId(undefined)}
        />
      )}
    </Screen>
  );
}
