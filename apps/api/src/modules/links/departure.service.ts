import type { Context } from '../../context';
import { LostRace, type Queryable } from '../../db/database';
import { lockCaller } from '../access/access.service';
import { eraseMentions, findContacts, releaseExerciseCopies } from './departure.repository';

/**
 * Takes a user out of other people's rows before their account is deleted. A cascade alone would
 * change those rows without their devices hearing of it. Gives the owners to announce.
 */
export async function detachUser(
  tx: Queryable,
  { clock }: Pick<Context, 'clock'>,
  userId: string,
): Promise<{ ownerId: string }[]> {
  const contacts = await findContacts(tx, userId);
  await lockCaller(tx, userId, contacts);
  const isNew = (id: string): boolean => !contacts.includes(id);
  if ((await findContacts(tx, userId)).some(isNew)) throw new LostRace('Someone linked meanwhile');

  await eraseMentions(tx, userId, clock());
  await releaseExerciseCopies(tx, userId);
  return contacts.map((ownerId) => ({ ownerId }));
}
