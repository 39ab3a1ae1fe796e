import { DatabaseError } from 'pg';

import { readEnv } from '../src/config/env';
import { readSettings } from '../src/config/settings';
import { serve, type RunningServer } from '../src/serve';
import { consoleMailer } from './consoleMailer';
import { createDatabase, databaseUrl, runStatement } from './postgres';

const NO_SUCH_DATABASE = '3D000';

async function createIfMissing(url: string): Promise<void> {
  const address = new URL(url);
  try {
    await runStatement(url, 'select').catch((error: DatabaseError) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      return createDatabase(decodeURIComponent(address.pathname.slice(1)));
    });
  } catch (error) {
    address.password &&= '***';
    const trouble = error instanceof DatabaseError ? `said “${error.message}”` : 'did not answer';
    throw new Error(
      `PostgreSQL at ${address} ${trouble}. To use another, set DATABASE_URL in .env.`,
    );
  }
}

/** The API with the console mailer, open to the pages that Expo serves on this port. */
export async function startDevServer(expoPort: number): Promise<RunningServer> {
  const env = readEnv({ ...readSettings(), DATABASE_URL: databaseUrl() });
  await createIfMissing(env.DATABASE_URL);
  return serve(env, { mailer: consoleMailer, corsOrigins: [new RegExp(`:${expoPort}$`)] });
}
