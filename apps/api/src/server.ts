import { join } from 'node:path';

import { readEnv } from './config/env';
import { readSettings } from './config/settings';
import { serve } from './serve';

const WEB_EXPORT = join(__dirname, '../../mobile/dist');
const SHUTDOWN_LIMIT_MS = 25_000;

function fail(error: NodeJS.ErrnoException): never {
  // When a host has several addresses and none answers, Node gives a code and no message.
  console.error(`Rackside stopped: ${error.message || error.code}`);
  process.exit(1);
}

async function main(): Promise<void> {
  const server = await serve(readEnv(readSettings()), { webRoot: WEB_EXPORT });
  const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(`Rackside is listening on ${server.url}`);

  await signalled;
  setTimeout(fail, SHUTDOWN_LIMIT_MS, new Error('Requests did not finish in time')).unref();
  await server.stop();
}

main().catch(fail);
