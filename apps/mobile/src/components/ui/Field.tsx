import type { ReactElement, ReactNode } from 'react';

import { layout, radius, themedStyles } from '@/theme';

import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';

export type FieldProps = {
  label: string;
  /** Keeps the label for screen readers only, where the surroundings already say it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Takes the room that is left in a row. */
  grow?: boolean;
};

/** A label above any control, with its error or hint beneath. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  grow,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs" grow={grow}>
      {!hideLabel && (
        <Text variant="captionStrong" tone="muted">
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <Row role="alert" aria-live="polite" gap="xs" align="flex-start">
      <Icon name="alert-circle" size={16} tone="danger" />
      <Text grow variant="caption" tone="danger">
        {message}
      </Text>
    </Row>
  );
}

/** The outline that every kind of field shares. */
export const useFieldStyles = themedStyles((colors) => ({
  box: {
    minHeight: layout.target,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  focused: {
    borderColor: colors.text,
    outlineColor: colors.text,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
