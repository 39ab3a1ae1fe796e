import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, Row, Text, Touchable, type MenuItem } from '@/components/ui';
import { spacing } from '@/theme';

/** The ways to train without writing a routine first. */
export function Shortcuts({ onEmptyWorkout }: { onEmptyWorkout: () => void }): ReactElement {
  const { t } = useTranslation();
  const shortcuts: MenuItem[] = [
    { label: t('routines.emptyWorkout'), icon: 'flash-outline', onPress: onEmptyWorkout },
    {
      label: t('programs.starters.title'),
      icon: 'albums-outline',
      onPress: () => router.push('/starter-programs'),
    },
    {
      label: t('routines.add.title'),
      icon: 'qr-code-outline',
      onPress: () => router.push('/add-routine'),
    },
  ];
  return (
    <Row align="stretch">
      {shortcuts.map(({ label, icon, onPress }) => (
        <Touchable key={label} style={styles.shortcut} onPress={onPress}>
          <Card gap="xs" align="center" style={styles.card}>
            <Icon name={icon} size={22} tone="accent" />
            <Text variant="captionStrong" align="center">
              {label}
            </Text>
          </Card>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, flexShrink: 1 },
  card: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
});
