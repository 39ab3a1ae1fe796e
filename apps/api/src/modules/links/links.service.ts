import { randomUUID } from 'node:crypto';

import type { User } from '@rackside/domain/account';
import {
  NO_COACH_FOUND,
  parseShareId,
  type CoachLookup,
  type LinkRequest,
  type LinkResponse,
} from '@rackside/domain/coaching';
import type { TrainingPlan } from '@rackside/domain/sync';

import type { Context } from '../../context';
import type { Queryable } from '../../db/database';
import { HttpError } from '../../errors';
import { lockCaller } from '../access/access.service';
import { deliverPlan, planOf, type Delivery } from '../assignments/assignments.service';
import type { Caller } from '../auth/auth.types';
import { findRow } from '../sync/rows.repository';
import {
  activateLink,
  endLink,
  findActiveLink,
  findMisnamedLinks,
  findUserByShareId,
  renameLinks,
  type LinkEnds,
} from './links.repository';

const NOTHING_DELIVERED: Delivery = { scheduled: 0, saved: [] };

const usersOf = (links: LinkEnds[]): string[] =>
  links.flatMap(({ coachId, athleteId }) => [coachId, athleteId]);

async function coachWith(tx: Queryable, typedId: string, caller: Caller): Promise<User> {
  const shareId = parseShareId(typedId);
  const user = shareId === null ? undefined : await findUserByShareId(tx, shareId);
  if (user?.id === caller.id) throw new HttpError(400, 'You cannot link to your own ID');
  if (user?.role !== 'coach') throw new HttpError(400, NO_COACH_FOUND);
  return user;
}

async function welcomePlanOf(tx: Queryable, coach: User): Promise<TrainingPlan | null> {
  const program = coach.welcomeProgramId && (await findRow(tx, 'programs', coach.welcomeProgramId));
  if (!program || program.deletedAt) return null;
  const plan = await planOf(tx, program);
  return plan.days.length > 0 ? plan : null;
}

/** Changes links with both ends locked, which waits out any write that relied on them. */
async function changeLinks<Result>(
  { database, announce }: Context,
  callerId: string,
  links: LinkEnds[],
  change: (tx: Queryable) => Promise<Result>,
): Promise<Result> {
  const result = await database.transaction(async (tx) => {
    await lockCaller(tx, callerId, usersOf(links));
    return change(tx);
  });
  announce(usersOf(links).map((ownerId) => ({ ownerId })));
  return result;
}

export function lookUpCoach(
  context: Context,
  caller: Caller,
  shareId: string,
): Promise<CoachLookup> {
  return context.database.snapshot(async (tx) => {
    const coach = await coachWith(tx, shareId, caller);
    const link = await findActiveLink(tx, { coachId: coach.id, athleteId: caller.id });
    const plan = await welcomePlanOf(tx, coach);
    return {
      displayName: coach.displayName,
      alreadyLinked: link !== undefined,
      welcomeProgram: plan && {
        name: plan.name,
        weeks: plan.weeks,
        slots: plan.days.map(({ week, dayIndex }) => ({ week, dayIndex })),
      },
    };
  });
}

export async function linkCoach(
  context: Context,
  caller: Caller,
  { shareId, startDate }: LinkRequest,
): Promise<LinkResponse> {
  const { id: coachId } = await coachWith(context.database, shareId, caller);
  const ends = { coachId, athleteId: caller.id };

  const { saved, ...response } = await changeLinks(context, caller.id, [ends], async (tx) => {
    const existing = await findActiveLink(tx, ends);
    if (existing) return { link: existing, alreadyLinked: true, ...NOTHING_DELIVERED };

    // Read again under the lock: the coach may have changed the program, or left.
    const plan = await welcomePlanOf(tx, await coachWith(tx, shareId, caller));
    const linked = { link: await activateLink(tx, ends, context.clock()), alreadyLinked: false };
    if (!plan || !startDate) return { ...linked, ...NOTHING_DELIVERED };

    const welcome = { assignmentId: randomUUID(), athleteIds: [caller.id], startDate };
    return { ...linked, ...(await deliverPlan(tx, context, plan, welcome)) };
  });
  context.announce(saved);
  return response;
}

export async function unlink(context: Context, caller: Caller, linkId: string): Promise<void> {
  const link = await findRow(context.database, 'coachLinks', linkId);
  if (!link) throw new HttpError(404, 'This link no longer exists');
  if (!usersOf([link]).includes(caller.id)) throw new HttpError(403, 'This is not your link');
  await changeLinks(context, caller.id, [link], (tx) => endLink(tx, linkId, context.clock()));
}

/** A link carries both names, so that each end can show the other's without a connection. */
export async function refreshLinkNames(context: Context, userId: string): Promise<void> {
  const links = await findMisnamedLinks(context.database, userId);
  if (links.length === 0) return;
  await changeLinks(context, userId, links, (tx) => renameLinks(tx, links, context.clock()));
}
