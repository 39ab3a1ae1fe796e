import type { Point, Series } from '@rackside/domain/analytics';
import { monthOf, type Day } from '@rackside/domain/calendar';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type TextStyle } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { radius, themedStyles } from '@/theme';

import { layOutPlot, PLOT_HEIGHT, PLOT_INSET, type PlotLayout } from './plotLayout';
import { PlotLine } from './PlotLine';
import type { Scale } from './useScale';

const MARKER = 14;
const DATE_WIDTH = 96;
const DAYS_LABELLED_BY_MONTH = 300;

type Props = {
  /** Two or more points. */
  series: Series;
  scale: Scale;
  /** What a screen reader says in place of the picture. */
  label: string;
  marked: Point;
  /** `null` when a touch turns out to be a scroll, or the mouse leaves. */
  onMark: (day: Day | null) => void;
};

/** A line over a date axis. Touching it, or pointing at it, marks the nearest point. */
export function Plot({ series, scale, label, marked, onMark }: Props): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const layout = useMemo(() => layOutPlot(series, scale, width), [series, scale, width]);

  const markAt = (x: number): void => onMark(layout.pointNear(x).date);
  const markTouch = (event: GestureResponderEvent): void => markAt(event.nativeEvent.locationX);
  const left = layout.xOf(marked.date);

  return (
    <Row accessible role="img" aria-label={label} gap="xs" align="flex-start">
      <View style={styles.ladder}>
        {layout.valueTicks.map((tick) => (
          <AxisLabel key={tick} text={scale.tickText(tick)} style={styles.value} />
        ))}
      </View>
      <Column grow gap="none" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View style={[styles.ladder, styles.grid]}>
          {layout.valueTicks.map((tick) => (
            <View key={tick} style={styles.gridLine} />
          ))}
        </View>
        <View style={styles.dates}>{width > 0 && <DateLabels layout={layout} />}</View>
        {width > 0 && (
          <>
            <View style={[styles.cursor, { left }]} />
            <View style={[StyleSheet.absoluteFill, styles.clipped]}>
              <PlotLine series={series} layout={layout} />
            </View>
            <View style={[styles.marker, { left, top: layout.yOf(marked.value) }]} />
          </>
        )}
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderGrant={markTouch}
          onResponderMove={markTouch}
          onResponderTerminate={() => onMark(null)}
          onPointerMove={(event) => markAt(event.nativeEvent.offsetX)}
          onPointerLeave={(event) => event.nativeEvent.pointerType === 'mouse' && onMark(null)}
        />
      </Column>
    </Row>
  );
}

function DateLabels({ layout: { dateTicks, days, xOf } }: { layout: PlotLayout }): ReactElement[] {
  const styles = useStyles();
  const format = useFormat();

  const placeOf = (day: Day): TextStyle => {
    if (day === dateTicks[0]) return { left: 0, textAlign: 'left' };
    if (day === dateTicks.at(-1)) return { right: 0, textAlign: 'right' };
    return { left: xOf(day) - DATE_WIDTH / 2, textAlign: 'center' };
  };
  return dateTicks.map((day) => (
    <AxisLabel
      key={day}
      text={days > DAYS_LABELLED_BY_MONTH ? format.month(monthOf(day), 'short') : format.day(day)}
      style={{ ...styles.date, ...placeOf(day) }}
    />
  ));
}

function AxisLabel({ text, style }: { text: string; style: TextStyle }): ReactElement {
  return (
    <Text
      variant="caption"
      tone="muted"
      numberOfLines={1}
      maxFontSizeMultiplier={1.15}
      style={[useStyles().label, style]}
    >
      {text}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  ladder: { height: PLOT_HEIGHT + 2 * PLOT_INSET, justifyContent: 'space-between' },
  grid: { paddingVertical: PLOT_INSET - 0.5 },
  gridLine: { height: 1, backgroundColor: colors.border },
  label: { fontSize: 11, lineHeight: 2 * PLOT_INSET, userSelect: 'none' },
  value: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  dates: { height: 2 * PLOT_INSET },
  date: { position: 'absolute', width: DATE_WIDTH },
  clipped: { overflow: 'hidden' },
  cursor: {
    position: 'absolute',
    top: PLOT_INSET,
    width: 1,
    height: PLOT_HEIGHT,
    marginLeft: -0.5,
    backgroundColor: colors.borderStrong,
  },
  marker: {
    position: 'absolute',
    width: MARKER,
    height: MARKER,
    margin: -MARKER / 2,
    borderRadius: radius.round,
    borderWidth: 3.5,
    borderColor: colors.accentText,
    backgroundColor: colors.card,
  },
}));
