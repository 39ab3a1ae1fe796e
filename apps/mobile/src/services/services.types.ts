import type { ApiClient } from './api';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { Files } from './files';
import type { KeyValueStore } from './keyValue';
import type { NotificationAccess } from './notificationAccess';
import type { PushService } from './push';
import type { RestAlerts } from './restAlerts';
import type { Sharing } from './sharing';
import type { TokenStore } from './tokenStore';

export type Services = {
  apiUrl: string;
  api: ApiClient;
  connectivity: Connectivity;
  tokenStore: TokenStore;
  keyValue: KeyValueStore;
  restAlerts: RestAlerts;
  sharing: Sharing;
  /** Each of these is left out where the app has no use for it. */
  notificationAccess?: NotificationAccess;
  /** Only a browser can pick and save files. */
  files?: Files;
  crashReporter?: CrashReporter;
  push?: PushService;
};

/** The services that a phone and a browser each provide in their own way. */
export type PlatformServices = Omit<Services, 'apiUrl' | 'api' | 'connectivity'>;
