import { parseShareId } from '@rackside/domain/coaching';
import type { Routine } from '@rackside/domain/routine';
import {
  NO_ROUTINE_FOUND,
  type RoutineCopy,
  type RoutineShare,
  type SharedRoutine,
} from '@rackside/domain/sharing';
import { copyRoutineTo } from '@rackside/domain/sync';

import type { Context } from '../../context';
import type { Queryable } from '../../db/database';
import { HttpError } from '../../errors';
import { newShareId } from '../../ids';
import { lockCaller } from '../access/access.service';
import type { Caller } from '../auth/auth.types';
import { findCustomExercises, findExerciseCopies } from '../sync/copies.repository';
import { openLedger, saveLedger } from '../sync/ledger';
import { findRow } from '../sync/rows.repository';
import { claimCode, findSharedRoutine } from './shares.repository';

async function routineWith(tx: Queryable, typedCode: string): Promise<Routine> {
  const code = parseShareId(typedCode);
  const routine = code && (await findSharedRoutine(tx, code));
  if (!routine) throw new HttpError(404, NO_ROUTINE_FOUND);
  return routine;
}

async function ownRoutine(db: Queryable, caller: Caller, id: string): Promise<Routine | undefined> {
  const routine = await findRow(db, 'routines', id);
  if (routine && routine.ownerId !== caller.id)
    throw new HttpError(403, 'This is not your routine');
  return routine;
}

export async function shareRoutine(
  context: Context,
  caller: Caller,
  routineId: string,
): Promise<RoutineShare> {
  const routine = await ownRoutine(context.database, caller, routineId);
  if (!routine || routine.deletedAt) throw new HttpError(404, NO_ROUTINE_FOUND);
  const code = await claimCode(context.database, routineId, newShareId());
  return code ? { code } : shareRoutine(context, caller, routineId);
}

export function previewShare({ database }: Context, code: string): Promise<SharedRoutine> {
  return database.snapshot(async (tx) => {
    const { name, items, ownerId } = await routineWith(tx, code);
    const owner = await findRow(tx, 'users', ownerId);
    const exercises = (await findCustomExercises(tx, items)).map(({ row }) => ({
      id: row.id,
      name: row.name,
      primaryMuscle: row.primaryMuscle,
      secondaryMuscles: row.secondaryMuscles,
      equipment: row.equipment,
      tracking: row.tracking,
      instructions: row.instructions,
      figure: row.figure,
    }));
    return { name, items, ownerName: owner!.displayName, exercises };
  });
}

export async function copyShare(
  context: Context,
  caller: Caller,
  code: string,
  { routineId }: RoutineCopy,
): Promise<RoutineCopy> {
  const saved = await context.database.transaction(async (tx) => {
    await lockCaller(tx, caller.id);
    if (await ownRoutine(tx, caller, routineId)) return [];

    const source = await routineWith(tx, code);
    const ledger = openLedger(context, [
      ...(await findCustomExercises(tx, source.items)),
      ...(await findExerciseCopies(tx, [caller.id])),
    ]);
    copyRoutineTo(ledger, source, { id: routineId, ownerId: caller.id });
    return saveLedger(tx, ledger);
  });
  context.announce(saved);
  return { routineId };
}
