import type { WebSocket } from '@fastify/websocket';
import { HEARTBEAT_MS, SOCKET_UNAUTHORIZED, type RealtimeEvent } from '@rackside/domain/sync';
import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';

import type { Context } from '../../context';
import { HttpError } from '../../errors';
import { identify } from '../auth/auth.service';
import type { Caller } from '../auth/auth.types';
import { listen, type Listener } from './listener';
import { CHANNELS, type Wake } from './realtime.repository';

type Connection = { socket: WebSocket; caller: Caller; hasAnswered: boolean };

const TRY_AGAIN_LATER = 1013;
const HELLO_TIMEOUT_MS = 10_000;
const helloSchema = z.object({ token: z.string() });

function tokenIn(message: unknown): string | undefined {
  try {
    return helloSchema.parse(JSON.parse(String(message))).token;
  } catch {
    return undefined;
  }
}

const send = (socket: WebSocket, event: RealtimeEvent): void => socket.send(JSON.stringify(event));

/** This process's open sockets. Everything that they are told comes through PostgreSQL. */
export class Switchboard {
  private readonly byUser = new Map<string, Set<Connection>>();
  private listener?: Listener;
  private heartbeat?: NodeJS.Timeout;

  constructor(
    private readonly context: Context,
    private readonly log: FastifyBaseLogger,
  ) {}

  async open(): Promise<void> {
    this.listener = await listen(this.context.database.url, {
      channels: {
        [CHANNELS.wake]: (payload) => this.wake(JSON.parse(payload)),
        [CHANNELS.tokenRevoked]: (tokenHash) => this.revoke(tokenHash),
      },
      // A device polls while its socket is down, so closing them all means that none misses a change.
      onLost: (error) => {
        this.log.warn(`Not listening to PostgreSQL, trying again: ${error}`);
        for (const { socket } of this.connections()) socket.close(TRY_AGAIN_LATER);
      },
    });
    this.heartbeat = setInterval(() => this.beat(), HEARTBEAT_MS);
  }

  async close(): Promise<void> {
    clearInterval(this.heartbeat);
    await this.listener?.close();
  }

  /** Waits for the socket's first message, which carries its token. */
  answer(socket: WebSocket): void {
    const timeout = setTimeout(() => socket.close(TRY_AGAIN_LATER), HELLO_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(timeout));
    socket.once('message', (message) => {
      clearTimeout(timeout);
      this.admit(socket, tokenIn(message)).catch((error) => {
        if (error instanceof HttpError) return socket.close(SOCKET_UNAUTHORIZED, error.message);
        this.log.error(error);
        socket.close(TRY_AGAIN_LATER);
      });
    });
  }

  private async admit(socket: WebSocket, token: string | undefined): Promise<void> {
    const caller = await identify(this.context, token);
    if (socket.readyState !== socket.OPEN || !this.listener?.isListening()) {
      return socket.close(TRY_AGAIN_LATER);
    }
    const connection = { socket, caller, hasAnswered: true };
    const ofUser = this.byUser.get(caller.id) ?? new Set();
    this.byUser.set(caller.id, ofUser.add(connection));
    socket.once('close', () => {
      ofUser.delete(connection);
      if (ofUser.size === 0) this.byUser.delete(caller.id);
    });
    // A token revoked during the first check found no socket here to close.
    await identify(this.context, token);
    send(socket, { type: 'ready' });
  }

  private *connections(): Iterable<Connection> {
    for (const ofUser of this.byUser.values()) yield* ofUser;
  }

  private wake({ userId, event }: Wake): void {
    for (const { socket } of this.byUser.get(userId) ?? []) send(socket, event);
  }

  private revoke(tokenHash: string): void {
    for (const { socket, caller } of this.connections()) {
      if (caller.tokenHash === tokenHash) socket.close(SOCKET_UNAUTHORIZED);
    }
  }

  private beat(): void {
    const now = this.context.clock().toISOString();
    for (const connection of this.connections()) {
      const { socket, caller, hasAnswered } = connection;
      // The token may have been extended since. If so, the device gets back in when it reconnects.
      if (!hasAnswered || caller.expiresAt <= now) {
        socket.terminate();
        continue;
      }
      connection.hasAnswered = false;
      socket.once('pong', () => (connection.hasAnswered = true)).ping();
      send(socket, { type: 'heartbeat' });
    }
  }
}
