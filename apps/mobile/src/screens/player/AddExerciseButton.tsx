import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExercisePicker } from '@/components/exercise';
import { Button } from '@/components/ui';
import { useUser } from '@/hooks/useUser';

import type { Player } from './usePlayer';

type Props = { player: Player; variant: 'primary' | 'secondary' | 'quiet' };

export function AddExerciseButton({ player, variant }: Props): ReactElement {
  const { t } = useTranslation();
  const { defaultRestSec: restSec } = useUser();
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        icon="add"
        label={t('player.addExercise')}
        onPress={() => setPicking(true)}
      />
      <ExercisePicker
        multiple
        visible={isPicking}
        onPick={(picked) =>
          player.edit({ type: 'addExercises', exerciseIds: picked.map(({ id }) => id), restSec })
        }
        onClose={() => setPicking(false)}
      />
    </>
  );
}
