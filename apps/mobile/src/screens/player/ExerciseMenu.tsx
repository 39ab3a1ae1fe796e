import { isToDo } from '@rackside/domain/player';
import type { PlannedExercise, PlannedSet } from '@rackside/domain/session';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExercisePicker } from '@/components/exercise';
import { MenuButton, type MenuItem } from '@/components/ui';

import { RestLengthSheet } from './RestLengthSheet';
import type { Player } from './usePlayer';
import { nameOf } from './wording';

type Props = {
  player: Player;
  item: PlannedExercise;
  /** The set on show, when the menu is on its card. */
  set?: PlannedSet;
};

/** The ways to bend one exercise of the session. */
export function ExerciseMenu({
  player: { steps, edit, exerciseOf },
  item,
  set,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'swap' | 'rest' | null>(null);
  const close = (): void => setSheet(null);

  const itemId = item.id;
  const exercise = exerciseOf(item.exerciseId);
  const original = item.swappedFrom ? exerciseOf(item.swappedFrom) : undefined;
  const toDo = steps.filter((step) => step.item === item && isToDo(step));
  const [next] = toDo;

  const items: (MenuItem | false)[] = [
    {
      icon: 'add',
      label: t('player.menu.addSet'),
      onPress: () => edit({ type: 'addSet', itemId }),
    },
    set !== undefined && {
      icon: 'play-skip-forward-outline',
      label: t('player.menu.skipSet'),
      onPress: () => edit({ type: 'skipSets', setIds: [set.id] }),
    },
    toDo.length > 0 && {
      icon: 'play-forward-outline',
      label: t('player.menu.skipExercise'),
      onPress: () => edit({ type: 'skipSets', setIds: toDo.map((step) => step.set.id) }),
    },
    item.sets.some(({ skipped }) => skipped) && {
      icon: 'refresh',
      label: t('player.menu.restore'),
      onPress: () => edit({ type: 'restoreSets', itemId }),
    },
    toDo.length > 0 && {
      icon: 'swap-horizontal',
      label: t('player.menu.swap'),
      onPress: () => setSheet('swap'),
    },
    original !== undefined &&
      toDo.length > 0 && {
        icon: 'arrow-undo-outline',
        label: t('player.menu.swapBack', { name: original.name }),
        onPress: () => edit({ type: 'swapExercise', itemId, exerciseId: original.id }),
      },
    toDo.length > 0 && {
      icon: 'timer-outline',
      label: t('player.menu.rest'),
      onPress: () => setSheet('rest'),
    },
    set !== undefined && {
      icon: 'information-circle-outline',
      label: t('player.menu.about'),
      onPress: () => router.push(`/exercise/${item.exerciseId}`),
    },
  ];

  return (
    <>
      <MenuButton title={nameOf(exercise, t)} items={items} />
      <ExercisePicker
        visible={sheet === 'swap'}
        title={t('player.menu.swap')}
        replacing={exercise}
        onPick={([picked]) =>
          picked && edit({ type: 'swapExercise', itemId, exerciseId: picked.id })
        }
        onClose={close}
      />
      {sheet === 'rest' && next && (
        <RestLengthSheet
          restSec={next.restSec}
          onSave={(restSec) =>
            edit({ type: 'setRest', itemIds: next.group.map(({ id }) => id), restSec })
          }
          onClose={close}
        />
      )}
    </>
  );
}
