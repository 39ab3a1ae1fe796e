import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Hero } from '@/components/ui';

import { AddExerciseButton } from './AddExerciseButton';
import type { Player } from './usePlayer';

type Props = { player: Player; onFinish: () => void };

/** The end of a workout, or the beginning of an empty one. */
export function NoSetsLeft({ player, onFinish }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Hero>
      {player.log.sets.length > 0 ? (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('player.done.title')}
          message={t('player.done.message')}
        >
          <Button size="lg" label={t('player.done.review')} onPress={onFinish} />
          <AddExerciseButton player={player} variant="quiet" />
        </EmptyState>
      ) : (
        <EmptyState
          icon="barbell-outline"
          title={t('player.empty.title')}
          message={t('player.empty.message')}
        >
          <AddExerciseButton player={player} variant="primary" />
        </EmptyState>
      )}
    </Hero>
  );
}
