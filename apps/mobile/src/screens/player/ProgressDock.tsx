import { groupBy } from '@rackside/domain/analytics';
import { isToDo, nextExerciseStep } from '@rackside/domain/player';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components/ui';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { layout, radius, spacing, themedStyles } from '@/theme';

import { ExercisesSheet } from './ExercisesSheet';
import type { Player } from './usePlayer';
import { nameOf } from './wording';

// With more sets than this, gaps would leave no room for the marks.
const MOST_SPACED_MARKS = 32;

type Props = { player: Player; onDiscard: () => void };

export function ProgressDock({ player, onDiscard }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isListOpen, setListOpen] = useState(false);
  const { current } = player;
  const steps = player.steps.filter((step) => step.logged || isToDo(step));
  const done = steps.filter(({ logged }) => logged).length;
  const next = current && nextExerciseStep(current, player.steps);
  const isCrowded = steps.length > MOST_SPACED_MARKS;

  return (
    <>
      <Row justify="space-between">
        <Text variant="captionStrong">{t('player.setsDone', { done, count: steps.length })}</Text>
        {done > 0 && <SavedMark />}
      </Row>
      <Row aria-hidden gap={isCrowded ? 'xxs' : 'sm'}>
        {[...groupBy(steps, ({ group }) => group).values()].map((ofGroup, at) => (
          <Row key={at} gap={isCrowded ? 'none' : 'xxs'} style={{ flex: ofGroup.length }}>
            {ofGroup.map((step) => (
              <View
                key={step.set.id}
                style={[
                  styles.mark,
                  step.logged && styles.done,
                  step === current && styles.current,
                ]}
              />
            ))}
          </Row>
        ))}
      </Row>
      <Row justify="space-between" gap="lg" style={styles.links}>
        <Touchable style={styles.link} onPress={() => setListOpen(true)}>
          <Icon name="list" tone="muted" size={18} />
          <Text tone="muted">{t('player.allExercises')}</Text>
        </Touchable>
        {next && (
          <Touchable
            style={[styles.link, styles.shrink]}
            onPress={() => player.jumpTo(next.item.id)}
          >
            <Text variant="bodyStrong" numberOfLines={1}>
              {t('player.next', { name: nameOf(player.exerciseOf(next.item.exerciseId), t) })}
            </Text>
            <Icon name="chevron-forward" size={16} />
          </Touchable>
        )}
      </Row>
      {isListOpen && (
        <ExercisesSheet player={player} onDiscard={onDiscard} onClose={() => setListOpen(false)} />
      )}
    </>
  );
}

function SavedMark(): ReactElement {
  const { t } = useTranslation();
  const { online, failed } = useSyncStatus();
  const isReachingServer = online && failed.length === 0;
  const tone = isReachingServer ? 'success' : 'muted';
  return (
    <Row gap="xs">
      <Icon
        name={isReachingServer ? 'checkmark-circle' : 'cloud-offline-outline'}
        tone={tone}
        size={16}
      />
      <Text variant="captionStrong" tone={tone}>
        {t(isReachingServer ? 'common.saved' : 'player.savedOnDevice')}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: { flex: 1, height: 6, borderRadius: radius.round, backgroundColor: colors.border },
  done: { backgroundColor: colors.success },
  current: { backgroundColor: colors.accentText },
  links: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  link: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: layout.minTarget },
  shrink: { flexShrink: 1 },
}));
