import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useColors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { WASH, type Tint } from './tone';

type TagProps = { label: string; tone?: Tint; icon?: IconName };

/** A short fact that cannot be tapped. */
export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: useColors()[WASH[tone]] }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="captionStrong" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count, label }: { count: number; label: string }): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.count, { backgroundColor: useColors().accent }]}
    >
      <Text variant="captionStrong" tone="onAccent">
        {count}
      </Text>
    </View>
  );
}

type TileProps = { name: IconName; tone?: Tint; size?: number };

export function IconTile({ name, tone = 'neutral', size = 40 }: TileProps): ReactElement {
  const backgroundColor = useColors()[WASH[tone]];
  return (
    <View
      style={[
        styles.centered,
        { width: size, height: size, borderRadius: size / 4, backgroundColor },
      ]}
    >
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}

type AvatarProps = { name: string; tone?: Tint; size?: 'md' | 'lg' };

export function Avatar({ name, tone = 'neutral', size = 'md' }: AvatarProps): ReactElement {
  const initials = name
    .split(/\s+/, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();
  return (
    <View
      aria-hidden
      style={[styles.centered, styles[size], { backgroundColor: useColors()[WASH[tone]] }]}
    >
      <Text
        variant={size === 'lg' ? 'title' : 'captionStrong'}
        tone={tone}
        allowFontScaling={false}
      >
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  count: {
    alignItems: 'center',
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radius.round,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  md: { width: 40, height: 40, borderRadius: radius.round },
  lg: { width: 64, height: 64, borderRadius: radius.round },
});
