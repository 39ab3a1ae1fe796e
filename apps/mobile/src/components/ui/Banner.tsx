import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing, useColors } from '@/theme';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { WASH, type Tint } from './tone';

const ICONS: Record<Tint, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle',
  warning: 'warning-outline',
  danger: 'alert-circle',
};

type Props = { message: string; tone?: Tint; icon?: IconName; action?: ReactNode };

export function Banner({
  message,
  tone = 'neutral',
  icon = ICONS[tone],
  action,
}: Props): ReactElement {
  const colors = useColors();
  const backgroundColor = tone === 'neutral' ? colors.border : colors[WASH[tone]];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, !action && styles.alone, { backgroundColor }]}
    >
      <Icon name={icon} tone={tone} />
      <Text grow variant="captionStrong" style={styles.message}>
        {message}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingLeft: spacing.md, borderRadius: radius.button },
  alone: { paddingRight: spacing.md },
  message: { paddingVertical: 10 },
});
