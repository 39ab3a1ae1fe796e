import type { User } from '@rackside/domain/account';
import {
  HEARTBEAT_MS,
  isIn,
  mayAccess,
  type RealtimeEvent,
  type StoredRow,
} from '@rackside/domain/sync';

import { ApiError, refusal, unreachable, type ApiCall, type SocketHandlers } from '@/services/api';
import type { Clock } from '@/sync/clock';

import type { Transport } from '../device/transport';
import { authRoutes } from './auth.routes';
import { coachingRoutes } from './coaching.routes';
import { Records, streamsOf } from './records';
import type { Routes } from './route';
import { syncRoutes, type Refusal } from './sync.routes';

/** How the stand-in is to misbehave. It stays that way until told otherwise. */
export type Trouble = {
  /** How long an answer takes to come back, after the work is done. */
  delayMs?: number;
  /** A status to answer with, no answer at all, or the work done and its answer lost. */
  fail?: number | 'unreachable' | 'lostReply';
  /** Narrows `delayMs` and `fail` to some calls. */
  when?: (call: ApiCall) => boolean;
  refuse?: Refusal;
  /** A `silent` socket stays open and delivers nothing. */
  sockets?: 'blocked' | 'silent';
};

type Socket = SocketHandlers & { token: string };

const UUID = /[\da-f-]{36}/;

const overTheWire = (value: unknown): unknown => value && JSON.parse(JSON.stringify(value));

/** The API in memory, built on the same rules as the real one. */
export class StandInServer implements Transport {
  trouble: Trouble = {};
  readonly records: Records;
  readonly calls: { route: string; at: number }[] = [];
  private readonly tokens = new Map<string, string>();
  private readonly sockets = new Set<Socket>();
  private readonly routes: Routes;

  constructor(private readonly clock: Clock) {
    this.records = new Records(clock, (changes) => this.announce(changes));
    this.routes = {
      'GET /health': () => ({}),
      ...authRoutes(this.records, this.tokens),
      ...syncRoutes(this.records, (item) => this.trouble.refuse?.(item) ?? false),
      ...coachingRoutes(this.records),
    };
  }

  expireTokens(): void {
    this.tokens.clear();
  }

  dropSockets(): void {
    const open = [...this.sockets];
    this.sockets.clear();
    open.forEach((socket) => socket.onClose());
  }

  async send(call: ApiCall, token = ''): Promise<unknown> {
    const route = `${call.method} ${call.path.replace(UUID, ':id')}`;
    this.calls.push({ route, at: this.clock.now() });
    const { fail, delayMs }: Trouble = this.trouble.when?.(call) === false ? {} : this.trouble;
    if (fail === 'unreachable') throw unreachable();
    if (typeof fail === 'number') throw refusal(fail, null);

    const handle = this.routes[route];
    if (!handle) throw new ApiError(404, 'There is nothing at that address');
    const answer = overTheWire(
      handle({
        body: overTheWire(call.body),
        query: call.query ?? {},
        id: UUID.exec(call.path)?.[0] ?? '',
        token,
        caller: () => this.requireUser(token),
      }),
    );
    if (delayMs) await new Promise<void>((resolve) => this.clock.after(delayMs, resolve));
    if (fail === 'lostReply') throw unreachable();
    return answer;
  }

  listen(handlers: SocketHandlers, token = ''): () => void {
    const socket = { ...handlers, token };
    const beat = (event: RealtimeEvent): void => {
      if (!this.sockets.has(socket)) return;
      this.deliver(socket, event);
      this.clock.after(HEARTBEAT_MS, () => beat({ type: 'heartbeat' }));
    };
    this.sockets.add(socket);
    queueMicrotask(() => {
      if (this.trouble.sockets !== 'blocked' && this.tokens.has(token)) beat({ type: 'ready' });
      else if (this.sockets.delete(socket)) socket.onClose();
    });
    return () => void this.sockets.delete(socket);
  }

  private userOf(token: string): User | undefined {
    return this.records.all('users').find(({ id }) => id === this.tokens.get(token));
  }

  private requireUser(token: string): User {
    const user = this.userOf(token);
    if (!user) throw new ApiError(401, 'Sign in again');
    return user;
  }

  private deliver(socket: Socket, event: RealtimeEvent): void {
    if (this.trouble.sockets !== 'silent') socket.onEvent(event);
  }

  private announce(changes: StoredRow[]): void {
    const notices = changes.filter((stored) => isIn('notices', stored));
    for (const socket of this.sockets) {
      const user = this.userOf(socket.token);
      for (const athleteId of new Set(changes.flatMap(streamsOf))) {
        if (!user || !mayAccess(this.records.actorOf(user), athleteId)) continue;
        const notice = notices.find(({ ownerId }) => ownerId === user.id)?.row;
        this.deliver(socket, { type: 'changed', athleteId, notice });
      }
    }
  }
}
