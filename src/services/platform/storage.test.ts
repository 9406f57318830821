import AsyncStorage from '@react-native-async-storage/async-storage';
import { storage, tokenStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

describe('storage', () => {
  it('returns undefined for a missing key', async () => {
    await storage.setMany([['first', '1']]);
    expect(await storage.getMany(['missing', 'first'])).toEqual([undefined, '1']);
  });

  it('returns values in the order of the keys when the database answers in another', async () => {
    AsyncStorage.multiGet.mockResolvedValueOnce([
      ['second', '2'],
      ['first', '1'],
    ]);
    expect(await storage.getMany(['first', 'second'])).toEqual(['1', '2']);
  });

  it('removes only the given keys', async () => {
    await storage.setMany([
      ['first', '1'],
      ['second', '2'],
    ]);
    await storage.removeMany(['first']);
    expect(await storage.getAllKeys()).toEqual(['second']);
  });

  it('passes no empty batch to AsyncStorage', async () => {
    await storage.setMany([]);
    await storage.removeMany([]);
    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
    expect(AsyncStorage.multiRemove).not.toHaveBeenCalled();
  });

  it('rejects when a write fails', async () => {
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
    await expect(storage.setMany([['first', '1']])).rejects.toThrow('disk is full');
  });
});

describe('tokenStorage', () => {
  it('returns the stored token', async () => {
    await tokenStorage.setToken('secret');
    expect(await tokenStorage.getToken()).toBe('secret');
  });

  it('returns undefined once the token is cleared', async () => {
    await tokenStorage.setToken('secret');
    await tokenStorage.clearToken();
    expect(await tokenStorage.getToken()).toBeUndefined();
  });

  it('keeps the token out of AsyncStorage', async () => {
    await tokenStorage.setToken('secret');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
