// AsyncStorage behind an in-memory cache. Metro evaluates modules lazily, so a
// store can be created at any time and must be able to hydrate synchronously.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StateStorage } from 'zustand/middleware';

const KEY_PREFIX = 'evenfare.';

let valuesByKey = new Map<string, string | null>();

export async function loadDeviceStorage(): Promise<void> {
  const allKeys = await AsyncStorage.getAllKeys();
  const keys = allKeys.filter(key => key.startsWith(KEY_PREFIX));
  valuesByKey = new Map(Object.entries(await AsyncStorage.getMany(keys)));
}

/** Removes every item whose name starts with `namePrefix`. */
export async function removeStoredItems(namePrefix: string): Promise<void> {
  const keys = [...valuesByKey.keys()].filter(key =>
    key.startsWith(KEY_PREFIX + namePrefix)
  );
  keys.forEach(key => valuesByKey.delete(key));
  await AsyncStorage.removeMany(keys);
}

export const deviceStorage: StateStorage<Promise<void>> = {
  getItem: name => valuesByKey.get(KEY_PREFIX + name) ?? null,
  setItem: (name, value) => {
    valuesByKey.set(KEY_PREFIX + name, value);
    return AsyncStorage.setItem(KEY_PREFIX + name, value);
  },
  removeItem: name => {
    valuesByKey.delete(KEY_PREFIX + name);
    return AsyncStorage.removeItem(KEY_PREFIX + name);
  },
};
