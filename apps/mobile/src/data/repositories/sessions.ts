import { daysOfMonth, type DayRange, type Month } from '@rackside/domain/calendar';
import { countingSets, type Session, type SessionLog, type SetLog } from '@rackside/domain/session';

import { oldestFirst } from '../confirmed/exerciseIndex';
import { confirmedVersion } from '../confirmed/rows';
import { isUnfinished, unfinishedIds } from '../confirmed/sessions';
import { confirmedSets } from '../confirmed/sets';
import type { Reader } from '../localStore';
import { outboxRows } from '../outbox/outbox';
import { findRow, listChunks, rowsBetween } from './rows';

/** `olderThan` asks for the next page, and is `null` on the last. */
export type HistoryPage = { logs: SessionLog[]; olderThan: Month | null };

const PAGE_SESSIONS = 12;

export const sessionsOf = (athleteId: string): { table: 'sessions'; athleteId: string } => ({
  table: 'sessions',
  athleteId,
});

/** Every row logged in the session, corrections and undos included. */
export async function loggedRows(reader: Reader, session: Session): Promise<SetLog[]> {
  const { id, athleteId } = session;
  const confirmed = await confirmedVersion(reader, sessionsOf(athleteId), session);
  const unsent = await outboxRows(reader, { table: 'setLogs', athleteId });
  return [
    ...(confirmed ? await confirmedSets(reader, confirmed) : []).filter(
      (set) => !unsent.has(set.id),
    ),
    ...[...unsent.values()].filter((set) => set.sessionId === id),
  ];
}

async function withSets(reader: Reader, sessions: Session[]): Promise<SessionLog[]> {
  const logs: SessionLog[] = [];
  for (const session of sessions) {
    logs.push({ session, sets: countingSets(await loggedRows(reader, session)) });
  }
  return logs;
}

/** Oldest first. Unknown and deleted sessions are left out. */
export async function sessionLogsById(
  reader: Reader,
  athleteId: string,
  ids: Iterable<string>,
): Promise<SessionLog[]> {
  const sessions: Session[] = [];
  for (const id of ids) {
    const session = await findRow(reader, sessionsOf(athleteId), id);
    if (session && !session.deletedAt) sessions.push(session);
  }
  return withSets(reader, sessions.sort(oldestFirst));
}

/** Oldest first, a session in progress included. */
export async function sessionLogsBetween(
  reader: Reader,
  athleteId: string,
  range: DayRange,
): Promise<SessionLog[]> {
  const sessions = await rowsBetween(reader, sessionsOf(athleteId), range);
  return withSets(reader, sessions.sort(oldestFirst));
}

/** The unfinished session that began last. */
export async function activeSessionLog(
  reader: Reader,
  athleteId: string,
): Promise<SessionLog | null> {
  const unsent = [...(await outboxRows(reader, sessionsOf(athleteId))).values()];
  const ids = new Set([
    ...(await unfinishedIds(reader, athleteId)),
    ...unsent.filter(isUnfinished).map(({ id }) => id),
  ]);
  const logs = await sessionLogsById(reader, athleteId, ids);
  return logs.filter(({ session }) => isUnfinished(session)).at(-1) ?? null;
}

/** Finished sessions, newest first, in as many whole months as it takes to fill a screen. */
export async function historyPage(
  reader: Reader,
  athleteId: string,
  olderThan: Month | null,
): Promise<HistoryPage> {
  const allMonths = await listChunks(reader, sessionsOf(athleteId));
  const logs: SessionLog[] = [];
  for (const month of allMonths.filter((name) => !olderThan || name < olderThan).reverse()) {
    const ofMonth = await sessionLogsBetween(reader, athleteId, daysOfMonth(month));
    logs.push(...ofMonth.filter(({ session }) => session.endedAt).reverse());
    if (logs.length >= PAGE_SESSIONS && month !== allMonths[0]) return { logs, olderThan: month };
  }
  return { logs, olderThan: null };
}
