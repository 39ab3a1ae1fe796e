import type { ReactElement } from 'react';

import { layout, radius, spacing, themedStyles } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'children' | 'role'> & {
  label: string;
  /** A radio is one of several, a checkbox is on or off, and a button acts at once. */
  role?: 'radio' | 'checkbox' | 'button';
  selected?: boolean;
  icon?: IconName;
  /** Draws the label as a large figure. */
  numeral?: boolean;
};

export function Chip({
  label,
  role = 'radio',
  selected = false,
  icon,
  numeral,
  style,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'onSelected' : 'neutral';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, numeral && styles.numeral, selected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant={numeral ? 'numeral' : 'captionStrong'} tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: layout.minTarget,
    minHeight: layout.minTarget,
    paddingHorizontal: 14,
    borderRadius: radius.chip,
    backgroundColor: colors.fill,
  },
  numeral: { minHeight: layout.target, paddingHorizontal: spacing.xs },
  selected: { backgroundColor: colors.selected },
}));
