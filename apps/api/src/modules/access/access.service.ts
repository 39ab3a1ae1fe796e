import { mayAccess, type Actor } from '@rackside/domain/sync';

import { LostRace, type Queryable } from '../../db/database';
import { HttpError } from '../../errors';
import { signedOut } from '../auth/auth.service';
import { findActor, lockOwners, type Identity } from './access.repository';

export function requireAccess(actor: Actor, athleteIds: readonly string[]): void {
  if (athleteIds.every((athleteId) => mayAccess(actor, athleteId))) return;
  throw new HttpError(403, 'You are not linked to this athlete');
}

export function requireCoach({ role }: Identity): void {
  if (role !== 'coach') throw new HttpError(403, 'Only coaches can do this');
}

/** Locks a request's user, whose account may have been deleted since their token was checked. */
export async function lockCaller(
  tx: Queryable,
  callerId: string,
  otherIds: readonly string[] = [],
): Promise<void> {
  const locked = await lockOwners(tx, [callerId, ...otherIds]);
  if (!locked.includes(callerId)) throw signedOut();
}

/** Locks a user and their clients, so that none of those links ends before the transaction does. */
export async function lockActor(tx: Queryable, user: Identity): Promise<Actor> {
  const clientIds = user.role === 'coach' ? (await findActor(tx, user)).clientIds : [];
  await lockCaller(tx, user.id, clientIds);
  const actor = await findActor(tx, user);
  if (actor.clientIds.some((id) => !clientIds.includes(id))) throw new LostRace('A client joined');
  return actor;
}
