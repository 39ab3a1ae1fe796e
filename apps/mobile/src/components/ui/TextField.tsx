import {
  startTransition,
  useOptimistic,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { fonts, spacing, useColors } from '@/theme';

import { IconButton } from './Button';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Row } from './Flex';
import { Icon } from './Icon';

export type TextFieldProps = FieldProps &
  TextInputProps & {
    /** Drawn inside the outline, before and after the text. */
    leading?: ReactNode;
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  grow,
  leading,
  trailing,
  style,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const outline = useFieldStyles();
  const [isFocused, setFocused] = useState(false);
  // A value from outside a phone's sheet comes one render late, which would move the cursor.
  const [shown, showAtOnce] = useOptimistic(value);
  const hasKeypad = props.inputMode === 'numeric' || props.inputMode === 'decimal';
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} grow={grow}>
      <Row
        gap="none"
        style={[outline.box, isFocused && outline.focused, Boolean(error) && outline.invalid]}
      >
        {leading}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={shown}
          // An iPhone's keypad has no key that closes it, unless one is named.
          returnKeyType={hasKeypad ? 'done' : undefined}
          placeholderTextColor={colors.muted}
          style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
          onChangeText={(text) => {
            if (Platform.OS !== 'web') startTransition(() => showAtOnce(text));
            onChangeText?.(text);
          }}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </Row>
    </Field>
  );
}

type SearchProps = Omit<TextFieldProps, 'value' | 'onChangeText'> & {
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField(props: SearchProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      placeholder={props.label}
      role="searchbox"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={
        <View style={styles.searchIcon}>
          <Icon name="search-outline" tone="muted" />
        </View>
      }
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t('common.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: spacing.md,
    fontFamily: fonts.regular,
    // Safari zooms the page in on any smaller field.
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
  searchIcon: { paddingLeft: 14 },
});
