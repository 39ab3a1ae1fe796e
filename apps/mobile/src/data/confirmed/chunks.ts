import { monthOf } from '@rackside/domain/calendar';
import type { Rows } from '@rackside/domain/sync';

import type { RowTable } from '../tableRules';

export const MAIN_CHUNK = 'main';
export const DELETED_CHUNK = 'deleted';

const byMonth = ({ date }: { date: string }): string => monthOf(date);
const liveOrDeleted = ({ deletedAt }: { deletedAt: string | null }): string =>
  deletedAt ? DELETED_CHUNK : MAIN_CHUNK;

/** The tables that grow with the years. Any other is one chunk. */
const CHUNKING: { [T in RowTable]?: (row: Rows[T]) => string } = {
  scheduledWorkouts: byMonth,
  sessions: byMonth,
  bodyWeights: byMonth,
  comments: ({ createdAt }) => monthOf(createdAt),
  notices: liveOrDeleted,
  programs: liveOrDeleted,
  routines({ assignmentId, programId, assignedBy, updatedAt, deletedAt }) {
    const given = assignedBy && monthOf(updatedAt);
    return assignmentId ?? programId ?? given ?? liveOrDeleted({ deletedAt });
  },
};

export function isChunked(table: RowTable): boolean {
  return table in CHUNKING;
}

export function chunkOf<T extends RowTable>(table: T, row: Rows[T]): string {
  return CHUNKING[table]?.(row) ?? MAIN_CHUNK;
}
