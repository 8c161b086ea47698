import type * as z from 'zod';
import {create} from 'zustand';
import {persist, type PersistStorage} from 'zustand/middleware';
import type {ScopedStorage} from '../services/storage';
import {logError} from '../utils/logError';

// The queue and the drafts cannot be rebuilt: increment this only together with a `migrate` option.
const FORMAT_VERSION = 1;

type Options<State> = {
  name: string;
  storage: ScopedStorage;
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
};

// With zustand's createJSONStorage, corrupt JSON aborts rehydration and keeps the previous user's state.
function createPersistStorage<State>(storage: ScopedStorage): PersistStorage<State> {
  return {
    getItem(name) {
      try {
        return JSON.parse(storage.getItem(name) ?? 'null');
      } catch (error) {
        logError(`Discarded corrupt store ${name}`, error);
        return null;
      }
    },
    setItem: (name, value) => storage.setItem(name, JSON.stringify(value)),
    removeItem: storage.removeItem,
  };
}

/** `persist.rehydrate()` synchronously replaces the whole state with the stored one, else `initialState`. */
export function createPersistedStore<State>({name, storage, schema, initialState}: Options<State>) {
  return create<State>()(
    persist(() => initialState, {
      name,
      version: FORMAT_VERSION,
      storage: createPersistStorage<State>(storage),
      skipHydration: true,
      merge: storedState => schema.safeParse(storedState).data ?? initialState,
    }),
  );
}
