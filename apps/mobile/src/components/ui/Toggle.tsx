import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout, radius, spacing, themedStyles } from '@/theme';

import { Column } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { label: string; hint?: string; value: boolean; onChange: (value: boolean) => void };

/** A labelled switch. The whole line is its target. */
export function Toggle({ label, hint, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      style={styles.line}
      onPress={() => onChange(!value)}
    >
      <Column grow gap="none">
        <Text variant="bodyStrong">{label}</Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: layout.minTarget,
  },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.onAccent },
}));
