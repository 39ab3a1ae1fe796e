import { randomUUID } from 'node:crypto';

import { amendSet } from '@rackside/domain/session';
import { nextStamp, SERVER_WRITE, type StoredRow } from '@rackside/domain/sync';

import type { Context } from '../../context';
import { HttpError } from '../../errors';
import { lockCaller } from '../access/access.service';
import { findStored } from '../sync/rows.repository';
import { findUnusedExercises, markUndone } from './imports.repository';
import { saveInSlices } from './saving.repository';

/** Takes back what an import added. A body weight edited since, and an exercise in use, stay. */
export async function undoImport(context: Context, athleteId: string, id: string): Promise<void> {
  await context.database.transaction(async (tx) => {
    await lockCaller(tx, athleteId);
    const receipt = await markUndone(tx, athleteId, id);
    if (!receipt) throw new HttpError(404, 'There is no such import to undo');
    const now = context.clock();

    function remove<T extends 'sessions' | 'bodyWeights' | 'exercises'>(
      table: T,
      stored: StoredRow<T>[],
    ): Promise<void> {
      const tombstones = stored.map(({ row }) => {
        const updatedAt = nextStamp(now.getTime(), row.updatedAt);
        return { ...row, updatedAt, deletedAt: updatedAt };
      });
      return saveInSlices(tx, athleteId, table, tombstones);
    }

    const appended = await findStored(tx, 'setLogs', receipt.appendedSetIds);
    const undos = appended.map(({ row }) =>
      amendSet(row, { voided: true }, { id: randomUUID(), loggedAt: now.toISOString() }),
    );
    await saveInSlices(tx, athleteId, 'setLogs', undos);

    const weights = await findStored(tx, 'bodyWeights', receipt.bodyWeightIds);
    await remove(
      'bodyWeights',
      weights.filter(({ writeId }) => writeId === SERVER_WRITE),
    );
    const sessionIds = receipt.sessions.map(([, sessionId]) => sessionId);
    await remove('sessions', await findStored(tx, 'sessions', sessionIds));
    await remove('exercises', await findUnusedExercises(tx, receipt.exerciseIds));
  });
  context.announce([{ ownerId: athleteId }]);
}
