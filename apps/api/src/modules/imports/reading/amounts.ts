import { plainWords } from '@rackside/domain/library';
import { IMPORT_QUESTIONS } from '@rackside/domain/transfer';
import { toKg, type Unit } from '@rackside/domain/units';
import { parseDecimal } from '@rackside/domain/validation';

import { HttpError } from '../../../errors';
import type { Column } from './dialects';
import type { Row, Sheet } from './sheet';
import { Unfit } from './unfit';

const PLAIN = /^\d*(\.\d\d?)?$/;
const NOTHING = /^[-–—]?$/;
const SCIENTIFIC = /^\d([.,]\d+)?e[+-]?\d\d?$/i;
const GROUPED = /^\d{1,3}([.,\s'’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
/** 1,250 is one and a quarter to some, and over a thousand to others. */
const GROUPED_OR_DECIMAL = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SURELY_DECIMAL = /^\d+([.,])(\d{1,2}|\d{4,})$|^0([.,])\d+$/;
const NUMERIC_COLUMNS: Column[] = ['load', 'bodyWeight', 'reps', 'rpe', 'seconds'];
/** Above these, a value read with a thousands separator would be absurd, so it is a decimal. */
const MOST: Partial<Record<Column, number>> = { load: 2205, seconds: 14_400, duration: 86_400 };

const UNIT_NAMES: [Unit, RegExp][] = [
  ['kg', /^(kgs?|kilo(gram)?s?)$/],
  ['lb', /^(lbs?|pounds?)$/],
];
const SECONDS_IN: Record<string, number> = { h: 3600, std: 3600, m: 60, s: 1 };

function unitIn(text = ''): Unit | undefined {
  if (!text) return undefined;
  return UNIT_NAMES.find(([, names]) => plainWords(text).some((word) => names.test(word)))?.[0];
}

function decimalMarkOf({ rows, cell }: Sheet): string | null {
  for (const row of rows) {
    for (const column of NUMERIC_COLUMNS) {
      const found = SURELY_DECIMAL.exec(cell(row, column));
      if (found) return found[1] ?? found[3]!;
    }
  }
  return null;
}

/** Each gives 0 for an empty cell, as the apps themselves write it. */
export type Amounts = Record<'number' | 'kg' | 'seconds', (row: Row, column: Column) => number>;

export function createAmountReader(sheet: Sheet, chosenUnit: Unit | undefined): Amounts {
  const { cell, headers, positions } = sheet;
  const headerUnits = headers.map((header) => unitIn(header));
  let decimalMark: string | null | undefined;

  function isDecimal(text: string, separator: string, row: Row, column: Column): boolean {
    if (text.startsWith('0')) return true;
    if (!GROUPED_OR_DECIMAL.test(text)) return false;
    const whole = Number(text.replace(separator, ''));
    if (whole > (MOST[column] ?? 0)) return true;
    if (column !== 'load') return false;
    decimalMark ??= decimalMarkOf(sheet);
    if (decimalMark) return separator === decimalMark;
    throw new HttpError(
      400,
      `The weight ${text} on line ${row.line} could mean ${whole / 1000} or ${whole}. Write it without a thousands separator.`,
    );
  }

  function numberIn(text: string, row: Row, column: Column): number {
    if (PLAIN.test(text)) return Number(text);
    if (NOTHING.test(text)) return 0;
    if (SCIENTIFIC.test(text)) return Number(text.replace(',', '.'));
    const separator = GROUPED.exec(text)?.[1];
    const isGrouped = separator && !isDecimal(text, separator, row, column);
    const value = parseDecimal(isGrouped ? text.replaceAll(separator, '') : text);
    if (Number.isNaN(value))
      throw new Unfit(
        `“${text.slice(0, 40)}” under ${headers[positions[column]!]} is not a number`,
      );
    return value;
  }

  return {
    number: (row, column) => numberIn(cell(row, column), row, column),

    kg(row, column) {
      const text = cell(row, column);
      const suffix = /(?<=[\d\s])[a-z]{2,9}$/i.exec(text);
      const ownUnit = unitIn(suffix?.[0]);
      const value = numberIn(ownUnit ? text.slice(0, suffix?.index).trim() : text, row, column);
      if (value === 0) return 0;

      const named = cell(row, 'unit');
      if (named && !unitIn(named))
        throw new Unfit(`The unit “${named.slice(0, 40)}” is neither kg nor lb`);
      const unit = ownUnit ?? unitIn(named) ?? headerUnits[positions[column]!] ?? chosenUnit;
      if (!unit) throw new HttpError(400, IMPORT_QUESTIONS.unit);
      return toKg(value, unit);
    },

    /** Reads `90`, `1:30`, `0:01:30` and `1h 5m`. */
    seconds(row, column) {
      const text = cell(row, column).replace(/^12(:\d\d:\d\d) AM$/i, '0$1');
      if (/^\d+(:\d\d){1,2}$/.test(text))
        return text.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
      const parts = /[hms]/i.test(text)
        ? [
            ...text
              .slice(0, 40)
              .toLowerCase()
              .matchAll(/([\d.,]*\d)\s*(std|h|m|s)/g),
          ]
        : [];
      if (parts.length === 0) return Math.round(numberIn(text, row, column));
      return Math.round(
        parts.reduce((sum, [, count, unit]) => sum + parseDecimal(count!) * SECONDS_IN[unit!]!, 0),
      );
    },
  };
}
