import { monthOf } from '@rackside/domain/calendar';
import type { Session, SetLog } from '@rackside/domain/session';

import { athleteKey } from '../format';
import type { Reader, Writer } from '../localStore';
import { packingOf, type Packed } from './packing';

/** A month's sets, by session id. */
type SetChunk = Record<string, Packed[]>;

export const LIFT_FIELDS = {
  kind: true,
  reps: true,
  load: true,
  durationSec: true,
  rpe: true,
} as const;

const { pack, unpack } = packingOf<Omit<SetLog, 'sessionId'>>({
  id: true,
  exerciseId: true,
  setNo: true,
  ...LIFT_FIELDS,
  loggedAt: true,
  plannedSetId: true,
  replacesId: true,
  voided: true,
});

const chunkKey = ({ athleteId, date }: Session) => athleteKey(athleteId, 'setLogs', monthOf(date));

/** Every row, corrections included. `session` is the confirmed one, whose date names the chunk. */
export async function confirmedSets(reader: Reader, session: Session): Promise<SetLog[]> {
  const chunk = await reader.get<SetChunk>(chunkKey(session), {});
  return (chunk[session.id] ?? []).map((values) => ({ ...unpack(values), sessionId: session.id }));
}

export async function confirmSets(writer: Writer, session: Session, sets: SetLog[]): Promise<void> {
  const known = await confirmedSets(writer, session);
  const byId = new Map([...known, ...sets].map((set) => [set.id, pack(set)]));
  const chunk = await writer.get<SetChunk>(chunkKey(session), {});
  writer.put(chunkKey(session), { ...chunk, [session.id]: [...byId.values()] });
}

/** Takes a session's sets along when its date moves to another month. */
export async function moveSets(writer: Writer, from: Session, to: Session): Promise<void> {
  if (chunkKey(from) === chunkKey(to)) return;
  await confirmSets(writer, to, await confirmedSets(writer, from));
  const chunk = await writer.get<SetChunk>(chunkKey(from), {});
  delete chunk[from.id];
  writer.put(chunkKey(from), chunk);
}
