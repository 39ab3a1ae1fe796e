import { groupBy } from '@rackside/domain/analytics';
import { countingSets, type Session, type SessionLog } from '@rackside/domain/session';
import type { Changes } from '@rackside/domain/sync';

import { athleteKey } from '../format';
import type { Reader, Writer } from '../localStore';
import { historyTopics } from '../topics';
import { reindex } from './exerciseIndex';
import { confirmedRow, confirmRow } from './rows';
import { confirmedSets, confirmSets, moveSets } from './sets';

const unfinishedKey = (athleteId: string) => athleteKey(athleteId, 'sessions', 'unfinished');

export function isUnfinished(session: Session): boolean {
  return !session.endedAt && !session.deletedAt;
}

/** Kept apart, so that finding the session in progress reads no history. */
export function unfinishedIds(reader: Reader, athleteId: string): Promise<string[]> {
  return reader.get(unfinishedKey(athleteId), []);
}

async function noteUnfinished(writer: Writer, session: Session): Promise<void> {
  const ids = await unfinishedIds(writer, session.athleteId);
  if (ids.includes(session.id) === isUnfinished(session)) return;
  writer.put(
    unfinishedKey(session.athleteId),
    isUnfinished(session) ? [...ids, session.id] : ids.filter((id) => id !== session.id),
  );
}

export async function confirmedLog(reader: Reader, session: Session): Promise<SessionLog> {
  return { session, sets: countingSets(await confirmedSets(reader, session)) };
}

/** Stores pulled sessions and sets, and keeps everything that is derived from them in step. */
export async function confirmSessions(
  writer: Writer,
  athleteId: string,
  pulled: Changes,
): Promise<void> {
  const shelf = { table: 'sessions', athleteId } as const;
  const sessions = new Map(pulled.sessions?.map((session) => [session.id, session]));
  const setsBySession = groupBy(pulled.setLogs ?? [], (set) => set.sessionId);
  const before: SessionLog[] = [];
  const after: SessionLog[] = [];

  for (const id of new Set([...sessions.keys(), ...setsBySession.keys()])) {
    const previous = await confirmedRow(writer, shelf, id);
    const session = sessions.get(id) ?? previous;
    if (!session) throw new Error(`The server sent sets ahead of their session, ${id}`);
    if (previous) before.push(await confirmedLog(writer, previous));

    if (session !== previous) {
      await confirmRow(writer, shelf, session);
      await noteUnfinished(writer, session);
      if (previous) await moveSets(writer, previous, session);
    }
    const sets = setsBySession.get(id);
    if (sets) await confirmSets(writer, session, sets);

    after.push(await confirmedLog(writer, session));
    writer.touch(...historyTopics(previous), ...historyTopics(session));
  }
  await reindex(writer, before, after);
}
