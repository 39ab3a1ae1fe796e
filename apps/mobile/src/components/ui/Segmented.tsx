import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, spacing, themedStyles } from '@/theme';

import { Chip } from './Chip';

export type Option<Value> = { value: Value; label: string };

type Props<Value> = {
  /** What is being chosen, for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A choice between a few short options, all in view. */
export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          selected={option.value === value}
          style={styles.segment}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.button - 3,
  },
}));
