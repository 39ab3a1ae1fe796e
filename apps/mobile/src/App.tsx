import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DataProvider } from '@/hooks/DataProvider';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services.types';
import { ThemeProvider } from '@/theme';

const routes = require.context('../app');

export function App({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ThemeProvider>
        <DataProvider>
          <GestureHandlerRootView>
            <ExpoRoot context={routes} />
          </GestureHandlerRootView>
        </DataProvider>
      </ThemeProvider>
    </ServicesContext>
  );
}
