import { z } from 'zod';

import { daysBetween, localDay, type Day } from '../calendar';
import { typedNumber, wholeNumberIn } from '../validation';
import { sessionMinutes } from './outcomes';
import {
  sessionSchema,
  type Lift,
  type Session,
  type SessionLog,
  type SetLog,
} from './session.validation';

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;

type Times = Pick<Session, 'date' | 'startedAt' | 'endedAt'>;

/** What the athlete can say about a session besides its sets. */
export type SessionDetails = Pick<Session, 'name' | 'date' | 'recovery' | 'soreness' | 'notes'> & {
  minutes: number | null;
};
export type TypedSessionDetails = Omit<SessionDetails, 'minutes'> & { minutes: string };

/** A session that was left running for days may keep the length that it `hasMinutes`. */
export function sessionDetailsSchema(
  hasMinutes: number | null,
): z.ZodType<SessionDetails, TypedSessionDetails> {
  const { name, date, recovery, soreness, notes } = sessionSchema.shape;
  const length = { min: 1, max: Math.max(DAY_MINUTES, hasMinutes ?? 0) };
  return z.object({
    name: name.unwrap(),
    date,
    minutes: typedNumber(wholeNumberIn('Length', length, 'minutes').nullable()),
    recovery: recovery.unwrap(),
    soreness: soreness.unwrap(),
    notes: notes.unwrap(),
  });
}

/** The same time of day on another date, for another length. What was not changed stays exact. */
export function retimed(times: Times, date: Day, minutes: number | null): Times {
  const start = new Date(times.startedAt);
  const lengthMs =
    times.endedAt && minutes === sessionMinutes(times)
      ? Date.parse(times.endedAt) - start.getTime()
      : (minutes ?? 0) * MINUTE_MS;
  if (date !== times.date) start.setDate(start.getDate() + daysBetween(times.date, date));
  return {
    date,
    startedAt: start.toISOString(),
    endedAt: new Date(start.getTime() + lengthMs).toISOString(),
  };
}

/** Where a set that is entered afterwards belongs. */
export type SetPlace = Pick<SetLog, 'id' | 'exerciseId' | 'plannedSetId'>;

/** A set that follows all the others of its session. */
export function addedSet({ session, sets }: SessionLog, place: SetPlace, lift: Lift): SetLog {
  const earlier = sets.filter(({ exerciseId }) => exerciseId === place.exerciseId);
  const stamps = [session.startedAt, ...sets.map(({ loggedAt }) => loggedAt)].map(Date.parse);
  return {
    ...lift,
    ...place,
    sessionId: session.id,
    setNo: Math.max(0, ...earlier.map(({ setNo }) => setNo)) + 1,
    loggedAt: new Date(Math.max(...stamps) + 1).toISOString(),
    replacesId: null,
    voided: false,
  };
}

/** A finished session with nothing in it yet, for one that is typed in afterwards. */
export function blankSession(ids: Pick<Session, 'id' | 'athleteId'>, now: Date): Session {
  const stamp = now.toISOString();
  return sessionSchema.parse({
    ...ids,
    date: localDay(now),
    startedAt: stamp,
    endedAt: stamp,
    updatedAt: stamp,
  });
}

/**
 * A typed-in session, ready to save. Nobody is asked for its time of day, so it ends at the time
 * when it was typed, and never starts before its own date.
 */
export function pastSessionLog(
  draft: SessionLog,
  { minutes, ...details }: SessionDetails,
): SessionLog {
  const typedAt = new Date(draft.session.startedAt);
  const midnight = new Date(typedAt).setHours(0, 0, 0, 0);
  const start = new Date(Math.max(midnight, typedAt.getTime() - (minutes ?? 0) * MINUTE_MS));
  const asIfToday = { date: draft.session.date, startedAt: start.toISOString(), endedAt: null };
  const session = { ...draft.session, ...details, ...retimed(asIfToday, details.date, minutes) };

  const sets: SetLog[] = [];
  for (const set of draft.sets) sets.push(addedSet({ session, sets }, set, set));
  return { session, sets };
}
