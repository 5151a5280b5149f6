import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StorageBackend } from './StorageBackend';

export const asyncStorageBackend: StorageBackend = {
  get: (key) => AsyncStorage.getItem(key),
  setMany: (entries) => AsyncStorage.multiSet(entries),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
  keys: () => AsyncStorage.getAllKeys(),
};
