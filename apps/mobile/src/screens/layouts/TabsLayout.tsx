import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { useIsDesk } from '@/theme';

import { TabBar } from './TabBar';

export function TabsLayout(): ReactElement {
  const isDesk = useIsDesk();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !isDesk && <TabBar {...props} />}
    />
  );
}
