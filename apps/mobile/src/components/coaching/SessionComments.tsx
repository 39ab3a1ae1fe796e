import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Section, Tag } from '@/components/ui';
import { useCoachLinks } from '@/hooks/useCoachLinks';
import { useFeedback, type Thread } from '@/hooks/useFeedback';
import { useRows } from '@/hooks/useRows';
import { useUser } from '@/hooks/useUser';

import { CommentThread } from './CommentThread';

/** A coach sees their own thread on a session. Its athlete sees one for each coach. */
export function SessionComments({ athleteId, sessionId }: Omit<Thread, 'coachId'>): ReactElement {
  const userId = useUser().id;
  const { coaches } = useCoachLinks();
  const comments =
    useRows('comments', athleteId).data?.filter((comment) => comment.sessionId === sessionId) ?? [];
  const coachIds =
    athleteId === userId ? [...coaches, ...comments].map(({ coachId }) => coachId) : [userId];
  return (
    <>
      {[...new Set(coachIds)].map((coachId) => (
        <Conversation key={coachId} thread={{ athleteId, coachId, sessionId }} />
      ))}
    </>
  );
}

function Conversation({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const isCoach = useUser().id === thread.coachId;
  const { coaches, clients, coachNameOf } = useCoachLinks();
  const feedback = useFeedback(thread);

  const hasSeenUnread = useIsFocused() && feedback.unread.length > 0;
  const markRead = useEffectEvent(() => feedback.markRead());
  useEffect(() => {
    if (hasSeenUnread) void markRead();
  }, [hasSeenUnread]);

  const link = [...coaches, ...clients].find(
    ({ coachId, athleteId }) => coachId === thread.coachId && athleteId === thread.athleteId,
  );
  const name =
    (isCoach ? link?.athleteName : coachNameOf(thread.coachId)) ?? t('coach.comments.formerCoach');

  return (
    <Section
      title={t('coach.comments.with', { name })}
      aside={
        feedback.isReviewed && (
          <Tag tone="success" icon="checkmark-circle" label={t('coach.review.reviewed')} />
        )
      }
    >
      <Card>
        <CommentThread feedback={feedback} otherName={name} canWrite={Boolean(link)} />
        {isCoach && !feedback.isReviewed && (
          <Button
            variant="strong"
            icon="checkmark"
            label={t('coach.review.mark')}
            onPress={feedback.markReviewed}
          />
        )}
      </Card>
    </Section>
  );
}
