import type { Exercise } from '@rackside/domain/exercise';
import { templateById } from '@rackside/domain/library';
import type { FeedEntry } from '@rackside/domain/review';
import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CommentThread } from '@/components/coaching';
import { SessionReport } from '@/components/history';
import { Avatar, Button, Column, ListCard, ListRow, Row, Tag } from '@/components/ui';
import { useFeedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { useUser } from '@/hooks/useUser';
import { spacing, themedStyles } from '@/theme';

import { SessionGlance } from './SessionGlance';

export function FeedCard({ entry }: { entry: FeedEntry }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { athleteId, athleteName, session, exercises, records } = entry;
  const feedback = useFeedback({ athleteId, coachId: useUser().id, sessionId: session.id }, entry);
  const [isOpen, setOpen] = useState(false);
  const name = session.name || t('common.workout');
  const exerciseOf = useCallback(
    (id: string): Exercise | undefined =>
      exercises.find((exercise) => exercise.id === id) ?? templateById(id),
    [exercises],
  );

  return (
    <ListCard role="article" aria-label={`${athleteName}, ${name}`} style={styles.card}>
      <ListRow
        leading={<Avatar name={athleteName} tone={feedback.isReviewed ? 'neutral' : 'accent'} />}
        title={athleteName}
        subtitle={`${name} · ${format.nearDay(session.date, 'medium')}`}
        trailing={
          feedback.isReviewed && (
            <Tag tone="success" icon="checkmark-circle" label={t('coach.review.reviewed')} />
          )
        }
        onPress={() => router.push(`/client/${athleteId}`)}
      />
      <Column style={[styles.part, isOpen && styles.report]}>
        {isOpen ? (
          <SessionReport log={entry} records={records} exerciseOf={exerciseOf} />
        ) : (
          <SessionGlance entry={entry} exerciseOf={exerciseOf} />
        )}
      </Column>
      <Column style={styles.part}>
        <CommentThread feedback={feedback} otherName={athleteName} />
        <Row>
          <Button
            variant="quiet"
            aria-expanded={isOpen}
            label={t(isOpen ? 'coach.review.less' : 'coach.review.details')}
            onPress={() => setOpen(!isOpen)}
          />
          {(!feedback.isReviewed || feedback.unread.length > 0) && (
            <Button
              grow
              variant="strong"
              icon="checkmark"
              label={t('coach.review.mark')}
              onPress={feedback.markReviewed}
            />
          )}
        </Row>
      </Column>
    </ListCard>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { marginBottom: spacing.sm, borderColor: colors.borderStrong },
  part: { paddingHorizontal: 14, paddingVertical: spacing.md },
  report: { paddingHorizontal: spacing.sm, backgroundColor: colors.page },
}));
