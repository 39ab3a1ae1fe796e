import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { readSettings } from '../../apps/api/src/config/settings';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const SMALL_PHONE = { width: 320, height: 640 };
export const PHONE = { width: 390, height: 844 };
export const DESK = { width: 1280, height: 800 };

function findOnPath(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const found = NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(
    existsSync,
  );
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export const LAUNCH_OPTIONS = {
  executablePath: readSettings().CHROMIUM_PATH || findOnPath(),
  args: [
    '--disable-background-networking',
    '--no-proxy-server',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
};
