import { groupBy, recordsOfSession, type Effort } from '@rackside/domain/analytics';
import { bodyWeightLookup } from '@rackside/domain/body';
import type { Comment, Review } from '@rackside/domain/coaching';
import { trackingOf, type CustomExercise, type Tracking } from '@rackside/domain/exercise';
import { templateById } from '@rackside/domain/library';
import {
  feedCursorAfter,
  type FeedEntry,
  type FeedPage,
  type FeedQuery,
} from '@rackside/domain/review';
import { countingSets, type SetLog } from '@rackside/domain/session';

import type { Context } from '../../context';
import type { Queryable } from '../../db/database';
import { findActor } from '../access/access.repository';
import { requireCoach } from '../access/access.service';
import type { Caller } from '../auth/auth.types';
import { findCustomExercises } from '../sync/copies.repository';
import { findSetLogs } from '../sync/rows.repository';
import {
  findEarlierLifts,
  findFeedback,
  findFeedSessions,
  type EarlierLifts,
  type FeedSession,
} from './feed.repository';

const PAGE_SIZE = 20;

/** Everything that a page's sessions need, each kind read with one query. */
type Details = {
  sets: SetLog[];
  exercises: CustomExercise[];
  earlier: EarlierLifts[];
  comments: Comment[];
  reviews: Review[];
};

async function findDetails(tx: Queryable, coachId: string, page: FeedSession[]): Promise<Details> {
  const sessions = page.map(({ session }) => session);
  const ids = sessions.map(({ id }) => id);
  const logs = groupBy(await findSetLogs(tx, sessions), (log) => log.sessionId);
  const sets = [...logs.values()].flatMap(countingSets);
  const planned = sessions.flatMap(({ snapshot }) => snapshot?.items ?? []);
  return {
    sets,
    exercises: (await findCustomExercises(tx, [...sets, ...planned])).map(({ row }) => row),
    earlier: await findEarlierLifts(tx, sets),
    comments: await findFeedback(tx, 'comments', coachId, ids),
    reviews: await findFeedback(tx, 'reviews', coachId, ids),
  };
}

function entryOf({ session, athleteName, weighIns }: FeedSession, details: Details): FeedEntry {
  const isOfSession = (row: { sessionId: string }): boolean => row.sessionId === session.id;
  const sets = details.sets.filter(isOfSession);
  const named = [...sets, ...(session.snapshot?.items ?? [])].map(({ exerciseId }) => exerciseId);
  const exercises = details.exercises.filter(
    ({ id, ownerId }) => named.includes(id) && ownerId === session.athleteId,
  );

  const earlierOf = (exerciseId: string): Effort[] =>
    details.earlier
      .filter((lifts) => isOfSession(lifts) && lifts.exerciseId === exerciseId)
      .flatMap(({ extremes, amended }) => [...extremes, ...countingSets(amended)]);
  const trackingById = (exerciseId: string): Tracking =>
    trackingOf(templateById(exerciseId) ?? exercises.find(({ id }) => id === exerciseId));

  return {
    athleteId: session.athleteId,
    athleteName,
    session,
    sets,
    exercises,
    bodyWeightKg: bodyWeightLookup(weighIns)(session.date),
    records: recordsOfSession(sets, earlierOf, trackingById),
    comments: details.comments
      .filter(isOfSession)
      .sort((a, b) => a.createdAt.localeCompare(b.createdAt)),
    review: details.reviews.find(isOfSession) ?? null,
  };
}

export function readFeed(context: Context, caller: Caller, query: FeedQuery): Promise<FeedPage> {
  requireCoach(caller);
  return context.database.snapshot(async (tx) => {
    const reviewer = { ...(await findActor(tx, caller)), now: context.clock() };
    const found = await findFeedSessions(tx, reviewer, query, PAGE_SIZE + 1);
    const page = found.slice(0, PAGE_SIZE);
    const details = await findDetails(tx, caller.id, page);
    return {
      entries: page.map((each) => entryOf(each, details)),
      next: found.length > PAGE_SIZE ? feedCursorAfter(page.at(-1)!.session) : null,
    };
  });
}
