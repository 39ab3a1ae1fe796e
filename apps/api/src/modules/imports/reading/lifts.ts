import type { Lift, SetKind } from '@rackside/domain/session';
import { durationField, loadField, repsField, rpeField } from '@rackside/domain/validation';

import type { Amounts } from './amounts';
import type { Column } from './dialects';
import type { Row, Sheet } from './sheet';
import { fitted, Unfit } from './unfit';

const KINDS: [SetKind, RegExp][] = [
  ['warmup', /^(w|warm.?up)$/i],
  ['drop', /^(d|drop.?(set)?)$/i],
  ['failure', /^(f|failure)$/i],
];
const MEASURES: Column[] = ['load', 'unit', 'reps', 'seconds', 'rpe'];

const hasAmount = (text: string): boolean => /[1-9]/.test(text);

/** Strong gives rest timers and notes rows of their own, with a word in place of the set's number. */
export function isSetRow({ source, cell }: Sheet, row: Row): boolean {
  if (hasAmount(cell(row, 'reps')) || hasAmount(cell(row, 'load'))) return true;
  if (source === 'Strong' && /^\D{2,}$/.test(cell(row, 'kind'))) return false;
  return cell(row, 'exercise') !== '' || hasAmount(cell(row, 'seconds'));
}

export function readLift({ cell, width }: Sheet, amounts: Amounts, row: Row): Lift {
  if (row.cells.length > width) throw new Unfit('The row has more cells than the header');
  const seconds = amounts.seconds(row, 'seconds');
  const rpe = amounts.number(row, 'rpe');
  const load = amounts.kg(row, 'load');
  const isAssistance = load < 0 && /assist/i.test(cell(row, 'exercise'));
  const kind = cell(row, 'kind');
  return {
    kind: KINDS.find(([, names]) => names.test(kind))?.[0] ?? 'working',
    reps: fitted(repsField, amounts.number(row, 'reps') || (seconds ? 1 : 0)),
    load: fitted(loadField, isAssistance ? -load : load),
    durationSec: seconds ? fitted(durationField, seconds) : null,
    rpe: rpe ? fitted(rpeField, rpe) : null,
  };
}

function describe({ cell, headers, positions }: Sheet, row: Row, columns: Column[]): string {
  return columns
    .filter((column) => cell(row, column))
    .map((column) => `${headers[positions[column]!]!.trim()} ${cell(row, column)}`)
    .join(', ');
}

/** A row that cannot be a set, as text for the session's notes. */
export function describeLift(sheet: Sheet, row: Row): string {
  return describe(sheet, row, MEASURES);
}

/** Empty unless the row has a distance. */
export function describeDistance(sheet: Sheet, row: Row): string {
  if (!hasAmount(sheet.cell(row, 'distance'))) return '';
  return `${describe(sheet, row, ['distance'])} ${sheet.cell(row, 'distanceUnit')}`.trim();
}
