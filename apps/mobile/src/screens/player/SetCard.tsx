import {
  counterpartOf,
  needsTrainingMax,
  openingLift,
  restAfter,
  type Step,
} from '@rackside/domain/player';
import type { Performance } from '@rackside/domain/session';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describePlannedSet } from '@/components/set';
import { Card, Column, Icon, Row, Tag, Text, type IconName, type Tone } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { spacing } from '@/theme';

import type { LiftSoFar } from './CompleteSetSheet';
import { ExerciseMenu } from './ExerciseMenu';
import { LiftEntry } from './LiftEntry';
import { TrainingMaxPrompt } from './TrainingMaxPrompt';
import type { Player } from './usePlayer';
import { describePlace, describeReason } from './wording';

type Props = {
  player: Player;
  step: Step;
  lastTime: Performance | undefined;
  onComplete: (lift: LiftSoFar) => void;
};

export function SetCard({ player, step, lastTime, onComplete }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [declinedMax, setDeclinedMax] = useState(false);

  const { item, set } = step;
  const exercise = player.exerciseOf(item.exerciseId);
  const movement = player.gym.movementOf(item.exerciseId);
  const earlier = counterpartOf(step, lastTime);
  const lift = openingLift(step, player.steps, earlier, player.gym);
  const restSec = restAfter(step, player.steps);
  const rest = format.clock(restSec);
  const isNarrow = useIsNarrow();
  const earlierRpe = earlier?.rpe
    ? ` · ${t('common.rpe', { rpe: format.number(earlier.rpe) })}`
    : '';

  return (
    <Card style={styles.card}>
      <Row style={styles.heading}>
        <Row grow wrap justify="space-between" style={styles.title}>
          <Text role="heading" aria-level={3} aria-live="polite" variant="numeralLarge">
            {describePlace(step, t)}
          </Text>
          <Row gap="xs">
            {set.target.kind === 'drop' && <Tag tone="accent" label={t('common.setKind.drop')} />}
            {restSec > 0 && (
              <Tag
                icon="timer-outline"
                label={isNarrow ? rest : t('player.rest.length', { rest })}
              />
            )}
          </Row>
        </Row>
        <ExerciseMenu player={player} item={item} set={set} />
      </Row>

      <Row align="flex-start">
        <Fact
          label={t('player.target')}
          value={describePlannedSet(set, movement.tracking, format) || t('player.noTarget')}
        />
        <Fact
          label={
            earlier && lastTime
              ? t('player.lastTimeOn', { day: format.day(lastTime.date) })
              : t('player.lastTime')
          }
          value={
            earlier ? format.lift(earlier, movement.tracking) + earlierRpe : t('player.noLastTime')
          }
        />
      </Row>
      {item.reason && (
        <Remark
          icon={item.reason.kind === 'back_off' ? 'trending-down' : 'trending-up'}
          tone={item.reason.misses > 0 ? 'warning' : 'success'}
          text={describeReason(item.reason, movement.tracking, format, t)}
        />
      )}
      {item.notes !== '' && <Remark icon="document-text-outline" tone="muted" text={item.notes} />}

      {exercise && needsTrainingMax(item) && !declinedMax ? (
        <TrainingMaxPrompt
          exercise={exercise}
          onGiven={(loadKg) =>
            player.edit({ type: 'giveTrainingMax', exerciseId: exercise.id, loadKg })
          }
          onDeclined={() => setDeclinedMax(true)}
        />
      ) : (
        <LiftEntry
          key={[set.id, item.exerciseId, lift.load, format.unit].join()}
          lift={lift}
          movement={movement}
          rack={player.gym.rack}
          onComplete={onComplete}
        />
      )}
    </Card>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column grow={!useIsNarrow()} gap="none" style={styles.fact}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="bodyStrong">{value}</Text>
    </Column>
  );
}

function Remark({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }): ReactElement {
  return (
    <Row align="flex-start">
      <Icon name={icon} tone={tone} size={17} />
      <Text grow variant="captionStrong" tone={tone}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  heading: { gap: 0, marginRight: -spacing.sm, marginBottom: -spacing.sm },
  title: { rowGap: 0 },
  fact: { flexShrink: 1, minWidth: '40%' },
});
