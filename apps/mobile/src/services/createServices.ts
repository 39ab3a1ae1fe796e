import { Platform } from 'react-native';

import { createApiClient } from './api';
import { createConnectivity } from './connectivity';
import type { PlatformServices, Services } from './services.types';

// Required, not imported: the bundler then leaves the other platform's libraries out.
/* eslint-disable @typescript-eslint/no-require-imports */
const createPlatformServices: () => PlatformServices =
  Platform.OS === 'web'
    ? require('./browserServices').createBrowserServices
    : require('./phoneServices').createPhoneServices;
/* eslint-enable @typescript-eslint/no-require-imports */

export function createServices(apiUrl: string): Services {
  return {
    apiUrl,
    api: createApiClient(apiUrl),
    // Before the crash reporter, whose use of NetInfo would start the default probe of Google.
    connectivity: createConnectivity(apiUrl),
    ...createPlatformServices(),
  };
}
