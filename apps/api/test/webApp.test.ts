import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  createScratchDatabase,
  senderFor,
  spawnServer,
  type ScratchDatabase,
  type ServerProcess,
} from './support';

const PAGE = '<!doctype html><title>Rackside</title>';
const FRIEND = 'https://app.example.com';

const WEB_ROOT = mkdtempSync(join(tmpdir(), 'rackside-'));
let scratch: ScratchDatabase;
let server: ServerProcess;

beforeAll(async () => {
  mkdirSync(join(WEB_ROOT, '_expo'));
  writeFileSync(join(WEB_ROOT, 'index.html'), PAGE);
  writeFileSync(join(WEB_ROOT, '_expo/app-1a2b.js'), 'start()');
  scratch = await createScratchDatabase();
  server = await spawnServer({ databaseUrl: scratch.url, env: { WEB_ROOT, CORS_ORIGINS: FRIEND } });
});
afterAll(async () => {
  await server.stop().then(scratch.drop);
  rmSync(WEB_ROOT, { recursive: true });
});

const get = (path: string, headers = {}) => fetch(server.url + path, { headers });

test.each(['/', '/settings', '/client/42?tab=calendar'])(
  '%s gets the page, checked each time',
  async (path) => {
    const response = await get(path, { accept: 'text/html' });
    expect([response.status, await response.text()]).toEqual([200, PAGE]);
    expect(response.headers.get('cache-control')).toBe('no-cache');
  },
);

test('a bundle is kept for good, and a missing one is a 404 that is not', async () => {
  const [found, missing] = [await get('/_expo/app-1a2b.js'), await get('/_expo/app-old.js')];
  expect(found.headers.get('cache-control')).toContain('immutable');
  expect([missing.status, missing.headers.get('cache-control')]).toEqual([404, 'no-cache']);
  expect(await missing.json()).toEqual({ message: expect.any(String) });
});

test('the page may load nothing from elsewhere, and may not be framed', async () => {
  const { headers } = await get('/');
  const policy = headers.get('content-security-policy');
  expect(policy).toContain("default-src 'self'");
  expect(policy).toContain("frame-ancestors 'none'");
  expect(policy).not.toMatch(/https?:|\*|'unsafe-eval'|upgrade-insecure-requests/);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});

test('no cache keeps what the API answers', async () => {
  expect((await get('/sync')).headers.get('cache-control')).toBe('no-store');
});

test.each([
  [FRIEND, FRIEND],
  ['https://other.example.com', null],
])('CORS answers %s with %s', async (origin, allowed) => {
  expect((await get('/health', { origin })).headers.get('access-control-allow-origin')).toBe(
    allowed,
  );
});

test('a body over the limit is a 413 with a message', async () => {
  const answer = await senderFor(server.url)('POST', '/auth/signin', {
    email: 'x'.repeat(2 ** 20),
  });
  expect(answer).toEqual({ status: 413, body: { message: 'That is too large to send' } });
});
