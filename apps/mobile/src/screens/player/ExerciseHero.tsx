import type { Step } from '@rackside/domain/player';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describeMuscles, FormCarousel } from '@/components/exercise';
import { Text } from '@/components/ui';

import type { Player } from './usePlayer';
import { describeTurn, nameOf } from './wording';

/** The header, the set card and the dock. The picture takes what is left, within limits. */
const REST_OF_PLAYER_PX = 530;
const REMARK_PX = 44;
const HEIGHT = { min: 180, max: 320 };
const LONGEST_HEADLINE_WORD = 9;

export function ExerciseHero({ player, step }: { player: Player; step: Step }): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { item } = step;
  const remarks = [item.notes, item.reason].filter(Boolean).length;
  const room =
    useWindowDimensions().height - top - bottom - REST_OF_PLAYER_PX - remarks * REMARK_PX;

  const exercise = player.exerciseOf(item.exerciseId);
  const name = nameOf(exercise, t);
  const words = name.split(' ');
  const isShort = words.length <= 2 && words.every(({ length }) => length <= LONGEST_HEADLINE_WORD);
  const place = { number: player.items.indexOf(item) + 1, of: player.items.length };

  return (
    <FormCarousel
      key={item.exerciseId}
      exercise={exercise}
      height={Math.min(HEIGHT.max, Math.max(HEIGHT.min, room))}
    >
      <Text variant="overline" tone="accent">
        {describeTurn(step, t) ?? t('player.exerciseOf', place)}
      </Text>
      <Text
        role="heading"
        aria-level={2}
        variant={isShort ? 'headline' : 'title'}
        numberOfLines={4}
      >
        {name}
      </Text>
      {exercise && (
        <Text variant="caption" tone="muted">
          {describeMuscles(exercise, t)}
        </Text>
      )}
    </FormCarousel>
  );
}
