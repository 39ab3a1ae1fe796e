import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { typography, useColors } from '@/theme';

import { INK, type Tone } from './tone';

type Props = TextProps & {
  variant?: keyof typeof typography;
  tone?: Tone;
  align?: 'center' | 'right';
  /** Takes the room that is left in a row. */
  grow?: boolean;
};

// Numerals are already large, so they follow the system's text size less far.
export const MAX_NUMERAL_SCALE = 1.3;

export function Text({
  variant = 'body',
  tone = 'neutral',
  align,
  grow,
  style,
  ...props
}: Props): ReactElement {
  const color = useColors()[INK[tone]];
  // A phone's screen reader says a label in place of the text, so a timer would lose its time.
  const text = props['aria-label'] && typeof props.children === 'string' ? props.children : null;
  return (
    <NativeText
      accessibilityValue={text ? { text } : undefined}
      maxFontSizeMultiplier={variant.startsWith('numeral') ? MAX_NUMERAL_SCALE : 2}
      style={[
        typography[variant],
        grow ? styles.grow : styles.shrink,
        { color, textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
});
