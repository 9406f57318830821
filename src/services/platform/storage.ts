import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage, TokenStorage } from './types';

export const storage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  async getMany(keys) {
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? undefined);
  },
  // AsyncStorage rejects an empty batch.
  async setMany(entries) {
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async removeMany(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};

const TOKEN_KEY = 'session-token';

/** Readable when iOS prewarms the app on a locked phone, and never restored to another phone. */
const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenStorage: TokenStorage = {
  getToken: async () => (await SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS)) ?? undefined,
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
  clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
};
