import { useRef, type ReactElement } from 'react';
import { Keyboard, StatusBar, StyleSheet, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';

import { layout, radius, spacing, themedStyles, useColors } from '@/theme';

import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { Option } from './Segmented';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  placeholder?: string;
  onChange: (value: Value) => void;
};

/** One choice from a list that drops down. */
export function Select<Value extends string>({
  options,
  value,
  placeholder,
  onChange,
  ...field
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const outline = useFieldStyles();
  const colors = useColors();
  const dropdown = useRef<IDropdownRef>(null);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? placeholder ?? field.label;

  const open = (): void => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    dropdown.current?.open();
  };

  const choose = (option: Option<Value>): void => {
    dropdown.current?.close();
    onChange(option.value);
  };

  // The library's own trigger and rows have no roles, so it only places and shows the list.
  return (
    <Field {...field}>
      <View>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Dropdown
            ref={dropdown}
            data={options.map((option) => ({ ...option }))}
            labelField="label"
            valueField="value"
            value={value}
            autoScroll={false}
            inverted={false}
            activeColor={colors.fill}
            style={styles.anchor}
            containerStyle={styles.list}
            flatListProps={{ accessibilityLabel: undefined, initialNumToRender: 20 }}
            renderItem={(option: Option<Value>) => (
              <Touchable
                role="radio"
                aria-checked={option.value === value}
                style={styles.line}
                onPress={() => choose(option)}
              >
                <Text grow>{option.label}</Text>
                {option.value === value && <Icon name="checkmark" tone="accent" />}
              </Touchable>
            )}
            onChange={choose}
          />
        </View>
        <Touchable
          aria-label={shown === field.label ? shown : `${field.label}: ${shown}`}
          style={[outline.box, styles.line, Boolean(field.error) && outline.invalid]}
          onPress={open}
        >
          <Text grow numberOfLines={1} tone={chosen ? 'neutral' : 'muted'}>
            {shown}
          </Text>
          <Icon name="chevron-down" size={18} tone="muted" />
        </Touchable>
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  anchor: { flex: 1, opacity: 0, overflow: 'hidden' },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: layout.target,
    paddingHorizontal: spacing.md,
  },
  list: {
    // The library adds Android's status bar to a position that, edge to edge, already includes it.
    top: -(StatusBar.currentHeight ?? 0),
    marginVertical: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
}));
