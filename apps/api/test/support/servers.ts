import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { buildApp, type AppOptions } from '../../src/app';
import type { App, Clock } from '../../src/context';
import { openDatabase, type Database } from '../../src/db/database';
import { createScratchDatabase } from './scratchDatabase';

export type TestServer = {
  url: string;
  app: App;
  database: Database;
  clock: Clock;
  stop: () => Promise<void>;
};
type ServerOptions = Partial<AppOptions> & { port?: number };

const POOL_SIZE = 4;
const API_ROOT = join(__dirname, '../..');

/** A server in this process. Unless it is handed a database, it has a scratch one of its own. */
export async function startServer({
  port = 0,
  ...options
}: ServerOptions = {}): Promise<TestServer> {
  const scratch = options.database ? undefined : await createScratchDatabase();
  const database = options.database ?? openDatabase(scratch!.url, POOL_SIZE);
  const clock = options.clock ?? (() => new Date());
  const app = await buildApp({ mailer: null, ...options, database, clock });
  const url = await app.listen({ host: '127.0.0.1', port });

  async function stop(): Promise<void> {
    const closed = app.close();
    app.server.closeAllConnections();
    await closed;
    if (scratch) await database.close().then(scratch.drop);
  }
  return { url, app, database, clock, stop };
}

export type ServerProcess = {
  url: string;
  pid: number;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
};
type ProcessOptions = {
  databaseUrl: string;
  port?: number;
  /** Runs the output of `npm run build` in place of the source. */
  built?: boolean;
  env?: Record<string, string>;
};

/** The production entry in a process of its own. */
export async function spawnServer(options: ProcessOptions): Promise<ServerProcess> {
  const { databaseUrl, port = 0, built = false, env } = options;
  const entry = built ? ['dist/server.js'] : ['--require', 'tsx/cjs', 'src/server.ts'];
  const child = spawn(process.execPath, entry, {
    cwd: API_ROOT,
    env: { ...process.env, DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: `${port}`, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    void exited.then(() => reject(new Error('The server exited before it was listening')));
    child.stdout.on('data', (output) => {
      const address = /listening on (http:\S+)/.exec(String(output))?.[1];
      if (address) resolve(address);
      else process.stdout.write(output);
    });
  });

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    child.kill(signal);
    await exited;
  }
  return { url, pid: child.pid!, stop };
}
