import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement } from 'react';

import { BeneathLayers, OverlayHost } from '@/components/ui';
import { useAuth } from '@/hooks/useAuth';
import { useServices } from '@/hooks/useServices';
import { FONT_ASSETS, useColors } from '@/theme';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const { crashReporter } = useServices();
  const { status, userId } = useAuth();
  const { page } = useColors();
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const isReady = (hasFonts || fontError !== null) && status !== 'loading';
  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );

  useEffect(() => void setBackgroundColorAsync(page), [page]);
  useEffect(() => crashReporter?.identify(userId), [crashReporter, userId]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <BeneathLayers>
        <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
      </BeneathLayers>
      <OverlayHost />
    </ThemeProvider>
  );
}
