import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row, Text, Touchable, type Option } from '@/components/ui';
import { layout, radius, spacing, themedStyles } from '@/theme';

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  /** For beside a title. On a phone, tabs that grow would take the whole row from it. */
  compact?: boolean;
  onChange: (value: Value) => void;
};

/** A choice that repeats on every chart, so it is drawn more lightly than `Segmented`. */
export function QuietTabs<Value extends string>({
  label,
  options,
  value,
  compact,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" style={styles.tabs}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            style={[styles.tab, !compact && styles.growing]}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.pill, isChosen && styles.chosen]}>
              <Text variant="captionStrong" tone={isChosen ? 'neutral' : 'muted'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  tabs: { marginVertical: -spacing.sm },
  tab: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: layout.minTarget,
    minHeight: layout.minTarget,
  },
  growing: { flexGrow: 1 },
  pill: { paddingHorizontal: spacing.sm, paddingVertical: 6, borderRadius: radius.chip },
  chosen: { backgroundColor: colors.fill },
}));
