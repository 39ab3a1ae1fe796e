import { counterpartOf, openingLift, type Step } from '@rackside/domain/player';
import type { Performance } from '@rackside/domain/session';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExerciseThumb } from '@/components/exercise';
import { PlateGuide } from '@/components/loading';
import { describePlannedSet } from '@/components/set';
import { Card, Column, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

import type { Player } from './usePlayer';
import { describePlace, nameOf } from './wording';

type Props = { player: Player; step: Step; lastTime: Performance | undefined };

/** What comes after the rest, with its plates, since the rest is when the bar gets loaded. */
export const NextSetCard = memo(function NextSetCard({
  player: { steps, gym, exerciseOf },
  step,
  lastTime,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const exercise = exerciseOf(step.item.exerciseId);
  const { equipment, tracking } = gym.movementOf(step.item.exerciseId);
  const { load, ...lift } = openingLift(step, steps, counterpartOf(step, lastTime), gym);

  return (
    <Card role="group" aria-label={t('player.nextSet')} style={styles.card}>
      <Row gap="md">
        <ExerciseThumb exercise={exercise} size={64} />
        <Row grow wrap justify="space-between" style={styles.words}>
          <Column gap="none" style={styles.names}>
            <Text variant="overline" tone="accent">
              {t('player.nextSet')}
            </Text>
            <Text variant="bodyStrong" numberOfLines={2}>
              {nameOf(exercise, t)}
            </Text>
            <Text variant="caption" tone="muted">
              {describePlace(step, t)}
            </Text>
          </Column>
          <Text variant="numeral" style={styles.lift}>
            {load === null
              ? describePlannedSet(step.set, tracking, format)
              : format.lift({ ...lift, load }, tracking)}
          </Text>
        </Row>
      </Row>
      {equipment === 'barbell' && load !== null && <PlateGuide loadKg={load} rack={gym.rack} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  words: { rowGap: 0 },
  names: { flexGrow: 1, flexBasis: 96 },
  lift: { fontSize: 28, lineHeight: 32 },
});
