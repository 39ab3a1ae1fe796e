import { randomUUID } from 'node:crypto';

import type { BodyWeight } from '@rackside/domain/body';
import { sessionSchema, type Lift, type Session, type SetLog } from '@rackside/domain/session';
import { nextStamp } from '@rackside/domain/sync';
import type { SkippedRow } from '@rackside/domain/transfer';
import { LIMITS } from '@rackside/domain/validation';

import { inSlices } from '../../slices';
import type { HeldSession, Holdings } from './imports.types';
import type { Matching } from './matching';
import type { Logbook, LoggedWorkout } from './reading/logbook.types';

/** The rows for what a file has and the account lacks. */
export type News = {
  /** By the key under which a later export will know them. */
  sessions: Map<string, Session>;
  sets: SetLog[];
  appendedSetIds: string[];
  bodyWeights: BodyWeight[];
  skipped: SkippedRow[];
};

type Sources = {
  logbook: Logbook;
  holdings: Holdings;
  matches: Matching['matches'];
  now: string;
  firstLoggedIn: (sessionId: string) => Promise<SetLog[]>;
};

const POSITION_DIGITS = 5;
const WORKOUTS_PER_SLICE = 50;
const instant = (ms: number): string => new Date(ms).toISOString();

/** Makes each key unique, by numbering those that come up again. */
function numbering(): (key: string) => string {
  const counts = new Map<string, number>();
  return (key) => {
    counts.set(key, (counts.get(key) ?? 0) + 1);
    return `${key}#${counts.get(key)}`;
  };
}

/** A workout is known if it was imported before, or if a session began in the same minute. */
function recogniser({
  sessions,
  receipts,
}: Holdings): (workout: LoggedWorkout) => { key: string; held?: HeldSession } {
  const [inFile, inUtc, inAccount] = [numbering(), numbering(), numbering()];
  const minuteOf = (startedAt: string): string => startedAt.slice(0, 16);
  const byId = new Map(sessions.map((session) => [session.id, session]));
  const imported = new Map(receipts.flatMap((receipt) => receipt.sessions));
  const live = sessions.filter(({ isDeleted }) => !isDeleted);
  const byMinute = new Map(
    live.map((session) => [inAccount(minuteOf(session.startedAt)), session]),
  );

  return ({ start }) => {
    const key = inFile(start.minute);
    const atSameTime = byMinute.get(inUtc(minuteOf(instant(start.ms))));
    return { key, held: byId.get(imported.get(key) ?? '') ?? atSameTime };
  };
}

function sessionOf(workout: LoggedWorkout, notes: string, { holdings, now }: Sources): Session {
  const { name, date, start, endMs, recovery, soreness } = workout;
  return sessionSchema.parse({
    id: randomUUID(),
    athleteId: holdings.athleteId,
    name: name.slice(0, LIMITS.name),
    date,
    startedAt: instant(start.ms),
    endedAt: instant(Math.max(start.ms, endMs)),
    recovery,
    soreness,
    notes: notes.slice(0, LIMITS.sessionNotes),
    updatedAt: now,
  });
}

function setsOf({ sets, start }: LoggedWorkout, sessionId: string, { matches }: Sources): SetLog[] {
  // Ids that start alike sit together in PostgreSQL's index, and compress well in a pull.
  const idStart = randomUUID().slice(0, -POSITION_DIGITS);
  return sets.map(({ exercise, setNo, lift }, position) => ({
    id: idStart + position.toString(16).padStart(POSITION_DIGITS, '0'),
    sessionId,
    exerciseId: matches.get(exercise)!.id,
    setNo,
    ...lift,
    // The files do not say when a set was lifted, only in which order.
    loggedAt: instant(start.ms + position),
    plannedSetId: null,
    replacesId: null,
    voided: false,
  }));
}

/** The sets that a workout has gained since it was last exported. */
function gained(sets: SetLog[], held: SetLog[]): SetLog[] {
  const [inHeld, inFile] = [numbering(), numbering()];
  const printOf = ({
    exerciseId,
    reps,
    load,
    durationSec,
  }: Lift & { exerciseId: string }): string => [exerciseId, reps, load, durationSec].join();
  const prints = new Set(held.map((set) => inHeld(printOf(set))));
  return sets.filter((set) => !prints.has(inFile(printOf(set)))).slice(held.length - sets.length);
}

function addBodyWeights(news: News, { logbook, holdings, now }: Sources): void {
  const byDay = new Map(holdings.bodyWeights.map((held) => [held.date, held]));
  const imported = new Set(holdings.receipts.flatMap(({ bodyWeightIds }) => bodyWeightIds));
  for (const [date, { line, weightKg }] of logbook.weighIns) {
    const held = byDay.get(date);
    if (!held || (held.deletedAt && !imported.has(held.id))) {
      const updatedAt = nextStamp(Date.parse(now), held?.updatedAt);
      news.bodyWeights.push({
        id: held?.id ?? randomUUID(),
        athleteId: holdings.athleteId,
        date,
        weightKg,
        updatedAt,
        deletedAt: null,
      });
    } else if (!held.deletedAt && held.weightKg !== weightKg) {
      news.skipped.push({ line, reason: 'Your body log has another weight for that day' });
    }
  }
}

export async function findNews(sources: Sources): Promise<News> {
  const { logbook, holdings, firstLoggedIn } = sources;
  const news: News = {
    sessions: new Map(),
    sets: [],
    appendedSetIds: [],
    bodyWeights: [],
    skipped: [...logbook.skipped],
  };
  const recognise = recogniser(holdings);

  function addSession(key: string, workout: LoggedWorkout): void {
    const notes = [...workout.notes].join('\n');
    if (notes.length > LIMITS.sessionNotes) {
      news.skipped.push({
        line: workout.line,
        reason: `This workout’s notes are cut at ${LIMITS.sessionNotes} characters`,
      });
    }
    const session = sessionOf(workout, notes, sources);
    news.sessions.set(key, session);
    for (const set of setsOf(workout, session.id, sources)) news.sets.push(set);
  }

  async function extendSession({ id }: HeldSession, workout: LoggedWorkout): Promise<void> {
    for (const set of gained(setsOf(workout, id, sources), await firstLoggedIn(id))) {
      news.sets.push(set);
      news.appendedSetIds.push(set.id);
    }
  }

  const inOrder = logbook.workouts.toSorted(
    (a, b) => a.start.ms - b.start.ms || a.name.localeCompare(b.name),
  );
  for await (const workouts of inSlices(inOrder, WORKOUTS_PER_SLICE)) {
    for (const workout of workouts) {
      const { key, held } = recognise(workout);
      if (!held) addSession(key, workout);
      else if (!held.isDeleted && workout.sets.length > held.sets)
        await extendSession(held, workout);
    }
  }
  addBodyWeights(news, sources);
  return news;
}
