import {
  applyPush,
  mayAccess,
  parseItem,
  pullQuerySchema,
  pushRequestSchema,
  rejected,
  type UncheckedItem,
} from '@rackside/domain/sync';

import { ApiError } from '@/services/api';

import type { Records } from './records';
import { parsed, type Routes } from './route';

/** Gives the reason to reject an item that the rules would accept, if there is to be one. */
export type Refusal = (item: UncheckedItem) => string | false;

export function syncRoutes(records: Records, refusalOf: Refusal): Routes {
  const clampedStamps = new Map<string, string>();
  return {
    'POST /sync'({ caller, body }) {
      const actor = records.actorOf(caller());
      const items = parsed(pushRequestSchema, body).items.map((item) => {
        const reason = refusalOf(item);
        return reason ? rejected(item.id, reason) : parseItem(item);
      });
      return {
        results: records.transact((ledger) => applyPush(ledger, actor, items, clampedStamps)),
      };
    },

    'GET /sync'({ caller, query }) {
      const actor = records.actorOf(caller());
      const { since = '0', athleteId = actor.id } = parsed(pullQuerySchema, query);
      if (!mayAccess(actor, athleteId)) throw new ApiError(403, 'You do not have access');
      return records.page(actor.id, athleteId, Number(since));
    },
  };
}
