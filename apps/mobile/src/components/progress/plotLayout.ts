import { axisTicks, dayTicks, type Point, type Series } from '@rackside/domain/analytics';
import { daysBetween, type Day } from '@rackside/domain/calendar';

import type { Scale } from './useScale';

/** From the top grid line to the bottom one. */
export const PLOT_HEIGHT = 156;
/** The room on every side of the line, so that a dot on the edge is drawn whole. */
export const PLOT_INSET = 10;
const WIDTH_PER_DATE = 120;

/** Positions are px from the top left corner, insets included. */
export type PlotLayout = {
  width: number;
  days: number;
  /** From the top down. */
  valueTicks: number[];
  dateTicks: Day[];
  xOf: (day: Day) => number;
  yOf: (value: number) => number;
  pointNear: (x: number) => Point;
};

/** Spaces a series of two or more points by date. */
export function layOutPlot(series: Series, scale: Scale, width: number): PlotLayout {
  const range = { from: series[0]!.date, to: series.at(-1)!.date };
  const days = daysBetween(range.from, range.to);
  const axis = scale.axisFor(series.map(({ value }) => scale.plotted(value)));

  const xOf = (day: Day): number =>
    PLOT_INSET + (daysBetween(range.from, day) / days) * (width - 2 * PLOT_INSET);

  return {
    width,
    days,
    valueTicks: axisTicks(axis).reverse(),
    dateTicks: dayTicks(range, Math.max(2, Math.floor(width / WIDTH_PER_DATE) + 1)),
    xOf,
    yOf: (value) =>
      PLOT_INSET + ((axis.max - scale.plotted(value)) / (axis.max - axis.min)) * PLOT_HEIGHT,
    pointNear: (x) => {
      const distances = series.map(({ date }) => Math.abs(xOf(date) - x));
      return series[distances.indexOf(Math.min(...distances))]!;
    },
  };
}
