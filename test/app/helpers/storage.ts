import AsyncStorage from '@react-native-async-storage/async-storage';
import {waitFor} from '@testing-library/react-native';

/** Returns every AsyncStorage key and value as one string. */
export async function readStorageText() {
  return JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
}

export async function waitUntilStored(...texts: string[]) {
  for (const text of texts) {
    await waitFor(async () => expect(await readStorageText()).toContain(text));
  }
}
