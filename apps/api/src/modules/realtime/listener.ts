import { Client } from 'pg';

export type Listener = { isListening: () => boolean; close: () => Promise<void> };

type Subscription = {
  /** What to do with a notification's payload, by channel. */
  channels: Record<string, (payload: string) => void>;
  /** Notifications are missed from now until the connection is back. */
  onLost: (error: unknown) => void;
};

const RETRY_MS = 1000;
const PROBE_MS = 10_000;

/** Listens to PostgreSQL on a connection of its own, and connects again whenever that is lost. */
export async function listen(url: string, { channels, onLost }: Subscription): Promise<Listener> {
  let current: Client | null = null;
  let isListening = false;
  let retry: NodeJS.Timeout | undefined;

  async function connect(): Promise<void> {
    const client = new Client({
      connectionString: url,
      application_name: 'rackside listener',
      connectionTimeoutMillis: PROBE_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: PROBE_MS,
    });
    current = client;

    function lose(error: unknown): void {
      if (current !== client) return;
      current = null;
      isListening = false;
      retry = setTimeout(connect, RETRY_MS);
      void client.end();
      onLost(error);
    }

    client.on('error', lose);
    client.on('notification', ({ channel, payload = '' }) => channels[channel]?.(payload));
    try {
      await client.connect();
      for (const channel of Object.keys(channels)) await client.query(`listen ${channel}`);
      isListening = true;
    } catch (error) {
      lose(error);
    }
  }

  await connect();
  return {
    isListening: () => isListening,
    async close() {
      const last = current;
      current = null;
      clearTimeout(retry);
      await last?.end();
    },
  };
}
