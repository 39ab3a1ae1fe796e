import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { build } from 'esbuild';

import { COACH } from '../apps/api/dev/samples/cast';
import { findDevTraces } from '../dev/devTraces';

async function tracesInBuildOf(contents: string, sourcemap = true): Promise<string[]> {
  const outdir = mkdtempSync(join(tmpdir(), 'rackside-'));
  try {
    const stdin = { contents, resolveDir: join(__dirname, '../apps/api') };
    await build({ stdin, outdir, sourcemap, bundle: true, platform: 'node' });
    return findDevTraces(outdir);
  } finally {
    rmSync(outdir, { recursive: true });
  }
}

test('a build of product code passes', async () => {
  expect(await tracesInBuildOf(`export * from './src/errors'`)).toEqual([]);
});

test('a stand-in is found', async () => {
  expect(await tracesInBuildOf(`export * from './dev/consoleMailer'`)).toEqual([
    expect.stringContaining('dev/consoleMailer.ts'),
  ]);
});

test('a test login is found, even one pasted into product code', async () => {
  expect(await tracesInBuildOf(`export const hint = '${COACH.password}'`)).toEqual([
    expect.stringContaining(COACH.password),
  ]);
});

test('a build that cannot be checked does not pass', async () => {
  expect(await tracesInBuildOf('export {}', false)).toEqual([
    expect.stringContaining('no source map'),
  ]);
});
