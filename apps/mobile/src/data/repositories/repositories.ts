import type { Rows, WritableTable } from '@rackside/domain/sync';

import type { LocalStore } from '../localStore';
import { correctedNow } from '../serverTime';
import type { AnyRow } from '../tableRules';
import {
  applyChange,
  type Change,
  type Draft,
  type EditableTable,
  type Patch,
  type RemovableTable,
} from './changes';

type Saves<T extends WritableTable> = { save(draft: Draft<T>): Promise<Rows[T]> };
type Updates<T extends EditableTable> = { update(row: Rows[T], patch: Patch<T>): Promise<Rows[T]> };
type Removes<T extends RemovableTable> = { remove(row: Rows[T]): Promise<Rows[T]> };

type FullTable = EditableTable & RemovableTable;
type Repository<T extends FullTable> = Saves<T> & Updates<T> & Removes<T>;

export type Repositories = { [T in FullTable]: Repository<T> } & {
  users: Updates<'users'>;
  /** Saving a set whose id is already logged changes nothing. */
  setLogs: Saves<'setLogs'>;
  notices: Removes<'notices'>;
  /** Stores all of the changes or none, and returns their rows. Put parents first. */
  commit(changes: readonly Change[]): Promise<AnyRow[]>;
};

type Surroundings = { now(): number; newId(): string; onFailure(error: unknown): void };

export function createRepositories(
  store: LocalStore,
  { now, newId, onFailure }: Surroundings,
): Repositories {
  async function commit(changes: readonly Change[]): Promise<AnyRow[]> {
    try {
      return await store.write(async (writer) => {
        const time = await correctedNow(writer, now());
        const context = { writer, userId: store.userId, now: time, newId };
        const rows: AnyRow[] = [];
        for (const change of changes) rows.push(await applyChange(context, change));
        return rows;
      });
    } catch (error) {
      onFailure(error);
      throw error;
    }
  }

  const commitOne = async <Row>(change: object) => (await commit([change as Change]))[0] as Row;
  const saves = <T extends WritableTable>(table: T): Saves<T> => ({
    save: (draft) => commitOne({ table, save: draft }),
  });
  const updates = <T extends EditableTable>(table: T): Updates<T> => ({
    update: (row, patch) => commitOne({ table, update: row, with: patch }),
  });
  const removes = <T extends RemovableTable>(table: T): Removes<T> => ({
    remove: (row) => commitOne({ table, remove: row }),
  });
  const repository = <T extends FullTable>(table: T): Repository<T> => ({
    ...saves(table),
    ...updates(table),
    ...removes(table),
  });

  return {
    commit,
    users: updates('users'),
    exercises: repository('exercises'),
    programs: repository('programs'),
    routines: repository('routines'),
    scheduledWorkouts: repository('scheduledWorkouts'),
    sessions: repository('sessions'),
    setLogs: saves('setLogs'),
    bodyWeights: repository('bodyWeights'),
    trainingMaxes: repository('trainingMaxes'),
    comments: repository('comments'),
    reviews: repository('reviews'),
    notices: removes('notices'),
  };
}
