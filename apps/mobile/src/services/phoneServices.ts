import { BUGSNAG_API_KEY } from '@/config/env';

import { startCrashReporter } from './crashReporter';
import { createPhoneKeyValue } from './keyValue/phoneKeyValue';
import { phoneNotificationAccess } from './notificationAccess';
import { installRandomValues } from './randomValues';
import { createPhoneRestAlerts } from './restAlerts/phoneRestAlerts';
import type { PlatformServices } from './services.types';
import { phoneSharing } from './sharing/phoneSharing';
import { phoneTokenStore } from './tokenStore/phoneTokenStore';

export function createPhoneServices(): PlatformServices {
  installRandomValues();
  return {
    crashReporter: BUGSNAG_API_KEY ? startCrashReporter(BUGSNAG_API_KEY) : undefined,
    tokenStore: phoneTokenStore,
    keyValue: createPhoneKeyValue(),
    restAlerts: createPhoneRestAlerts(),
    sharing: phoneSharing,
    notificationAccess: phoneNotificationAccess,
  };
}
