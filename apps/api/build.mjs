import { readFileSync } from 'node:fs';

import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['src/server.ts', 'src/**/*.worker.js'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  // The workspace's own packages are TypeScript, so only they are bundled.
  external: Object.keys(dependencies).filter((name) => !name.startsWith('@rackside/')),
  sourcemap: true,
  logLevel: 'warning',
});
