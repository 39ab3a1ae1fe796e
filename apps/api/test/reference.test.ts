import { readFileSync } from 'node:fs';

import { generateReference, REFERENCE_PATH } from '../dev/reference/reference';

/** Prettier pads the tables of the file. */
const unpadded = (markdown: string): string =>
  markdown.replace(/ +/g, ' ').replace(/-{3,}/g, '---');

test('docs/api.md is what `npm run docs:api` would write', async () => {
  expect(unpadded(readFileSync(REFERENCE_PATH, 'utf8'))).toBe(unpadded(await generateReference()));
});
