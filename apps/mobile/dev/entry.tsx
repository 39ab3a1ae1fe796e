import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { boot } from '@/boot';
import { readApiUrl } from '@/config/env';
import { createServices } from '@/services/createServices';

import { withLocalPush } from './localPush';
import type { Notifier } from './notifier.types';

/* eslint-disable @typescript-eslint/no-require-imports */
const notifier: Notifier =
  Platform.OS === 'web'
    ? require('./browserNotifier').browserNotifier
    : require('./phoneNotifier').phoneNotifier;
/* eslint-enable @typescript-eslint/no-require-imports */

/** `npm run dev` runs the API beside Expo, so it is on whichever host served this bundle. */
function apiUrlAt(port: string): string {
  const bundleUrl =
    Platform.OS === 'web' ? location.href : `http://${Constants.expoConfig?.hostUri}`;
  return `http://${new URL(bundleUrl).hostname}:${port}`;
}

const apiPort = process.env.EXPO_PUBLIC_DEV_API_PORT;

boot(withLocalPush(createServices(apiPort ? apiUrlAt(apiPort) : readApiUrl()), notifier));
