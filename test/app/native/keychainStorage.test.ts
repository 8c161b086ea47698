import {keychainEntries} from './nativeLibraryMocks';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {NativeModules} from 'react-native';
import {createKeychainStorage} from '../../../src/platform/native/keychainStorage';

const keychainModule = NativeModules.RNKeychainManager;

afterEach(() => AsyncStorage.clear());

it('returns null for a key that was never set', async () => {
  expect(await createKeychainStorage().getItem('session')).toBeNull();
});

it('keeps a value across launches', async () => {
  await createKeychainStorage().setItem('session', 'token');

  expect(await createKeychainStorage().getItem('session')).toBe('token');
});

it('removes only the given key', async () => {
  const storage = createKeychainStorage();
  await storage.setItem('session', 'token');
  await storage.setItem('__sak', '1');

  await storage.removeItem('__sak');

  expect([...keychainEntries.keys()]).toEqual(['session']);
});

it('restricts an entry to this device, without a biometric prompt', async () => {
  await createKeychainStorage().setItem('session', 'token');

  expect(keychainEntries.get('session')).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('discards the entries of a previous installation', async () => {
  keychainEntries.set('session', {password: 'token'});

  expect(await createKeychainStorage().getItem('session')).toBeNull();
});

it('rejects a read when the entries of a previous installation cannot be discarded', async () => {
  keychainEntries.set('session', {password: 'token'});
  keychainModule.resetGenericPasswordForOptions.mockRejectedValueOnce(new Error('locked'));

  await expect(createKeychainStorage().getItem('session')).rejects.toThrow('locked');
});

it('rejects when the Keychain denies a write', async () => {
  keychainModule.setGenericPasswordForOptions.mockRejectedValueOnce(new Error('denied'));

  await expect(createKeychainStorage().setItem('session', 'token')).rejects.toThrow('denied');
});
