import fc from 'fast-check';

import { aSet } from '../../test/sessionLogs';
import { amendSet, countingSets } from './countingSets';

const at = (id: string, minute: number) => ({ id, loggedAt: `2027-01-04T10:${minute}:00.000Z` });
const first = aSet('bench', 1000, 5, at('first', 10));
const second = aSet('bench', 100, 4, at('second', 11));
const ids = (logs: Parameters<typeof countingSets>[0]) => countingSets(logs).map(({ id }) => id);

test('a correction takes the place of its set', () => {
  expect(ids([first, second, amendSet(first, { load: 100 }, at('fix', 20))])).toEqual([
    'fix',
    'second',
  ]);
});

test('an undo removes a set, also after a correction', () => {
  const fix = amendSet(first, { load: 100 }, at('fix', 20));
  expect(ids([first, second, fix, amendSet(fix, { voided: true }, at('undo', 21))])).toEqual([
    'second',
  ]);
});

test('of two corrections from two devices the later stands, in any order of arrival', () => {
  const logs = [
    first,
    second,
    amendSet(first, { load: 100 }, at('phone', 20)),
    amendSet(first, { load: 102.5 }, at('tablet', 21)),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(logs, { minLength: logs.length }), (arrived) => {
      expect(ids(arrived)).toEqual(['tablet', 'second']);
    }),
    { seed: 5 },
  );
});
