import type { Actor } from './access';
import { applyEdit, claimedOwner, type Batch } from './applyEdit';
import { updateCopies } from './copies';
import { isEdit, type Edit, type ParsedItem } from './edits';
import { settleFinishedWorkouts } from './finishedWorkouts';
import type { Ledger } from './ledger';
import { leaveNotices, newsOf } from './notices';
import type { PushResult } from './sync.contract';
import type { TableName } from './tables';

/** Exercises go first, to be there for copying. Workouts go last, once their sessions are known. */
const TURNS: Partial<Record<TableName, number>> = { exercises: -1, scheduledWorkouts: 1 };
const turnOf = ({ table }: Edit): number => TURNS[table] ?? 0;

/** An edit may point at a row that comes later. If that row is refused, the batch starts over. */
function applyEdits(batch: Batch): Map<Edit, PushResult> {
  const { ledger, edits, promised } = batch;
  const results = new Map(edits.map((edit) => [edit, applyEdit(batch, edit)]));
  const kept = promised.filter((row) => ledger.find(row.table, row.id)?.ownerId === row.ownerId);
  if (kept.length === promised.length) return results;
  ledger.reset();
  return applyEdits({ ...batch, promised: kept });
}

/** The row that beat an edit may itself have changed by the end of the batch. */
function withLastWinner(ledger: Ledger, { table }: Edit, result: PushResult): PushResult {
  if (!result.current) return result;
  return { ...result, current: ledger.find(table, result.current.id)?.row };
}

/**
 * Applies a batch to the ledger, with all that follows from it, and answers each item.
 * `clampedStamps` outlives the batch: it gains the stamp given to each edit from the future.
 */
export function applyPush(
  ledger: Ledger,
  actor: Actor,
  items: readonly ParsedItem[],
  clampedStamps: Map<string, string> = new Map(),
): PushResult[] {
  const edits = items.filter(isEdit).sort((a, b) => turnOf(a) - turnOf(b));
  const promised = edits
    .filter(({ op }) => op === 'upsert')
    .map((edit) => ({
      table: edit.table,
      id: edit.payload.id,
      ownerId: claimedOwner(edit, actor),
    }));
  const results = applyEdits({ ledger, actor, edits, promised, clampedStamps });

  settleFinishedWorkouts(ledger, actor.id);
  for (const own of ledger.changes().filter(({ ownerId }) => ownerId === actor.id)) {
    updateCopies(ledger, own, [actor.id, ...actor.clientIds]);
  }
  const forClients = ledger.changes().filter(({ ownerId }) => ownerId !== actor.id);
  const news = forClients.flatMap((changed) => newsOf(ledger, changed));
  leaveNotices(ledger, actor.id, news);

  return items.map((item) =>
    isEdit(item) ? withLastWinner(ledger, item, results.get(item)!) : item,
  );
}
