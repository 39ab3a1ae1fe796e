import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DataProvider } from '@/hooks/DataProvider';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services.types';
import { ThemeProvider } from '@/theme';

type Props = { services: Services; children: ReactNode };

export function Providers({ services, children }: Props): ReactElement {
  return (
    <ServicesContext value={services}>
      <ThemeProvider>
        <DataProvider>
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </DataProvider>
      </ThemeProvider>
    </ServicesContext>
  );
}
