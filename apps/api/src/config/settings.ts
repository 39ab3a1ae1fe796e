import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

const FILE = '.env';

/** The environment, over the `.env` of the working directory. */
export function readSettings(): NodeJS.ProcessEnv {
  return { ...(existsSync(FILE) && parseEnv(readFileSync(FILE, 'utf8'))), ...process.env };
}
