import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { Providers } from './Providers';
import type { Services } from './services/services.types';

const routes = require.context('../app');

export function App({ services }: { services: Services }): ReactElement {
  return (
    <Providers services={services}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}
