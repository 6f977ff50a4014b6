import AsyncStorage from "@react-native-async-storage/async-storage";

import type { StoragePort } from "@/domain/storage";

/** Rows under this prefix can be fetched again, so they give way to anything else. */
export const CACHE_PREFIX = "cache/";

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export const deviceStorage: StoragePort = {
  read: (key) => AsyncStorage.getItem(key),
  remove: (key) => AsyncStorage.removeItem(key),

  async readAll(prefix) {
    const rows = await AsyncStorage.multiGet(await keysUnder(prefix));
    return rows.flatMap(([, value]) => value ?? []);
  },

  async removeAll(prefix) {
    const keys = await keysUnder(prefix);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },

  async write(key, value) {
    try {
      await AsyncStorage.setItem(key, value);
    } catch {
      await deviceStorage.removeAll(CACHE_PREFIX);
      await AsyncStorage.setItem(key, value);
    }
  },
};
