import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useUser } from '@/hooks/useUser';
import { themedStyles } from '@/theme';

import { TabButton } from './TabButton';
import { tabOver, TABS_OF } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { role } = useUser();
  const current = tabOver(state.routes[state.index]?.name ?? '', role);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS_OF[role].map((tab) => (
        <TabButton
          key={tab}
          tab={tab}
          selected={tab === current}
          selectedTone="accent"
          style={styles.tab}
          onPress={() => navigation.navigate(tab)}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, minHeight: 58 },
}));
