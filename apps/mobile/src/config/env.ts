import { Platform } from 'react-native';

export const BUGSNAG_API_KEY = process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;

/** Unless a setting names another, the web app talks to the server that served it. */
export function readApiUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL || (Platform.OS === 'web' ? location.origin : '');
  if (!/^https?:\/\/./.test(url)) {
    throw new Error('EXPO_PUBLIC_API_URL must be the address of the server, as https://…');
  }
  return url.replace(/\/+$/, '');
}
