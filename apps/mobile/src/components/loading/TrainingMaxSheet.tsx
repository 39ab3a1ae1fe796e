import type { Exercise } from '@rackside/domain/exercise';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, LoadingState, Sheet } from '@/components/ui';
import { useRepositories } from '@/hooks/useRepositories';
import { useAthlete } from '@/hooks/useRows';
import { useTrainingMax } from '@/hooks/useTrainingMax';

import { TrainingMaxForm } from './TrainingMaxForm';

type Props = { athleteId: string; exercise: Exercise; onClose: () => void };

export function TrainingMaxSheet({ athleteId, exercise, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: athlete } = useAthlete(athleteId);
  const current = useTrainingMax(athleteId, exercise.id);
  const remove = useMutation({
    mutationFn: useRepositories().trainingMaxes.remove,
    onSuccess: onClose,
  });

  return (
    <Sheet title={exercise.name} subtitle={t('player.maxes.appliesNext')} onClose={onClose}>
      {athlete && current !== undefined ? (
        <TrainingMaxForm
          athlete={athlete}
          exercise={exercise}
          currentKg={current?.loadKg}
          onSaved={onClose}
        />
      ) : (
        <LoadingState rows={2} />
      )}
      {current && (
        <Button
          variant="ghost"
          tone="danger"
          label={t('player.maxes.remove')}
          onPress={() => remove.mutate(current)}
        />
      )}
    </Sheet>
  );
}
