import type { AssignRequest, AssignResponse, MissingMaxes } from '@rackside/domain/coaching';
import type { Program } from '@rackside/domain/program';
import { setsOf } from '@rackside/domain/routine';
import {
  assignProgram,
  trainingDaysOf,
  type StoredRow,
  type TrainingPlan,
} from '@rackside/domain/sync';

import type { Context } from '../../context';
import type { Queryable } from '../../db/database';
import { HttpError } from '../../errors';
import { findActor } from '../access/access.repository';
import { lockActor, requireAccess } from '../access/access.service';
import type { Caller } from '../auth/auth.types';
import { findCustomExercises, findExerciseCopies } from '../sync/copies.repository';
import { openLedger, saveLedger } from '../sync/ledger';
import { findRow, findStored } from '../sync/rows.repository';
import { findMissingMaxes, findScheduledCount, insertAssignment } from './assignments.repository';

export type Delivery = AssignResponse & { saved: StoredRow[] };

export async function planOf(tx: Queryable, program: Program): Promise<TrainingPlan> {
  const routineIds = program.days.map(({ routineId }) => routineId);
  const routines = (await findStored(tx, 'routines', routineIds)).map(({ row }) => row);
  return { ...program, days: trainingDaysOf(program, routines) };
}

async function ownPlan(tx: Queryable, caller: Caller, programId: string): Promise<TrainingPlan> {
  const program = await findRow(tx, 'programs', programId);
  if (program && program.coachId !== caller.id)
    throw new HttpError(403, 'This is not your program');
  if (!program || program.deletedAt) throw new HttpError(404, 'This program no longer exists');
  return planOf(tx, program);
}

/** Copies a plan to athletes whom the transaction has locked, and schedules it. */
export async function deliverPlan(
  tx: Queryable,
  context: Context,
  plan: TrainingPlan,
  { athleteIds, ...assignment }: AssignRequest,
): Promise<Delivery> {
  const items = plan.days.flatMap(({ routine }) => routine.items);
  const ledger = openLedger(context, [
    ...(await findCustomExercises(tx, items)),
    ...(await findExerciseCopies(tx, athleteIds)),
  ]);
  const athletes = new Set(athleteIds);
  for (const athleteId of athletes) assignProgram(ledger, plan, { ...assignment, athleteId });
  return { scheduled: athletes.size * plan.days.length, saved: await saveLedger(tx, ledger) };
}

export async function assign(
  context: Context,
  caller: Caller,
  programId: string,
  request: AssignRequest,
): Promise<AssignResponse> {
  const key = { coachId: caller.id, assignmentId: request.assignmentId };
  const { scheduled, saved } = await context.database.transaction(async (tx): Promise<Delivery> => {
    requireAccess(await lockActor(tx, caller), request.athleteIds);
    const earlier = await findScheduledCount(tx, key);
    if (earlier !== undefined) return { scheduled: earlier, saved: [] };

    const plan = await ownPlan(tx, caller, programId);
    if (plan.days.length === 0) throw new HttpError(400, 'Add a workout to this program first');
    const delivery = await deliverPlan(tx, context, plan, request);
    await insertAssignment(tx, key, delivery.scheduled);
    return delivery;
  });
  context.announce(saved);
  return { scheduled };
}

export function missingMaxes(
  { database }: Context,
  caller: Caller,
  programId: string,
): Promise<MissingMaxes> {
  return database.snapshot(async (tx) => {
    const { days } = await ownPlan(tx, caller, programId);
    const needed = days
      .flatMap(({ routine }) => routine.items)
      .filter((item) => setsOf(item).some((set) => set.percentOfMax))
      .map(({ exerciseId }) => exerciseId);
    const { clientIds } = await findActor(tx, caller);
    return { missing: await findMissingMaxes(tx, clientIds, [...new Set(needed)]) };
  });
}
