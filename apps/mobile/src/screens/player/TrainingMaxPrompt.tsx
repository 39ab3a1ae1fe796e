import type { Exercise } from '@rackside/domain/exercise';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TrainingMaxForm } from '@/components/loading';
import { Banner, Button } from '@/components/ui';
import { useTrainingMax } from '@/hooks/useTrainingMax';
import { useUser } from '@/hooks/useUser';

type Props = { exercise: Exercise; onGiven: (loadKg: number) => void; onDeclined: () => void };

/** Asks for a training max that was missing at the start. One set since then is filled in. */
export function TrainingMaxPrompt({ exercise, onGiven, onDeclined }: Props): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const currentKg = useTrainingMax(user.id, exercise.id)?.loadKg;
  return (
    <>
      <Banner tone="accent" message={t('player.maxes.needed')} />
      <TrainingMaxForm
        key={currentKg}
        athlete={user}
        exercise={exercise}
        currentKg={currentKg}
        onSaved={onGiven}
      />
      <Button variant="ghost" size="sm" label={t('player.maxes.decline')} onPress={onDeclined} />
    </>
  );
}
