import type { Comment, Review } from '@rackside/domain/coaching';
import { nextStamp } from '@rackside/domain/sync';

import { newId } from '@/services/ids';

import { useRepositories, type Change } from './useRepositories';
import { useRows } from './useRows';
import { useUser } from './useUser';

/** One coach's conversation with an athlete about one session. */
export type Thread = Pick<Review, 'athleteId' | 'coachId' | 'sessionId'>;

export type Feedback = {
  /** Oldest first. */
  comments: Comment[];
  unread: Comment[];
  isReviewed: boolean;
  /** Answering and reviewing both mark the thread as read. */
  send(body: string): Promise<unknown>;
  markReviewed(): Promise<unknown>;
  markRead(): Promise<unknown>;
};

type Known = { comments: Comment[]; review: Review | null };

/** `known` is what the review feed brought, for a client whose data is not on the device. */
export function useFeedback(thread: Thread, known?: Known): Feedback {
  const userId = useUser().id;
  const { commit } = useRepositories();
  const inThread = (row: Thread): boolean =>
    row.sessionId === thread.sessionId && row.coachId === thread.coachId;
  const stored = useRows('comments', thread.athleteId).data?.filter(inThread) ?? [];
  const hasStoredReview = useRows('reviews', thread.athleteId).data?.some(inThread) ?? false;

  const versions = [...(known?.comments ?? []), ...stored].sort((a, b) =>
    a.updatedAt.localeCompare(b.updatedAt),
  );
  const latest = new Map(versions.map((comment) => [comment.id, comment]));
  const comments = [...latest.values()].sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  const unread = comments.filter(({ authorId, read }) => authorId !== userId && !read);
  const reading = unread.map((comment): Change => ({
    table: 'comments',
    update: comment,
    with: { read: true },
  }));

  return {
    comments,
    unread,
    isReviewed: hasStoredReview || Boolean(known?.review),
    send: (body) => {
      // A reply comes after what it answers, even from a device whose clock is behind.
      const createdAt = nextStamp(Date.now(), comments.at(-1)?.createdAt);
      return commit([
        ...reading,
        { table: 'comments', save: { ...thread, id: newId(), authorId: userId, body, createdAt } },
      ]);
    },
    markReviewed: () =>
      commit([...reading, { table: 'reviews', save: { ...thread, id: newId() } }]),
    markRead: () => commit(reading),
  };
}
