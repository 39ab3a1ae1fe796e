import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueAccess, KeyValueStore } from './keyValue.types';
import { soleKeyValue } from './soleKeyValue';

const asyncStorage: KeyValueAccess = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
};

export function createPhoneKeyValue(): KeyValueStore {
  return soleKeyValue(asyncStorage);
}
