import AsyncStorage from '@react-native-async-storage/async-storage';
import {logError} from '../utils/logError';

/** Reads are synchronous; writes reach AsyncStorage in the background. */
export type ScopedStorage = {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
  getKeys: (keyPrefix: string) => string[];
};

// An in-memory copy of AsyncStorage, so that a screen's first render has its cached data.
let values = new Map<string, string | null>();
let activeUserId: string | null = null;

/** Must resolve before the first read. */
export async function loadStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  values = new Map(Object.entries(await AsyncStorage.getMany(keys)));
}

function writeValue(key: string, value: string): void {
  values.set(key, value);
  AsyncStorage.setItem(key, value).catch(error =>
    logError(`Failed to write storage key ${key}`, error),
  );
}

function removeValue(key: string): void {
  values.delete(key);
  AsyncStorage.removeItem(key).catch(error =>
    logError(`Failed to remove storage key ${key}`, error),
  );
}

/** While `getScope` returns null, the storage is empty and discards writes. */
function createScopedStorage(getScope: () => string | null): ScopedStorage {
  const getScopedKey = (key: string) => `${getScope()}/${key}`;
  return {
    getItem: key => values.get(getScopedKey(key)) ?? null,
    setItem(key, value) {
      if (getScope() !== null) {
        writeValue(getScopedKey(key), value);
      }
    },
    removeItem: key => removeValue(getScopedKey(key)),
    getKeys: keyPrefix =>
      [...values.keys()]
        .filter(scopedKey => scopedKey.startsWith(getScopedKey(keyPrefix)))
        .map(scopedKey => scopedKey.slice(getScopedKey('').length)),
  };
}

export const deviceStorage = createScopedStorage(() => 'device');

/** Exposes only the keys of the user passed to `setStorageUser`. */
export const userStorage = createScopedStorage(() => activeUserId && `user/${activeUserId}`);

export function setStorageUser(userId: string | null): void {
  activeUserId = userId;
}

export function clearUserStorage(keyPrefix = ''): void {
  userStorage.getKeys(keyPrefix).forEach(userStorage.removeItem);
}
