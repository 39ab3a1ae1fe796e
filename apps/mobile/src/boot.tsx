import '@/i18n';

import { registerRootComponent } from 'expo';

import { App } from './App';
import type { Services } from './services/services.types';

/** Starts the app with everything through which it touches the outside. */
export function boot(services: Services): void {
  registerRootComponent(() => <App services={services} />);
}
