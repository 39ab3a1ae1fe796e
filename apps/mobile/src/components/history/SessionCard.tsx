import { groupBy, topLift } from '@rackside/domain/analytics';
import { trackingOf } from '@rackside/domain/exercise';
import { sessionMinutes, type SessionLog } from '@rackside/domain/session';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Divider, Icon, Row, Tag, Text, Touchable } from '@/components/ui';
import { useExercises } from '@/hooks/useExercises';
import { useFormat } from '@/hooks/useFormat';
import { useSessionRecords } from '@/hooks/useSessionRecords';
import { useSessionVolume } from '@/hooks/useSessionVolume';

const EXERCISES_SHOWN = 4;

/** A finished session at a glance, with the top set of each exercise. It opens the session. */
export const SessionCard = memo(function SessionCard({ log }: { log: SessionLog }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, athleteId, name, date } = log.session;
  const { byId } = useExercises(athleteId);
  const records = useSessionRecords(log);
  const volume = useSessionVolume(log);

  const minutes = sessionMinutes(log.session);
  const exercises = [...groupBy(log.sets, (set) => set.exerciseId)];
  const facts = [
    format.day(date, 'medium'),
    minutes && format.duration(minutes * 60),
    volume && format.weight(volume, 0),
  ];

  return (
    <Touchable
      onPress={() => router.push({ pathname: '/session/[id]', params: { id, athleteId } })}
    >
      <Card>
        <Column gap="xxs">
          <Row>
            <Text grow variant="heading" numberOfLines={2} style={styles.name}>
              {name || t('common.workout')}
            </Text>
            {records.length > 0 && (
              <Tag
                tone="accent"
                icon="trophy"
                label={t('progress.records.count', { count: records.length })}
              />
            )}
            <Icon name="chevron-forward" size={18} tone="muted" />
          </Row>
          <Text variant="caption" tone="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Divider />
        <Column gap="xs">
          {exercises.slice(0, EXERCISES_SHOWN).map(([exerciseId, sets]) => {
            const exercise = byId(exerciseId);
            const top = topLift(sets, trackingOf(exercise));
            return (
              <Row key={exerciseId}>
                <Text grow numberOfLines={1}>
                  {t('progress.history.exerciseLine', {
                    count: sets.length,
                    name: exercise?.name ?? t('progress.unknownExercise'),
                  })}
                </Text>
                <Text variant="captionStrong">{top && format.lift(top, exercise?.tracking)}</Text>
              </Row>
            );
          })}
          {exercises.length === 0 && <Text tone="muted">{t('progress.report.noSets')}</Text>}
          {exercises.length > EXERCISES_SHOWN && (
            <Text variant="caption" tone="muted">
              {t('progress.history.more', { count: exercises.length - EXERCISES_SHOWN })}
            </Text>
          )}
        </Column>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  // As tall as the tag beside it, so the card keeps its height when its records have been read.
  name: { paddingVertical: 2 },
});
