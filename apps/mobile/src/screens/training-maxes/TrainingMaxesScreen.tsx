import type { User } from '@rackside/domain/account';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientGate } from '@/components/coaching';
import { ExercisePicker } from '@/components/exercise';
import { TrainingMaxSheet } from '@/components/loading';
import { Button, Screen } from '@/components/ui';
import { useExercises } from '@/hooks/useExercises';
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
  const { data: athlete } = useAthlete(athleteId);

  return (
    <Screen
      back
      title={t('player.maxes.title')}
      subtitle={athleteId === user.id ? undefined : athlete?.displayName}
    >
      <ClientGate athleteId={athleteId}>
        {athlete && <TrainingMaxes athlete={athlete} exerciseId={props.exerciseId} />}
      </ClientGate>
    </Screen>
  );
}

function TrainingMaxes({ athlete, exerciseId }: { athlete: User; exerciseId?: string }) {
  const { t } = useTranslation();
  const { byId } = useExercises(athlete.id);
  const [isPicking, setPicking] = useState(false);
  const [editingId, setEditingId] = useState(exerciseId);
  const editing = editingId ? byId(editingId) : undefined;

  return (
    <>
      <MaxList athlete={athlete} exerciseOf={byId} onEdit={setEditingId} />
      <Button icon="add" label={t('player.maxes.add')} onPress={() => setPicking(true)} />
      <ExercisePicker
        visible={isPicking}
        athleteId={athlete.id}
        onPick={([picked]) => setEditingId(picked?.id)}
        onClose={() => setPicking(false)}
      />
      {editing && (
        <TrainingMaxSheet
          athleteId={athlete.id}
          exercise={editing}
          onClose={() => setEditingId(undefined)}
        />
      )}
    </>
  );
}
