import { buildApp } from './app';
import { readEnv } from './config/env';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';

async function serve(): Promise<void> {
  const env = readEnv(process.env);
  await migrate(env.DATABASE_URL);
  const database = openDatabase(env.DATABASE_URL);
  const app = await buildApp({ database, mailer: null, clock: () => new Date() });
  const address = await app.listen({ host: env.HOST, port: env.PORT });
  console.log(`Rackside is listening on ${address}`);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => app.close().then(database.close));
  }
}

serve().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
