import { addDays, lastDays, type Day, type DayRange } from '../calendar';

export const CHART_PERIODS = ['month', 'quarter', 'year', 'all'] as const;
export type ChartPeriod = (typeof CHART_PERIODS)[number];

const PERIOD_DAYS = { month: 30, quarter: 90, year: 365 };
const FIRST_DAY = '1900-01-01';

/** The last `count` days and tomorrow, which has already begun for a client further east. */
export function recentDays(count: number, today: Day): DayRange {
  return { from: lastDays(count, today).from, to: addDays(today, 1) };
}

export function periodRange(period: ChartPeriod, today: Day): DayRange {
  return period === 'all'
    ? { ...recentDays(1, today), from: FIRST_DAY }
    : recentDays(PERIOD_DAYS[period], today);
}

/** The period that a chart opens on: three months, or as far back as its latest point lies. */
export function periodReaching(latest: Day, today: Day): ChartPeriod {
  const periods = ['quarter', 'year'] as const;
  return periods.find((period) => latest >= periodRange(period, today).from) ?? 'all';
}
