import { z } from 'zod';

import type { SessionRecord } from '../analytics';
import type { Day } from '../calendar';
import type { Comment, Review } from '../coaching';
import type { CustomExercise } from '../exercise';
import type { SessionLog } from '../session';
import type { Unit } from '../units';
import { dayField, idField, instantField } from '../validation';
import type { AttentionReason } from './attention';

export const ADHERENCE_PERIODS = [7, 30, 90] as const;
export type AdherencePeriod = (typeof ADHERENCE_PERIODS)[number];
/** Today's workout is due only once it is done. */
type Adherence = { done: number; due: number };

/** Older sessions no longer wait for a review, so an imported history does not flood the feed. */
export const REVIEW_WINDOW_DAYS = 14;
/** A session left open for longer than this was abandoned. */
export const TRAINING_NOW_HOURS = 4;

/** `today` is the coach's own day. Without it, the server takes the day in UTC. */
export const rosterQuerySchema = z.object({ today: dayField.optional() });

export type ClientSummary = {
  id: string;
  displayName: string;
  linkId: string;
  lastSessionAt: string | null;
  /** The client's own day, as they would name it. */
  lastSessionDate: Day | null;
  units: Unit;
  trainingNow: boolean;
  adherence: Record<AdherencePeriod, Adherence>;
  unreadComments: number;
  unreviewedSessions: number;
  /** Empty when all is well. */
  attention: AttentionReason[];
};
/** In order of name. */
export type RosterResponse = { clients: ClientSummary[] };

/** `open` is a session that waits for a review or has an unread reply. */
export const FEED_FILTERS = ['open', 'all'] as const;
export type FeedFilter = (typeof FEED_FILTERS)[number];

const feedCursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([instantField, idField], { error: 'That is not a page of the feed' }));

export const feedQuerySchema = z.object({
  filter: z.enum(FEED_FILTERS, { error: 'The filter is open or all' }).default('all'),
  /** The `next` of the page before. */
  cursor: feedCursorSchema.optional(),
});
export type FeedQuery = z.output<typeof feedQuerySchema>;

export function feedCursorAfter({ startedAt, id }: { startedAt: string; id: string }): string {
  return `${startedAt}_${id}`;
}

export type FeedEntry = SessionLog & {
  athleteId: string;
  athleteName: string;
  /** The client's own exercises that the sets or the snapshot name. The rest are templates. */
  exercises: CustomExercise[];
  bodyWeightKg: number | null;
  records: SessionRecord[];
  /** Between this coach and the client, oldest first. */
  comments: Comment[];
  review: Review | null;
};
/** Finished sessions, newest first. */
export type FeedPage = { entries: FeedEntry[]; next: string | null };
