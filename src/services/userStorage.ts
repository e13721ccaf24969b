import AsyncStorage from '@react-native-async-storage/async-storage';

export interface UserStorage {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
  clear(): Promise<void>;
}

/** Returns the part of AsyncStorage that belongs to `userId`. */
export function getUserStorage(userId: string): UserStorage {
  const keyPrefix = `user:${userId}:`;
  return {
    getItem: (name) => AsyncStorage.getItem(keyPrefix + name),
    setItem: (name, value) => AsyncStorage.setItem(keyPrefix + name, value),
    removeItem: (name) => AsyncStorage.removeItem(keyPrefix + name),
    async clear() {
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
    },
  };
}
