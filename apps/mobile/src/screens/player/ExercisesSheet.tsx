import { isToDo } from '@rackside/domain/player';
import type { PlannedExercise } from '@rackside/domain/session';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseThumb } from '@/components/exercise';
import { Button, Icon, ListCard, ListRow, Sheet } from '@/components/ui';

import { AddExerciseButton } from './AddExerciseButton';
import { ExerciseMenu } from './ExerciseMenu';
import type { Player } from './usePlayer';
import { describeTurn, nameOf } from './wording';

type Props = { player: Player; onDiscard: () => void; onClose: () => void };

/** The whole session at a glance. Tapping an exercise that has sets left jumps to it. */
export function ExercisesSheet({ player, onDiscard, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('player.allExercises')}
      subtitle={t('player.jumpHint')}
      footer={
        <>
          <AddExerciseButton player={player} variant="secondary" />
          <Button
            variant="ghost"
            tone="danger"
            label={t('player.discard.action')}
            onPress={onDiscard}
          />
        </>
      }
      onClose={onClose}
    >
      <ListCard>
        {player.items.map((item) => (
          <ItemRow
            key={item.id}
            player={player}
            item={item}
            onJump={() => {
              player.jumpTo(item.id);
              onClose();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

type RowProps = { player: Player; item: PlannedExercise; onJump: () => void };

function ItemRow({ player, item, onJump }: RowProps): ReactElement {
  const { t } = useTranslation();
  const exercise = player.exerciseOf(item.exerciseId);
  const steps = player.steps.filter((step) => step.item === item);
  const done = steps.filter(({ logged }) => logged).length;
  const left = steps.filter(isToDo).length;
  const standing =
    done + left > 0
      ? t('player.setsDone', { done, count: done + left })
      : t('common.status.skipped');

  return (
    <ListRow
      title={nameOf(exercise, t)}
      subtitle={[steps[0] && describeTurn(steps[0], t), standing].filter(Boolean).join(' · ')}
      leading={<ExerciseThumb exercise={exercise} />}
      trailing={done > 0 && left === 0 && <Icon name="checkmark-circle" tone="success" />}
      selected={item === player.current?.item}
      action={<ExerciseMenu player={player} item={item} />}
      onPress={left > 0 ? onJump : undefined}
    />
  );
}
