import { bodyWeightSchema } from '@rackside/domain/body';
import { setLogSchema } from '@rackside/domain/session';
import type { ImportQuery, SkippedRow } from '@rackside/domain/transfer';

import { HttpError } from '../../../errors';
import { inSlices } from '../../../slices';
import { createAmountReader } from './amounts';
import { createDateReader } from './dates';
import type { Column } from './dialects';
import { describeDistance, describeLift, isSetRow, readLift } from './lifts';
import type { Logbook, LoggedWorkout, NamedExercise } from './logbook.types';
import { readTraits, withoutFormulaGuard } from './ownCells';
import { readSheet, type Row } from './sheet';
import { fitted, Unfit } from './unfit';
import { openWorkout } from './workouts';

const ROWS_PER_SLICE = 500;
const BODY_WEIGHT = /^(body.?)?weight$|^$/i;

export async function readLogbook(file: string, query: ImportQuery): Promise<Logbook> {
  const sheet = await readSheet(file);
  const { cell } = sheet;
  const amounts = createAmountReader(sheet, query.unit);
  const readDate = createDateReader(sheet, query);
  const text = (row: Row, column: Column): string => withoutFormulaGuard(cell(row, column));

  const workouts = new Map<string, LoggedWorkout>();
  const exercises = new Map<string, NamedExercise>();
  const weighIns: Logbook['weighIns'] = new Map();
  const skipped: SkippedRow[] = [];

  /** Reports the row if `read` finds it unfit. */
  function attempt<Value>({ line }: Row, read: () => Value): Value | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof Unfit)) throw error;
      skipped.push({ line, reason: error.reason });
    }
  }

  function addWeighIn(row: Row): void {
    if (!BODY_WEIGHT.test(cell(row, 'measurement'))) return;
    const kg = amounts.kg(row, 'bodyWeight');
    if (kg === 0) return;
    const written = `${cell(row, 'day') || cell(row, 'start')} ${cell(row, 'time')}`;
    const { day, ms } = readDate(written.trim().replace(/[T ]0?0:00(:00)? /, ' '), row.line);
    const weightKg = fitted(bodyWeightSchema.shape.weightKg, kg);
    if (ms >= (weighIns.get(day)?.ms ?? ms)) weighIns.set(day, { line: row.line, ms, weightKg });
  }

  function workoutOf(row: Row): LoggedWorkout {
    const key = `${readDate(cell(row, 'start'), row.line).ms} ${cell(row, 'workout').toLowerCase()}`;
    if (!workouts.has(key)) workouts.set(key, openWorkout({ sheet, amounts, readDate }, row));
    return workouts.get(key)!;
  }

  function exerciseOf(row: Row): NamedExercise {
    const [name, stated] = [text(row, 'exercise'), cell(row, 'customExercise')];
    if (!name) throw new Unfit('The row names no exercise');
    const key = `${name} ${stated}`.toLowerCase().replace(/\s+/g, ' ');
    if (!exercises.has(key)) {
      const traits = stated ? readTraits(stated) : null;
      exercises.set(key, { key, name, category: cell(row, 'category'), traits, lifts: [] });
    }
    return exercises.get(key)!;
  }

  function addSet(row: Row, { sets, setCounts }: LoggedWorkout): true {
    const lift = readLift(sheet, amounts, row);
    const exercise = exerciseOf(row);
    const count = (setCounts.get(exercise) ?? 0) + 1;
    const setNo = fitted(setLogSchema.shape.setNo, amounts.number(row, 'setNo') || count);
    setCounts.set(exercise, count);
    sets.push({ exercise, setNo, lift });
    exercise.lifts.push(lift);
    return true;
  }

  function addToWorkout(row: Row): void {
    const workout = workoutOf(row);
    const isLeftOut = isSetRow(sheet, row) && !attempt(row, () => addSet(row, workout));
    const set = isLeftOut ? `line ${row.line}` : `set ${workout.sets.at(-1)?.setNo ?? 1}`;
    const unkept = [isLeftOut && describeLift(sheet, row), describeDistance(sheet, row)].filter(
      Boolean,
    );

    if (cell(row, 'workoutNotes')) workout.notes.add(text(row, 'workoutNotes'));
    if (cell(row, 'setNotes'))
      workout.notes.add(`${text(row, 'exercise')}: ${text(row, 'setNotes')}`);
    if (isLeftOut || unkept.length > 0)
      workout.notes.add(`${text(row, 'exercise')} (${set}): ${unkept.join(', ')}`);
  }

  function addRow(row: Row): void {
    const isWeighIn = cell(row, 'bodyWeight') !== '' || sheet.positions.exercise === undefined;
    if (isWeighIn) addWeighIn(row);
    if (!isWeighIn || cell(row, 'exercise')) addToWorkout(row);
  }

  for await (const rows of inSlices(sheet.rows, ROWS_PER_SLICE)) {
    for (const row of rows) attempt(row, () => addRow(row));
  }

  const [first] = skipped;
  if (first && workouts.size + weighIns.size === 0) {
    throw new HttpError(
      400,
      `No row of this file can be read. Line ${first.line}: ${first.reason}`,
    );
  }
  return {
    source: sheet.source,
    workouts: [...workouts.values()],
    exercises: [...exercises.values()],
    weighIns,
    skipped,
  };
}
