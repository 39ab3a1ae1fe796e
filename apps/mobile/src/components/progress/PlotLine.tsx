import { thinSeries, type Series } from '@rackside/domain/analytics';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/theme';

import { PLOT_HEIGHT, PLOT_INSET, type PlotLayout } from './plotLayout';

const WIDTH_PER_POINT = 3;
const WIDTH_PER_DOT = 9;

type Props = { series: Series; layout: PlotLayout };

/** The line, its dots and its wash. It is not drawn again while a finger moves over it. */
export const PlotLine = memo(function PlotLine({ series, layout }: Props): ReactElement {
  const color = useColors().accentText;
  const { width, xOf, yOf } = layout;
  const points = thinSeries(series, Math.floor(width / WIDTH_PER_POINT));
  const isCrowded = points.length > width / WIDTH_PER_DOT;

  return (
    <>
      <LineChart
        data={points.map(({ date, value }, index) => ({
          value: PLOT_INSET + PLOT_HEIGHT - yOf(value),
          spacing: xOf(points[index + 1]?.date ?? date) - xOf(date),
          // Or the library would lay out an empty text under every point.
          labelComponent: () => null,
        }))}
        width={width}
        height={PLOT_HEIGHT}
        maxValue={PLOT_HEIGHT}
        // The wash is closed off where evenly spaced points would end.
        spacing={(width - 2 * PLOT_INSET) / (points.length - 1)}
        initialSpacing={PLOT_INSET}
        endSpacing={PLOT_INSET}
        // The library draws its highest value one pixel above this.
        yAxisExtraHeight={PLOT_INSET + 1}
        // Its own axes label points, not dates.
        hideAxesAndRules
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        disableScroll
        color={color}
        thickness={isCrowded ? 1.5 : 2}
        // Its own dots carry touch handlers that a browser's SVG does not know.
        hideDataPoints
        areaChart
        startFillColor={color}
        endFillColor={color}
        startOpacity={0.2}
        endOpacity={0.01}
      />
      {!isCrowded && (
        <View style={StyleSheet.absoluteFill}>
          <Svg width={width} height={PLOT_HEIGHT + 2 * PLOT_INSET}>
            {points.map(({ date, value }) => (
              <Circle key={date} cx={xOf(date)} cy={yOf(value)} r={3} fill={color} />
            ))}
          </Svg>
        </View>
      )}
    </>
  );
});
