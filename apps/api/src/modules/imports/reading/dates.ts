import { TZDate } from '@date-fns/tz';
import { localDay, type Day } from '@rackside/domain/calendar';
import { plainWords } from '@rackside/domain/library';
import { IMPORT_QUESTIONS, type DateOrder, type ImportQuery } from '@rackside/domain/transfer';
import { dayField, instantField } from '@rackside/domain/validation';

import { HttpError } from '../../../errors';
import type { Sheet } from './sheet';
import { fitted, Unfit } from './unfit';

export type Moment = {
  day: Day;
  /** The day and minute as the file gives them, which no time zone or spreadsheet changes. */
  minute: string;
  ms: number;
};

const CLOCK =
  /(?:^|[\sT,]+)(?:at )?(\d{1,2}):(\d\d)(?::(\d\d(?:[.,]\d+)?))?\s*(?:([ap])\.?m\.?)?\s*(Z|UTC|GMT|[+-]\d\d(?::?\d\d)?)?$/i;
const NUMERIC_DAY = /^(\d{1,2})\s*([/.-])\s*(\d{1,2})\s*[/.-]\s*(\d{4}|\d\d)\b/;
const YEAR_FIRST = /^(\d{4})(?:(\d\d)(\d\d)|\D+(\d{1,2})\D+(\d{1,2})\D?)$/;
const SPREADSHEET_SERIAL = /^\d{5}([.,]\d+)?$/;
const SERIAL_OF_1970 = 25_569;
const LONGEST_DATE = 64;
const NOON = ['', '12', '0'];

const LANGUAGES = ['nl', 'pt', 'it', 'es', 'fr', 'de', 'en-GB', 'en'];
let monthsByName: Map<string | undefined, number> | undefined;

function monthNamed(word: string): number | undefined {
  monthsByName ??= new Map(
    LANGUAGES.flatMap((language) =>
      (['short', 'long'] as const).flatMap((month) => {
        const names = new Intl.DateTimeFormat(language, { month });
        return Array.from(
          { length: 12 },
          (_, at) => [plainWords(names.format(new Date(2000, at, 15)))[0], at + 1] as const,
        );
      }),
    ),
  );
  return monthsByName.get(word);
}

const isSpelledOut = (word: string): boolean => !/^\d/.test(word);

/** Year, month and day. `orderOf` is asked only where the text alone cannot tell them apart. */
function partsOf(text: string, orderOf: (separator: string) => DateOrder): number[] {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return yearFirst.slice(1).filter(Boolean).map(Number);

  const [, first, separator, second, year] = NUMERIC_DAY.exec(text) ?? [];
  if (separator) {
    const isDayFirst = Number(first) === Number(second) || orderOf(separator) === 'dmy';
    return (isDayFirst ? [year, second, first] : [year, first, second]).map(Number);
  }

  const words = plainWords(text);
  const month = words.map(monthNamed).findLast(Boolean);
  const [one, other, ...more] = words
    .filter((word) => !isSpelledOut(word))
    .map((word) => parseInt(word));
  if (!month || one === undefined || other === undefined || more.length > 0) return [];
  return one > 31 ? [one, month, other] : [other, month, one];
}

/** The orders that the file's own dates prove: 25/3 has the day first, and 3/25 the month. */
function provenOrders({ rows, cell }: Sheet): DateOrder[] {
  const orders = new Set<DateOrder>();
  for (const row of rows) {
    const [, first, , second] = NUMERIC_DAY.exec(cell(row, 'day') || cell(row, 'start')) ?? [];
    if (Number(first) > 12 && Number(second) <= 12) orders.add('dmy');
    if (Number(second) > 12 && Number(first) <= 12) orders.add('mdy');
  }
  return [...orders];
}

function fromSerial(serial: string): string {
  const seconds = Math.round((Number(serial.replace(',', '.')) - SERIAL_OF_1970) * 86_400);
  return new Date(seconds * 1000).toISOString().slice(0, seconds % 86_400 === 0 ? 10 : 19);
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** A time zone or a workout's length can carry a day that is in range out of it. */
export function fittedInstant(ms: number): number {
  return Date.parse(fitted(instantField, new Date(ms).toISOString()));
}

export type DateReader = (text: string, line: number) => Moment;

export function createDateReader(sheet: Sheet, { timeZone, dateOrder }: ImportQuery): DateReader {
  let proven: DateOrder[] | undefined;

  function orderFor(text: string, line: number, separator: string): DateOrder {
    proven ??= provenOrders(sheet);
    if (proven.length > 1)
      throw new HttpError(
        400,
        'Some dates in this file have the day first and others the month. Write them all one way.',
      );
    // Nobody who writes dates with dots puts the month first.
    const order = proven[0] ?? dateOrder ?? (separator === '.' ? 'dmy' : undefined);
    if (!order) throw new HttpError(400, `${IMPORT_QUESTIONS.dateOrder} Line ${line} has ${text}.`);
    return order;
  }

  function read(written: string, line: number): Moment {
    const text = SPREADSHEET_SERIAL.test(written)
      ? fromSerial(written)
      : written.slice(0, LONGEST_DATE);
    const clock = CLOCK.exec(text);
    const date = text.slice(0, clock?.index);
    const [shortYear = NaN, month = NaN, dayOfMonth = NaN] = partsOf(date, (separator) =>
      orderFor(date, line, separator),
    );
    const year = shortYear < 100 ? shortYear + (shortYear < 70 ? 2000 : 1900) : shortYear;
    const day = `${year}-${twoDigits(month)}-${twoDigits(dayOfMonth)}`;

    const [, hourText, minuteText, secondText = '0', half, zone] = clock ?? NOON;
    const hour = half ? (Number(hourText) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hourText);
    const minute = `${day}T${twoDigits(hour)}:${twoDigits(Number(minuteText))}`;
    if (!dayField.safeParse(day).success || Number.isNaN(Date.parse(minute))) {
      throw new Unfit(text ? `“${text}” is not a date` : 'The row has no date');
    }

    const extraMs = Math.round(Number(secondText.replace(',', '.')) * 1000);
    if (!zone) {
      const local = new TZDate(year, month - 1, dayOfMonth, hour, Number(minuteText), timeZone);
      return { day, minute: clock ? minute : day, ms: fittedInstant(local.getTime() + extraMs) };
    }
    const isUtc = /^[a-z]/i.test(zone);
    const ms = Date.parse(minute + (isUtc ? 'Z' : zone.padEnd(5, '0'))) + extraMs;
    if (Number.isNaN(ms)) throw new Unfit(`“${text}” is not a date`);
    const ownDay = isUtc ? fitted(dayField, localDay(new TZDate(ms, timeZone))) : day;
    return { day: ownDay, minute, ms: fittedInstant(ms) };
  }

  // Every set of a workout repeats its date.
  const moments = new Map<string, Moment>();
  return (text, line) => moments.get(text) ?? moments.set(text, read(text, line)).get(text)!;
}
