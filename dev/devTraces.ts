import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { CLIENTS, COACH, LONE_ATHLETE } from '../apps/api/dev/samples/cast';

const LOGINS = [COACH, LONE_ATHLETE, ...CLIENTS.map(({ login }) => login)];
const SECRETS = [...new Set(LOGINS.flatMap(({ email, password }) => [email, password]))];
const TOOLING = /(^|\/)(dev|test|bench)\/|\.(test|spec)\.tsx?$/;

function tracesIn(path: string): string[] {
  const text = readFileSync(path, 'utf8');
  if (!path.endsWith('.map')) return SECRETS.filter((secret) => text.includes(secret));
  const { sources } = JSON.parse(text) as { sources: string[] };
  return sources.filter((source) => !source.includes('node_modules/') && TOOLING.test(source));
}

/** The test logins in a build, and the files of dev or test tooling that its source maps list. */
export function findDevTraces(folder: string): string[] {
  const paths = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.(js|hbc|map)$/.test(name))
    .map((name) => join(folder, name));
  if (!paths.some((path) => path.endsWith('.map'))) return [`${folder} has no source map to check`];
  return paths.flatMap((path) => tracesIn(path).map((trace) => `${path} holds ${trace}`));
}
