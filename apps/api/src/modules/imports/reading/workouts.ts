import { recoveryField } from '@rackside/domain/session';
import { numberIn } from '@rackside/domain/validation';

import type { Amounts } from './amounts';
import { fittedInstant, type DateReader, type Moment } from './dates';
import type { Column } from './dialects';
import type { LoggedWorkout } from './logbook.types';
import { readSoreness, withoutFormulaGuard } from './ownCells';
import type { Row, Sheet } from './sheet';
import { fitted, Unfit } from './unfit';

// People forget to finish a workout, and their app keeps counting.
const lengthField = numberIn('A workout’s length', { min: 0, max: 366 * 86_400 });

type Readers = { sheet: Sheet; amounts: Amounts; readDate: DateReader };

/** A workout with no sets yet, from the first of its rows. */
export function openWorkout({ sheet, amounts, readDate }: Readers, row: Row): LoggedWorkout {
  const { cell, headers, positions } = sheet;
  const dateIn = (column: Column): Moment => readDate(cell(row, column), row.line);
  const notes = new Set<string>();

  /** A detail that cannot be read goes in the notes, and does not cost the workout its sets. */
  function detail<Value>(column: Column, read: () => Value): Value | undefined {
    try {
      return cell(row, column) ? read() : undefined;
    } catch (error) {
      if (!(error instanceof Unfit)) throw error;
      notes.add(`${headers[positions[column]!]}: ${cell(row, column)}`);
    }
  }

  const start = dateIn('start');
  const endByLength = detail('duration', () =>
    fittedInstant(start.ms + fitted(lengthField, amounts.seconds(row, 'duration')) * 1000),
  );
  return {
    line: row.line,
    name: withoutFormulaGuard(cell(row, 'workout')),
    start,
    date: detail('day', () => dateIn('day').day) ?? start.day,
    endMs: detail('end', () => dateIn('end').ms) ?? endByLength ?? start.ms,
    recovery:
      detail('recovery', () => fitted(recoveryField, amounts.number(row, 'recovery'))) ?? null,
    soreness: detail('soreness', () => readSoreness(cell(row, 'soreness'))) ?? [],
    notes,
    sets: [],
    setCounts: new Map(),
  };
}
