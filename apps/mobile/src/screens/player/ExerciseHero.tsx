import { needsTrainingMax, type Gym, type Step } from '@rackside/domain/player';
import type { PlannedExercise } from '@rackside/domain/session';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describeMuscles, FormCarousel, FormPicture } from '@/components/exercise';
import { Column, Hero, Icon, Text, Touchable } from '@/components/ui';
import { spacing } from '@/theme';

import type { Player } from './usePlayer';
import { describeTurn, nameOf } from './wording';

/** What the header, the barest set card and the dock take. The pictures get what is left. */
const REST_OF_PLAYER_PX = 464;
const EXTRA_LINE_PX = 54;
const HEIGHT = { min: 200, max: 332 };
const LONGEST_HEADLINE = 10;

/** How many of the set card's optional lines this exercise has. */
function extraLinesOf(item: PlannedExercise, gym: Gym): number {
  const { equipment, tracking } = gym.movementOf(item.exerciseId);
  const lines = [
    equipment === 'barbell',
    tracking === 'timed',
    needsTrainingMax(item),
    item.notes,
    item.reason,
  ];
  return lines.filter(Boolean).length;
}

type Props = { player: Player; step: Step; isUnderBanner: boolean };

/** The exercise with its form pictures. A short phone folds them, to keep the set in reach. */
export function ExerciseHero({ player, step, isUnderBanner }: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom - REST_OF_PLAYER_PX;
  const [isAskedFor, setAskedFor] = useState(false);
  const isUnfolded = isAskedFor || room - EXTRA_LINE_PX >= HEIGHT.min;
  // The carousel is the dearest thing to mount, so the set is drawn a frame ahead of it.
  const isCarouselDue = useDeferredValue(true, false);

  const { item } = step;
  const exercise = player.exerciseOf(item.exerciseId);
  const name = nameOf(exercise, t);
  const place = { number: player.items.indexOf(item) + 1, of: player.items.length };
  const fullSize = name.length <= LONGEST_HEADLINE ? 'headline' : 'title';
  const title = (
    <>
      <Text variant="overline" tone="accent">
        {describeTurn(step, t) ?? t('player.exerciseOf', place)}
      </Text>
      <Text
        role="heading"
        aria-level={2}
        variant={isUnfolded ? fullSize : 'heading'}
        numberOfLines={4}
      >
        {name}
      </Text>
    </>
  );

  if (!isUnfolded) {
    return (
      <Touchable accessibilityHint={t('player.showForm')} onPress={() => setAskedFor(true)}>
        <Hero gap="sm" style={styles.folded}>
          <Column grow gap="none">
            {title}
          </Column>
          <FormPicture exercise={exercise} size={44} />
          <Icon name="chevron-down" tone="muted" />
        </Hero>
      </Touchable>
    );
  }

  const lines = extraLinesOf(item, player.gym) + Number(isUnderBanner);
  const height = Math.min(HEIGHT.max, Math.max(HEIGHT.min, room - lines * EXTRA_LINE_PX));
  if (!isCarouselDue) return <Hero style={{ height }} />;
  return (
    <FormCarousel key={item.exerciseId} exercise={exercise} height={height}>
      {title}
      {exercise && (
        <Text variant="caption" tone="muted">
          {describeMuscles(exercise, t)}
        </Text>
      )}
    </FormCarousel>
  );
}

const styles = StyleSheet.create({
  folded: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
});
