import { parseDecimal } from '@rackside/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { formatInput } from '@/i18n/format';
import { fonts } from '@/theme';

import { IconButton } from './Button';
import { MAX_NUMERAL_SCALE } from './Text';
import { TextField, type TextFieldProps } from './TextField';

export type StepperProps = Omit<TextFieldProps, 'value' | 'onChangeText'> & {
  /** The text as typed, so that a half-typed or wrong number is never lost. */
  value: string;
  onChangeText: (text: string) => void;
  step?: number;
  min?: number;
  max?: number;
  decimal?: boolean;
};

// The keypads that `inputMode` names have no minus sign.
const SIGNED_KEYPAD = Platform.select<Pick<TextFieldProps, 'keyboardType' | 'inputMode'>>({
  ios: { keyboardType: 'numbers-and-punctuation' },
  android: { keyboardType: 'numeric' },
  default: { inputMode: 'text' },
});

/** A number to type, or to nudge with a thumb. Two fit side by side from 360 px. */
export function Stepper({
  step = 1,
  min = 0,
  max = Infinity,
  decimal = false,
  ...props
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { label, value, onChangeText } = props;

  const nudge = (by: number): void => {
    const nudged = (parseDecimal(value) || 0) + by;
    onChangeText(formatInput(Math.min(max, Math.max(min, nudged))));
  };

  return (
    <TextField
      {...(min < 0 ? SIGNED_KEYPAD : { inputMode: decimal ? 'decimal' : 'numeric' })}
      returnKeyType="done"
      selectTextOnFocus
      maxFontSizeMultiplier={MAX_NUMERAL_SCALE}
      style={[styles.figure, value.length > 4 && styles.longFigure]}
      leading={
        <IconButton
          icon="remove"
          variant="quiet"
          label={t('common.decrease', { label })}
          style={styles.nudge}
          onPress={() => nudge(-step)}
        />
      }
      trailing={
        <IconButton
          icon="add"
          variant="quiet"
          label={t('common.increase', { label })}
          style={styles.nudge}
          onPress={() => nudge(step)}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  figure: {
    paddingHorizontal: 0,
    paddingVertical: 0,
    fontFamily: fonts.numerals,
    fontSize: 30,
    textAlign: 'center',
  },
  longFigure: { fontSize: 23 },
  nudge: { height: 54, borderRadius: 0 },
});
