// Finishes a web export: a service worker that opens it offline, and compressed copies to serve.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { generateSW } from 'workbox-build';

const EXPORT = 'dist';
const COMPRESSIBLE = /\.(js|css|ttf|wasm)$/;
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const { warnings } = await generateSW({
  swDest: join(EXPORT, 'service-worker.js'),
  globDirectory: EXPORT,
  globPatterns: ['**/*'],
  maximumFileSizeToCacheInBytes: 20_000_000,
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  navigateFallback: 'index.html',
  navigateFallbackDenylist: [/^\/health/],
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

for (const name of readdirSync(EXPORT, { recursive: true })) {
  if (!COMPRESSIBLE.test(name)) continue;
  const path = join(EXPORT, name);
  const content = readFileSync(path);
  writeFileSync(`${path}.br`, brotliCompressSync(content, BROTLI));
  writeFileSync(`${path}.gz`, gzipSync(content));
}
