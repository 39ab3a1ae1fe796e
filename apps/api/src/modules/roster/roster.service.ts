import { groupBy, isWarmUp } from '@rackside/domain/analytics';
import type { Day } from '@rackside/domain/calendar';
import { attentionReasons, type ClientSummary } from '@rackside/domain/review';
import { countingSets } from '@rackside/domain/session';

import type { Context } from '../../context';
import { findActor } from '../access/access.repository';
import { requireCoach } from '../access/access.service';
import type { Caller } from '../auth/auth.types';
import { findClients, findTargetedSets, type TargetedSet } from './roster.repository';

function rpeGapsOf(targeted: TargetedSet[] = []): number[] {
  const targets = new Map(targeted.map(({ set, targetRpe }) => [set, targetRpe]));
  return countingSets([...targets.keys()]).flatMap((set) =>
    set.rpe === null || isWarmUp(set) ? [] : [set.rpe - targets.get(set)!],
  );
}

export function listClients(
  { database, clock }: Context,
  caller: Caller,
  today: Day = clock().toISOString().slice(0, 10),
): Promise<ClientSummary[]> {
  requireCoach(caller);
  return database.snapshot(async (tx) => {
    const reviewer = { ...(await findActor(tx, caller)), now: clock() };
    const clients = await findClients(tx, reviewer, today);
    const targeted = groupBy(await findTargetedSets(tx, reviewer), (each) => each.athleteId);

    return clients.map(({ missedWorkouts, checkIns, program, ...summary }) => {
      const signs = {
        missedWorkouts,
        checkIns,
        program,
        rpeGaps: rpeGapsOf(targeted.get(summary.id)),
      };
      return { ...summary, attention: attentionReasons(signs, today) };
    });
  });
}
