import { groupBy, isWarmUp } from '@rackside/domain/analytics';
import type { Tracking } from '@rackside/domain/exercise';
import type { SetLog } from '@rackside/domain/session';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CorrectSetSheet } from '@/components/set';
import { Button, Icon, ListCard, Row, Section, Tag, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useSessionVolume } from '@/hooks/useSessionVolume';
import { useSessionRecords } from '@/hooks/useSessionRecords';
import { layout, spacing } from '@/theme';

import type { Player } from './usePlayer';
import { nameOf } from './wording';

/** Today's sets, the exercise done last at the top. Tapping one corrects it. */
export function CompletedSets({ player }: { player: Player }): ReactElement | null {
  const { log, steps, gym, exerciseOf } = player;
  const { t } = useTranslation();
  const format = useFormat();
  const volume = useSessionVolume(log) ?? 0;
  const records = useSessionRecords(log);
  const [correcting, setCorrecting] = useState<SetLog | null>(null);
  if (log.sets.length === 0) return null;

  const byExercise = groupBy(log.sets, ({ exerciseId }) => exerciseId);
  const latestFirst = [...new Set(log.sets.map(({ exerciseId }) => exerciseId).reverse())];
  const itemOf = (set?: SetLog) => steps.find((step) => step.set.id === set?.plannedSetId)?.item;

  function addSetTo(itemId: string): void {
    player.edit({ type: 'addSet', itemId });
    if (!player.current?.group.some(({ id }) => id === itemId)) player.jumpTo(itemId);
  }

  return (
    <Section
      title={t('player.completedSets')}
      aside={volume > 0 && t('player.lifted', { volume: format.weight(volume, 0) })}
    >
      {latestFirst.map((exerciseId) => {
        const sets = byExercise.get(exerciseId) ?? [];
        const workSets = sets.filter((set) => !isWarmUp(set));
        const name = nameOf(exerciseOf(exerciseId), t);
        const item = itemOf(sets.at(-1));
        return (
          <ListCard key={exerciseId} role="group" aria-label={t('player.setsOf', { name })}>
            <Row style={styles.heading}>
              <Text grow variant="bodyStrong" numberOfLines={2}>
                {name}
              </Text>
              {item?.exerciseId === exerciseId && (
                <Button
                  size="sm"
                  variant="ghost"
                  icon="add"
                  label={t('player.menu.addSet')}
                  onPress={() => addSetTo(item.id)}
                />
              )}
            </Row>
            {sets.map((set) => (
              <CompletedSet
                key={set.id}
                set={set}
                number={workSets.indexOf(set) + 1}
                tracking={gym.movementOf(exerciseId).tracking}
                isRecord={records.some(({ setId }) => setId === set.id)}
                onPress={setCorrecting}
              />
            ))}
          </ListCard>
        );
      })}
      {correcting && (
        <CorrectSetSheet
          set={correcting}
          exercise={exerciseOf(correcting.exerciseId)}
          onUndone={() => player.returnTo(correcting)}
          onClose={() => setCorrecting(null)}
        />
      )}
    </Section>
  );
}

type SetProps = {
  set: SetLog;
  number: number;
  tracking: Tracking;
  isRecord: boolean;
  onPress: (set: SetLog) => void;
};

const CompletedSet = memo(function CompletedSet({
  set,
  number,
  tracking,
  isRecord,
  onPress,
}: SetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Touchable
      accessibilityHint={t('player.set.correct')}
      style={styles.set}
      onPress={() => onPress(set)}
    >
      <Icon name="checkmark-circle" tone="success" size={22} />
      <Text tone="muted" style={styles.number}>
        {isWarmUp(set) ? t('common.setKind.warmup') : t('player.setNumber', { number })}
      </Text>
      <Row grow wrap justify="space-between" style={styles.figures}>
        <Text variant="numeral">{format.lift(set, tracking)}</Text>
        <Row gap="xs">
          {isRecord && <Tag tone="accent" icon="trophy" label={t('player.recordMark')} />}
          {set.rpe !== null && <Tag label={t('common.rpe', { rpe: format.number(set.rpe) })} />}
        </Row>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  heading: { minHeight: layout.target, paddingLeft: 14, paddingRight: spacing.xxs },
  set: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  number: { minWidth: 44 },
  figures: { rowGap: 0 },
});
