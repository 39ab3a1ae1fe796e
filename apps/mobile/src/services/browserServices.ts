import { browserFiles } from './files';
import { createBrowserKeyValue } from './keyValue/browserKeyValue';
import { createBrowserRestAlerts } from './restAlerts/browserRestAlerts';
import type { PlatformServices } from './services.types';
import { browserSharing } from './sharing/browserSharing';
import { browserTokenStore } from './tokenStore/browserTokenStore';

export function createBrowserServices(): PlatformServices {
  return {
    tokenStore: browserTokenStore,
    keyValue: createBrowserKeyValue(),
    restAlerts: createBrowserRestAlerts(),
    files: browserFiles,
    sharing: browserSharing,
  };
}
