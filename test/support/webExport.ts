import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

const MOBILE = join(__dirname, '../../apps/mobile');
const EXPO_ROOTS = { production: MOBILE, dev: join(MOBILE, 'dev') };

/** Builds an entry's web app and gives its folder. With `SKIP_EXPORT=1`, the last build will do. */
export async function exportWebApp(entry: keyof typeof EXPO_ROOTS): Promise<string> {
  const cwd = EXPO_ROOTS[entry];
  const folder = join(cwd, 'dist');
  if (process.env.SKIP_EXPORT && existsSync(join(folder, 'index.html'))) return folder;

  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: '',
  };
  await promisify(execFile)('npm', ['run', 'build'], { cwd, env });
  return folder;
}
