import { daysBetween, localDay, type Day, type Month } from '@rackside/domain/calendar';
import type { Tracking } from '@rackside/domain/exercise';
import type { Lift } from '@rackside/domain/session';
import { fromKg, type Unit } from '@rackside/domain/units';
import { getLocales } from 'expo-localization';

import { i18n } from './index';

const DAY_STYLES = {
  /** Thursday 7 January */
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thu 7 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 7 Jan */
  short: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DayStyle = keyof typeof DAY_STYLES;

const NEAR_DAYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

export type Format = {
  unit: Unit;
  number: (value: number, maxDecimals?: number) => string;
  /** A number as it is typed into a field, with no thousands separator. Empty for none. */
  input: (value: number | null | undefined) => string;
  percent: (fraction: number) => string;
  /** Kilograms in the user's unit: "102.5 kg". */
  weight: (kg: number, maxDecimals?: number) => string;
  weightInput: (kg: number | null | undefined) => string;
  /** "90 kg × 5", "+10 kg × 8", "12 reps" or "1:00". */
  lift: (lift: Pick<Lift, 'reps' | 'load' | 'durationSec'>, tracking?: Tracking) => string;
  /** A date says its year unless it is in this one. */
  day: (day: Day, style?: DayStyle) => string;
  /** Like `day`, but "Today", "Tomorrow" or "Yesterday" where it is one of them. */
  nearDay: (day: Day, style?: DayStyle) => string;
  month: (month: Month, length?: 'long' | 'short') => string;
  /** The time of day of an instant. */
  time: (instant: string) => string;
  /** "2:30" or "1:02:30". */
  clock: (seconds: number) => string;
  /** "45 s", "50 min" or "1 h 5 min". */
  duration: (seconds: number) => string;
};

/** Building an Intl formatter costs far more than using one. */
function cached<Options, Formatter>(
  build: (options: Options) => Formatter,
): (options: Options) => Formatter {
  const formatters: Record<string, Formatter> = {};
  return (options) => (formatters[JSON.stringify(options)] ??= build(options));
}

function clock(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const padded = (value: number): string => String(value).padStart(2, '0');
  return `${hours ? `${hours}:${padded(minutes)}` : minutes}:${padded(whole % 60)}`;
}

function duration(seconds: number): string {
  if (seconds < 60) return i18n.t('common.seconds', { seconds: Math.floor(seconds) });
  const minutes = Math.round(seconds / 60);
  return minutes < 60
    ? i18n.t('common.minutes', { minutes })
    : i18n.t('common.hoursAndMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

const locale = getLocales()[0].languageTag;
const numbers = cached(
  (options: Intl.NumberFormatOptions) =>
    new Intl.NumberFormat(locale, { ...options, numberingSystem: 'latn' }),
);
const dates = cached(
  (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(locale, { ...options, calendar: 'gregory' }),
);

const number: Format['number'] = (value, maximumFractionDigits = 3) =>
  numbers({ maximumFractionDigits }).format(value);

export const formatInput: Format['input'] = (value) =>
  typeof value === 'number'
    ? numbers({ maximumFractionDigits: 3, useGrouping: false }).format(value)
    : '';

const formatDay: Format['day'] = (value, style = 'short') => {
  const options = DAY_STYLES[style];
  const needsYear = 'day' in options && !value.startsWith(String(new Date().getFullYear()));
  return dates({ ...options, ...(needsYear && { year: 'numeric' }), timeZone: 'UTC' }).format(
    new Date(value),
  );
};

/** A day within the coming week goes by its name alone. */
export function formatComingDay(day: Day): string {
  const daysAhead = daysBetween(localDay(new Date()), day);
  return formatDay(day, daysAhead >= 0 && daysAhead < 7 ? 'weekday' : 'full');
}

function createFormat(unit: Unit): Format {
  const weight: Format['weight'] = (kg, maxDecimals) =>
    i18n.t('common.weight', { value: number(fromKg(kg, unit), maxDecimals), unit });

  return {
    unit,
    number,
    input: formatInput,
    weight,
    day: formatDay,
    clock,
    duration,
    percent: (fraction) => numbers({ style: 'percent' }).format(fraction),
    weightInput: (kg) => (typeof kg === 'number' ? formatInput(fromKg(kg, unit)) : ''),
    lift: ({ reps, load, durationSec }, tracking = 'weight') => {
      if (load === 0)
        return durationSec ? clock(durationSec) : i18n.t('common.reps', { count: reps });
      const sign = { weight: '', timed: '', bodyweight: '+', assisted: '−' }[tracking];
      return `${sign}${weight(load)} × ${durationSec ? clock(durationSec) : reps}`;
    },
    nearDay: (value, style) => {
      const key = NEAR_DAYS[daysBetween(localDay(new Date()), value) + 1];
      return key ? i18n.t(key) : formatDay(value, style);
    },
    month: (month, length = 'long') =>
      dates({ month: length, year: 'numeric', timeZone: 'UTC' }).format(new Date(`${month}-01`)),
    time: (instant) => dates({ hour: 'numeric', minute: '2-digit' }).format(new Date(instant)),
  };
}

export const formatFor = cached(createFormat);
