import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useColors } from '@/theme';

import { Column } from './Flex';
import { Text } from './Text';
import { INK, type Tone } from './tone';

type StatProps = { label: string; value: string; tone?: Tone };

/** A figure over what it counts. Several in a row share its width. */
export function Stat({ label, value, tone }: StatProps): ReactElement {
  return (
    <Column gap="none" style={styles.stat}>
      <Text variant="numeral" tone={tone}>
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Column>
  );
}

/** A bar that repeats a figure given in text beside it. */
export function Meter({
  fraction,
  tone = 'success',
}: {
  fraction: number;
  tone?: Tone;
}): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.border }]}>
      <View
        style={[
          styles.bar,
          styles.filled,
          { width: `${Math.min(1, fraction) * 100}%`, backgroundColor: colors[INK[tone]] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, flexShrink: 1 },
  bar: { height: 5, borderRadius: radius.round },
  // In the flow, a phone would take its percentage of all the room in a row, and widen the bar.
  filled: { position: 'absolute' },
});
