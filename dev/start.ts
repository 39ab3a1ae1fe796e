import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';

import { loadSamples, type SampleLogin } from '../apps/api/dev/samples';
import { startDevServer } from '../apps/api/dev/server';
import { readSettings } from '../apps/api/src/config/settings';

const DEV_ENTRY = join(__dirname, '../apps/mobile/dev');
const USUAL_EXPO_PORT = 8081;
// Expo otherwise calls its own servers and downloads a debugger as it starts.
const WITHOUT_NETWORK = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

type Ports = { expo: number; api: string };

function firstFreePort(port: number): Promise<number> {
  return new Promise((resolve, reject) => {
    const probe = createServer().listen(port, () => probe.close(() => resolve(port)));
    probe.on('error', (error: NodeJS.ErrnoException) =>
      error.code === 'EADDRINUSE' ? resolve(firstFreePort(port + 1)) : reject(error),
    );
  });
}

function printWelcome(ports: Ports, logins: SampleLogin[]): void {
  const network = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  const accounts = logins.map(
    ({ role, email, password }) => `  ${role.padEnd(9)}${email.padEnd(20)}${password}`,
  );
  console.log(`
Rackside is running
  Browser  http://localhost:${ports.expo}
  Phone    ${network ? `exp://${network.address}:${ports.expo}` : 'needs a network'}
  API      http://localhost:${ports.api}

Sample logins
${accounts.join('\n')}
`);
}

/** Resolves with Expo's exit code. In a terminal it reads the keys, Ctrl-C among them. */
async function runExpo(ports: Ports): Promise<number> {
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', '--port', `${ports.expo}`],
    {
      cwd: DEV_ENTRY,
      stdio: 'inherit',
      env: { ...WITHOUT_NETWORK, ...readSettings(), EXPO_PUBLIC_DEV_API_PORT: ports.api },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  const [exitCode] = await once(expo, 'exit');
  return exitCode ?? 0;
}

async function main(): Promise<void> {
  const expoPort = await firstFreePort(USUAL_EXPO_PORT);
  const server = await startDevServer(expoPort);
  const ports = { expo: expoPort, api: new URL(server.url).port };
  printWelcome(ports, await loadSamples(server.url));
  process.exitCode = await runExpo(ports);
  await server.stop();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
