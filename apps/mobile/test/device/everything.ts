import type { TableName } from '@rackside/domain/sync';

import type { Reader } from '@/data/localStore';
import { trackRecords, trainedExercises } from '@/data/repositories/performances';
import { allRows, findRow } from '@/data/repositories/rows';
import { activeSessionLog, loggedRows, sessionsOf } from '@/data/repositories/sessions';
import { TABLE_NAMES, type AnyRow } from '@/data/tableRules';

export function inIdOrder<Row extends { id: string }>(rows: readonly Row[]): Row[] {
  return [...rows].sort((a, b) => a.id.localeCompare(b.id));
}

async function rowsOf(reader: Reader, athleteId: string, table: TableName): Promise<AnyRow[]> {
  if (table === 'setLogs') {
    const sessions = await allRows(reader, sessionsOf(athleteId), { withDeleted: true });
    return (await Promise.all(sessions.map((session) => loggedRows(reader, session)))).flat();
  }
  // Each is looked up again by its id, so that both ways of reaching a row are checked.
  const rows = await allRows(reader, { table, athleteId }, { withDeleted: true });
  return Promise.all(
    rows.map(async ({ id }) => (await findRow(reader, { table, athleteId }, id))!),
  );
}

/** All that a device shows of an athlete: each table's rows, and what is derived from them. */
export async function everythingAbout(reader: Reader, athleteId: string) {
  const tables: Partial<Record<TableName, AnyRow[]>> = {};
  for (const table of TABLE_NAMES)
    tables[table] = inIdOrder(await rowsOf(reader, athleteId, table));
  const exerciseIds = (await trainedExercises(reader, athleteId)).map((each) => each.exerciseId);
  return {
    tables,
    trackRecords: await trackRecords(reader, athleteId, exerciseIds),
    activeSessionId: (await activeSessionLog(reader, athleteId))?.session.id ?? null,
  };
}
