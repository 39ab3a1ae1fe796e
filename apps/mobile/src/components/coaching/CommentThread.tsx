import { zodResolver } from '@hookform/resolvers/zod';
import { localDay } from '@rackside/domain/calendar';
import { commentSchema, type Comment } from '@rackside/domain/coaching';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Column, FormTextField, IconButton, Row, Text } from '@/components/ui';
import type { Feedback } from '@/hooks/useFeedback';
import { useFormat } from '@/hooks/useFormat';
import { useUser } from '@/hooks/useUser';
import { radius, spacing, themedStyles } from '@/theme';

const draftSchema = commentSchema.pick({ body: true });

type Props = { feedback: Feedback; otherName: string; canWrite?: boolean };

export function CommentThread({ feedback, otherName, canWrite = true }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(draftSchema),
    defaultValues: { body: '' },
  });
  const label = t('coach.comments.write', { name: otherName });

  const send = handleSubmit(async ({ body }) => {
    await feedback.send(body);
    reset();
  });

  return (
    <Column gap="sm">
      {feedback.comments.map((comment) => (
        <Bubble key={comment.id} comment={comment} otherName={otherName} />
      ))}
      {canWrite && (
        <FormTextField
          control={control}
          name="body"
          hideLabel
          multiline
          label={label}
          placeholder={label}
          style={styles.draft}
          trailing={
            <IconButton
              icon="send"
              tone="accent"
              label={t('coach.comments.send')}
              disabled={formState.isSubmitting}
              onPress={send}
            />
          }
        />
      )}
    </Column>
  );
}

function Bubble({ comment, otherName }: { comment: Comment; otherName: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const isOwn = useUser().id === comment.authorId;
  // It keeps its mark for as long as it is on screen, though showing it makes it read.
  const [isNew] = useState(!isOwn && !comment.read);
  const when = `${format.nearDay(localDay(new Date(comment.createdAt)))}, ${format.time(comment.createdAt)}`;

  return (
    <Column gap="xxs" style={[styles.bubble, isOwn && styles.own]}>
      <Row wrap>
        <Text variant="captionStrong">{isOwn ? t('coach.comments.you') : otherName}</Text>
        <Text variant="caption" tone="muted">
          {when}
        </Text>
        {isNew && (
          <Text variant="overline" tone="accent">
            {t('coach.comments.new')}
          </Text>
        )}
      </Row>
      <Text selectable>{comment.body}</Text>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '88%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.accentSoft },
  draft: { minHeight: 64 },
}));
