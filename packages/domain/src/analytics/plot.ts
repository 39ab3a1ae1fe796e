import { addDays, daysBetween, monthOf, type Day, type DayRange } from '../calendar';
import { roundTo } from '../units';
import { groupBy } from './groupBy';
import { mean, type Point, type Series } from './series';

/** Grid lines run from `min` to `max`, `step` apart. */
export type Axis = { min: number; max: number; step: number };

const ROUND_STEPS = [1, 2, 5, 10];
const WANTED_SECTIONS = 4;
const HEADROOM = 0.1;

/** A round range that holds the values with a little air, and never goes below zero. */
export function axisAround(values: readonly number[], smallestStep: number): Axis {
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  const air = Math.max((high - low) * HEADROOM, smallestStep / 2);

  const roughStep = Math.max((high - low + air) / WANTED_SECTIONS, smallestStep);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ROUND_STEPS.find((round) => round * magnitude >= roughStep)!;
  return {
    min: Math.max(0, roundTo(Math.floor((low - air / 2) / step) * step, 6)),
    max: roundTo(Math.ceil((high + air / 2) / step) * step, 6),
    step: roundTo(step, 6),
  };
}

export function axisTicks({ min, max, step }: Axis): number[] {
  const sections = Math.round((max - min) / step);
  return Array.from({ length: sections + 1 }, (_, index) => roundTo(min + index * step, 6));
}

/** Up to `count` different days, spread evenly from one end of the range to the other. */
export function dayTicks({ from, to }: DayRange, count: number): Day[] {
  const days = daysBetween(from, to);
  const gaps = Math.min(count - 1, days);
  if (gaps === 0) return [from];
  return Array.from({ length: gaps + 1 }, (_, index) =>
    addDays(from, Math.round((days * index) / gaps)),
  );
}

/** At most `limit` real points with the same outline: both ends, and each stretch's low and high. */
export function thinSeries(series: Series, limit: number): Series {
  if (series.length <= limit) return series;
  const first = series[0]!;
  const last = series.at(-1)!;
  const stretchDays = (daysBetween(first.date, last.date) + 1) / Math.floor((limit - 2) / 2);
  const stretchOf = ({ date }: Point): number =>
    Math.floor(daysBetween(first.date, date) / stretchDays);

  const kept = new Set([first, last]);
  for (const stretch of groupBy(series, stretchOf).values()) {
    kept.add(stretch.reduce((a, b) => (b.value < a.value ? b : a)));
    kept.add(stretch.reduce((a, b) => (b.value > a.value ? b : a)));
  }
  return series.filter((point) => kept.has(point));
}

/** One point for each month, on the day of that month's first point. */
export function monthlyAverages(series: Series): Series {
  return [...groupBy(series, ({ date }) => monthOf(date)).values()].map((points) => ({
    date: points[0]!.date,
    value: mean(points.map(({ value }) => value)),
  }));
}
