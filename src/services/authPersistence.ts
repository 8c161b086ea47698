// Only the React Native build of the SDK exports getReactNativePersistence,
// so only the phone entry points may import this module.
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

export type AuthStorage = ReactNativeAsyncStorage;

export function createAuthPersistence(storage: AuthStorage): Persistence {
  return getReactNativePersistence(storage);
}
