import type { User } from '@rackside/domain/account';
import type { Rows } from '@rackside/domain/sync';
import type { UseQueryResult } from '@tanstack/react-query';

import { allRows, findRow } from '@/data/repositories/rows';
import type { RowTable } from '@/data/tableRules';

import { useStoredQuery } from './useStoredQuery';

/** A whole table, in no set order. The tables that grow with history have hooks of their own. */
export function useRows<T extends RowTable>(
  table: T,
  athleteId: string,
  options: { withDeleted?: boolean } = {},
): UseQueryResult<Rows[T][]> {
  return useStoredQuery({
    athleteId,
    key: ['rows', table, options],
    subjects: [table],
    read: (reader) => allRows(reader, { table, athleteId }, options),
  });
}

/** One row, even a deleted one. `null` if there is none, or no id. */
export function useRow<T extends RowTable>(
  table: T,
  athleteId: string,
  id: string | null | undefined,
): UseQueryResult<Rows[T] | null> {
  return useStoredQuery({
    athleteId,
    key: ['row', table, id],
    subjects: [table],
    read: async (reader) => (id ? findRow(reader, { table, athleteId }, id) : null),
  });
}

export function useAthlete(athleteId: string): UseQueryResult<User | null> {
  return useRow('users', athleteId, athleteId);
}
