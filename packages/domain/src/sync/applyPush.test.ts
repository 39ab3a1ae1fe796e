import fc from 'fast-check';

import type { Actor } from './access';
import { applyPush } from './applyPush';
import { factsOf, parseItem, type UncheckedItem } from './edits';
import { Ledger, type StoredRow } from './ledger';
import { TABLES } from './tables';

const uuid = (n: number): string => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
const atSecond = (second: number): string => new Date(second * 1000).toISOString();

const athlete: Actor = { id: uuid(1), role: 'athlete', clientIds: [], coachIds: [] };
const STAMPS = { now: atSecond(100), newId: () => uuid(999) };

/** Pushes each item in a batch of its own, and gives the rows that are stored in the end. */
function storedAfter(items: UncheckedItem[]): StoredRow[] {
  const stored = new Map<string, StoredRow>();
  for (const item of items) {
    const ledger = new Ledger([...stored.values()], STAMPS);
    applyPush(ledger, athlete, [parseItem(item)]);
    for (const change of ledger.changes()) stored.set(change.row.id, change);
  }
  return [...stored.values()];
}

/** A keyed row keeps whichever id came first, so it is compared by its key. */
const contentOf = (rows: StoredRow[]): Map<string, unknown> =>
  new Map(rows.map(({ table, row }) => [factsOf(table, row).key ?? row.id, { ...row, id: null }]));

const edits = fc
  .array(
    fc.record({
      isRoutine: fc.boolean(),
      row: fc.integer({ min: 1, max: 2 }),
      second: fc.integer({ min: 0, max: 3 }),
      isDeleted: fc.boolean(),
    }),
    { minLength: 2 },
  )
  .map((drafts) =>
    drafts.map(({ isRoutine, row, second, isDeleted }, index): UncheckedItem => {
      const updatedAt = atSecond(second);
      const fields = isRoutine
        ? { id: uuid(10 + row), ownerId: athlete.id, name: `Edit ${index}`, items: [] }
        : {
            id: uuid(100 + index),
            athleteId: athlete.id,
            date: `2027-01-0${row}`,
            weightKg: 70 + index,
          };
      const payload = { ...fields, updatedAt, deletedAt: isDeleted ? updatedAt : null };
      return {
        id: `${index}`,
        table: isRoutine ? 'routines' : 'bodyWeights',
        op: 'upsert',
        payload,
      };
    }),
  );

test('edits end in the same rows in whatever order, and however often, they arrive', () => {
  const withRedelivery = edits.chain((items) => {
    const twice = [...items, ...items];
    return fc.tuple(fc.constant(items), fc.shuffledSubarray(twice, { minLength: twice.length }));
  });
  fc.assert(
    fc.property(withRedelivery, ([inOrder, shuffled]) => {
      const expected = contentOf(storedAfter(inOrder));
      expect(expected.size).toBeGreaterThan(0);
      expect(contentOf(storedAfter(shuffled))).toEqual(expected);
    }),
    { seed: 1 },
  );
});

test('an item that is nonsense is refused with a message, and changes nothing', () => {
  const nonsense = fc.record({
    id: fc.constant('item'),
    table: fc.oneof(fc.constantFrom(...Object.keys(TABLES)), fc.jsonValue()),
    op: fc.oneof(fc.constantFrom('upsert', 'delete'), fc.jsonValue()),
    payload: fc.jsonValue(),
  });
  fc.assert(
    fc.property(nonsense, (item) => {
      const ledger = new Ledger([], STAMPS);
      expect(applyPush(ledger, athlete, [parseItem(item)])).toEqual([
        {
          id: 'item',
          status: expect.stringMatching(/rejected|forbidden/),
          message: expect.any(String),
        },
      ]);
      expect(ledger.changes()).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
