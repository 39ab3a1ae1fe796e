import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useColors } from '@/theme';

import { IconTile } from './Badges';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Tint } from './tone';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tint;
  /** Shown in place of an icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control of its own at the end of the row, outside the part that `onPress` covers. */
  action?: ReactNode;
  selected?: boolean;
  chevron?: boolean;
  onPress?: () => void;
};

const asCaption = (content: ReactNode): ReactNode =>
  typeof content === 'string'
    ? content !== '' && (
        <Text variant="caption" tone="muted">
          {content}
        </Text>
      )
    : content;

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  action,
  selected,
  onPress,
  chevron = Boolean(onPress) && !action,
}: Props): ReactElement {
  const colors = useColors();
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <Column grow gap="none">
        <Text variant="bodyStrong" tone={tone === 'danger' ? tone : 'neutral'} numberOfLines={2}>
          {title}
        </Text>
        {asCaption(subtitle)}
      </Column>
      {asCaption(trailing)}
      {chevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );
  const bodyStyle = [styles.body, Boolean(action) && styles.beforeAction];
  return (
    <Row gap="none" style={selected && { backgroundColor: colors.fill }}>
      {onPress ? (
        <Touchable aria-current={selected} style={bodyStyle} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {action && (
        <Row gap="none" style={styles.action}>
          {action}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  beforeAction: { paddingRight: spacing.xs },
  action: { paddingRight: 6 },
});
