import { on, once } from 'node:events';

import type { RealtimeEvent } from '@rackside/domain/sync';
import { WebSocket } from 'ws';

type Change = Extract<RealtimeEvent, { type: 'changed' }>;

export type TestSocket = {
  /** The next change that passes the test, skipping those before it. */
  nextChange: (matches?: (change: Change) => unknown) => Promise<Change>;
  /** Resolves with the close code. */
  closed: Promise<number>;
  close: () => void;
};

/** Resolves once the server is ready, and rejects if it closes the socket instead. */
export async function openSocket(serverUrl: string, token: string): Promise<TestSocket> {
  const socket = new WebSocket(`${serverUrl}/realtime`);
  const messages = on(socket, 'message', { close: ['close'] });
  const closed = once(socket, 'close').then(([code]) => code as number);

  async function nextEvent(): Promise<RealtimeEvent> {
    const { done, value } = await messages.next();
    if (done) throw new Error(`The socket closed with code ${await closed}`);
    return JSON.parse(String(value[0]));
  }

  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  while ((await nextEvent()).type !== 'ready');

  return {
    async nextChange(matches = () => true) {
      for (;;) {
        const event = await nextEvent();
        if (event.type === 'changed' && matches(event)) return event;
      }
    },
    closed,
    close: () => socket.close(),
  };
}
