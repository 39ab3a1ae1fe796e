import { getRandomValues } from 'expo-crypto';

/** uuid and nanoid call `crypto.getRandomValues`, which React Native lacks. */
export function installRandomValues(): void {
  Object.assign(globalThis, { crypto: { getRandomValues } });
}
