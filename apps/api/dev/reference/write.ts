import { writeFile } from 'node:fs/promises';

import { format } from 'prettier';

import { generateReference, REFERENCE_PATH } from './reference';

void generateReference()
  .then((reference) => format(reference, { parser: 'markdown' }))
  .then((reference) => writeFile(REFERENCE_PATH, reference));
