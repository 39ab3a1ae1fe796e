import { z } from 'zod';

import type { Notice } from '../coaching';
import { idField, instantField, LIMITS } from '../validation';
import type { Rows, TableName } from './tables';

/** Loose on purpose: a bad table, operation or payload rejects its item, not the batch. */
const pushItemSchema = z.object({
  id: z.string({ error: 'Each item needs an id' }).min(1).max(LIMITS.name),
  table: z.unknown().optional(),
  op: z.unknown().optional(),
  payload: z.unknown().optional(),
});

export const pushRequestSchema = z.object({
  items: z
    .array(pushItemSchema, { error: 'Send a list of items' })
    .max(LIMITS.pushItems, { error: `Send at most ${LIMITS.pushItems} items at once` }),
});

export const deletionSchema = z.object({ id: idField, updatedAt: instantField });

export type PushItem = { id: string; table: TableName; op: 'upsert' | 'delete'; payload: unknown };

export type PushResult = {
  id: string;
  status: 'applied' | 'stale' | 'rejected' | 'forbidden';
  message?: string;
  /** The row that won, when this item is stale. */
  current?: Rows[TableName];
};
export type PushResponse = { results: PushResult[] };

export const pullQuerySchema = z.object({
  since: z.string().max(LIMITS.name).optional(),
  athleteId: idField.optional(),
});
export type PullQuery = z.output<typeof pullQuerySchema>;

export type Changes = { [T in TableName]?: Rows[T][] };
export type PullResponse = {
  changes: Changes;
  cursor: string;
  hasMore: boolean;
  serverTime: string;
};

/** A browser cannot see ping frames, so the server also sends a heartbeat event this often. */
export const HEARTBEAT_MS = 25_000;
/** The close code of a socket whose token is missing, expired or revoked. */
export const SOCKET_UNAUTHORIZED = 4401;

export type RealtimeEvent =
  | { type: 'ready' }
  | { type: 'heartbeat' }
  | { type: 'changed'; athleteId: string; notice?: Notice };
