import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {AuthStorage} from '../../services/authPersistence';

const INITIALIZED_KEY = 'native/isKeychainInitialized';

// iOS keeps Keychain entries after an uninstall, which would restore the previous session.
async function resetKeychainOnFirstLaunch(): Promise<void> {
  if ((await AsyncStorage.getItem(INITIALIZED_KEY)) !== null) {
    return;
  }
  const services = await getAllGenericPasswordServices();
  await Promise.all(services.map(service => resetGenericPassword({service})));
  await AsyncStorage.setItem(INITIALIZED_KEY, 'true');
}

/** A Keychain service holds one value, so each key is a service of its own. */
export function createKeychainStorage(): AuthStorage {
  const initialization = resetKeychainOnFirstLaunch();

  return {
    async getItem(key) {
      await initialization;
      const credentials = await getGenericPassword({service: key});
      return credentials ? credentials.password : null;
    },

    async setItem(key, value) {
      await initialization;
      await setGenericPassword(key, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
    },

    async removeItem(key) {
      await initialization;
      await resetGenericPassword({service: key});
    },
  };
}
