import { templateById } from '@rackside/domain/library';
import type { StoredRow } from '@rackside/domain/sync';

import type { Queryable } from '../../db/database';
import { findStoredWhere } from './rows.repository';

/** The custom exercises among those that these items or sets name. */
export function findCustomExercises(
  db: Queryable,
  named: readonly { exerciseId: string }[],
): Promise<StoredRow<'exercises'>[]> {
  const ids = named.map(({ exerciseId }) => exerciseId).filter((id) => !templateById(id));
  return findStoredWhere(db, 'exercises', 'id = any($1)', [[...new Set(ids)]]);
}

/** The copies of other people's exercises that these users were given. */
export function findExerciseCopies(
  db: Queryable,
  ownerIds: readonly string[],
): Promise<StoredRow<'exercises'>[]> {
  return findStoredWhere(db, 'exercises', 'owner_id = any($1) and source_id is not null', [
    ownerIds,
  ]);
}
