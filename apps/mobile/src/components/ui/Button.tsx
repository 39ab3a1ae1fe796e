import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { layout, radius, spacing, themedStyles, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { INK, type Tone } from './tone';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = {
  primary: 'onAccent',
  secondary: 'neutral',
  quiet: 'neutral',
  strong: 'onSelected',
  ghost: 'accent',
  danger: 'danger',
} satisfies Record<string, Tone>;

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof TONES;
  size?: 'sm' | 'md' | 'lg';
  tone?: Tone;
  icon?: IconName;
  busy?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  size = 'md',
  tone = TONES[variant],
  icon,
  busy,
  grow,
  disabled,
  style,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], styles[size], grow && styles.grow, style]}
      {...props}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[INK[tone]]} />}
      {!busy && icon && <Icon name={icon} tone={tone} size={size === 'sm' ? 18 : 20} />}
      <Text variant={size === 'lg' ? 'heading' : 'bodyStrong'} tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Omit<Props, 'size' | 'busy' | 'grow'> & { icon: IconName; round?: boolean };

/** Its `label` is not drawn, but is what a screen reader says. */
export function IconButton({
  label,
  icon,
  variant = 'ghost',
  tone = variant === 'ghost' ? 'neutral' : TONES[variant],
  round,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], styles.square, round && styles.round, style]}
      {...props}
    >
      <Icon name={icon} tone={tone} size={22} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.button,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
  quiet: { backgroundColor: colors.fill },
  strong: { backgroundColor: colors.selected },
  ghost: {},
  danger: { backgroundColor: colors.dangerSoft },
  sm: { minHeight: layout.minTarget, paddingHorizontal: spacing.md, gap: 6 },
  md: { minHeight: layout.target, paddingHorizontal: spacing.lg },
  lg: { minHeight: 56, paddingHorizontal: spacing.xl },
  square: { width: layout.minTarget, height: layout.minTarget },
  round: { borderRadius: radius.round },
  grow: { flex: 1 },
}));
