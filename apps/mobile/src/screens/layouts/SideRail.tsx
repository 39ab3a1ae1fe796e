import { router, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Wordmark } from '@/components/brand/Wordmark';
import { Avatar, Column, Text } from '@/components/ui';
import { useUser } from '@/hooks/useUser';
import { OnNavy, palettes, radius, spacing, themedStyles } from '@/theme';

import { TabButton } from './TabButton';
import { tabOver, TABS, TABS_OF } from './tabs';

export function SideRail(): ReactElement | null {
  const styles = useStyles();
  const { id, role, displayName } = useUser();
  const [, screen = ''] = usePathname().split('/');
  const { athleteId = id } = useGlobalSearchParams();
  const segments: string[] = useSegments();

  const current = tabOver(athleteId === id ? screen : 'client', role);
  const open = segments.includes('(tabs)') ? router.navigate : router.dismissTo;

  if (screen === 'player') return null;
  return (
    <SafeAreaView role="navigation" edges={['top', 'bottom', 'left']} style={styles.rail}>
      <ScrollView contentContainerStyle={styles.content}>
        <OnNavy>
          <Wordmark variant="numeral" />
          <Column role="tablist" gap="xs" style={styles.tabs}>
            {TABS_OF[role].map((tab) => (
              <TabButton
                key={tab}
                tab={tab}
                selected={tab === current}
                selectedTone="neutral"
                style={[styles.tab, tab === current && styles.current]}
                onPress={() => open(TABS[tab].href)}
              />
            ))}
          </Column>
          <Column gap="xs" align="center">
            <Avatar name={displayName} />
            <Text
              variant="caption"
              tone="muted"
              align="center"
              numberOfLines={2}
              style={styles.name}
            >
              {displayName}
            </Text>
          </Column>
        </OnNavy>
      </ScrollView>
    </SafeAreaView>
  );
}

const TAB_WIDTH = 80;

const useStyles = themedStyles((colors) => ({
  rail: { borderRightWidth: 1, borderRightColor: colors.heroBorder, backgroundColor: colors.hero },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.lg,
  },
  tabs: { flexGrow: 1 },
  tab: { width: TAB_WIDTH, minHeight: 64, borderRadius: radius.button },
  current: { backgroundColor: palettes.navy.fill },
  name: { width: TAB_WIDTH },
}));
