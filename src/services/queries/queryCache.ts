import * as z from 'zod';
import {clearUserStorage, deviceStorage, userStorage, type ScopedStorage} from '../storage';
import type {DocumentQuery, Identified, QueryData, QueryDefinition} from './types';

// Increment when a document schema changes incompatibly: other versions are discarded.
const CACHE_VERSION = 1;
const KEY_PREFIX = 'cache/';
export const MAX_CACHE_ENTRY_COUNT = 200;
// Android cannot read an AsyncStorage value of 2 MB, and a character takes up to 3 bytes.
const MAX_ENTRY_LENGTH = 600_000;

export function getQueryKey(query: QueryDefinition<unknown>): string {
  const suffix = 'documentId' in query ? `id=${query.documentId}` : query.name;
  return `${KEY_PREFIX}${query.collectionPath}?${suffix}`;
}

function getStorage(query: QueryDefinition<unknown>): ScopedStorage {
  return query.cacheScope === 'device' ? deviceStorage : userStorage;
}

/** Returns `undefined` for a missing entry, and removes a corrupt or old-version one. */
function readEntry<Item>(
  storage: ScopedStorage,
  key: string,
  itemSchema: z.ZodType<Item>,
): QueryData<Item> | undefined {
  const json = storage.getItem(key);
  if (json === null) {
    return undefined;
  }
  const entrySchema = z.object({
    version: z.literal(CACHE_VERSION),
    items: z.array(itemSchema),
    skippedCount: z.number(),
    savedAt: z.number(),
  });
  try {
    return entrySchema.parse(JSON.parse(json));
  } catch {
    storage.removeItem(key);
    return undefined;
  }
}

/** Also searches the collection's cached lists, so that every cached row opens offline. */
function readNewestDocument<Item extends Identified>(
  query: DocumentQuery<Item>,
): QueryData<Item> | undefined {
  const storage = getStorage(query);
  const idProperty = `"id":${JSON.stringify(query.documentId)}`;
  const [newestEntry] = storage
    .getKeys(`${KEY_PREFIX}${query.collectionPath}?`)
    .filter(key => storage.getItem(key)?.includes(idProperty))
    .flatMap(key => readEntry(storage, key, query.schema) ?? [])
    .sort((first, second) => second.savedAt - first.savedAt);
  return (
    newestEntry && {
      items: newestEntry.items.filter(item => item.id === query.documentId),
      skippedCount: 0,
      savedAt: newestEntry.savedAt,
    }
  );
}

export function readCache<Item extends Identified>(
  query: QueryDefinition<Item>,
): QueryData<Item> | undefined {
  return 'documentId' in query
    ? readNewestDocument(query)
    : readEntry(getStorage(query), getQueryKey(query), query.schema);
}

export function writeCache<Item>(query: QueryDefinition<Item>, data: QueryData<Item>): void {
  if (query.cacheScope === 'none') {
    return;
  }
  const json = JSON.stringify({version: CACHE_VERSION, ...data});
  if (json.length <= MAX_ENTRY_LENGTH) {
    getStorage(query).setItem(getQueryKey(query), json);
  } else {
    getStorage(query).removeItem(getQueryKey(query));
  }
}

/** When the cache exceeds its bound, evicts the oldest inactive entries, a quarter of the bound at a time. */
export function pruneCache(isKeyActive: (key: string) => boolean): void {
  const keys = userStorage.getKeys(KEY_PREFIX);
  if (keys.length <= MAX_CACHE_ENTRY_COUNT) {
    return;
  }
  keys
    .filter(key => !isKeyActive(key))
    .map(key => ({key, savedAt: readEntry(userStorage, key, z.unknown())?.savedAt ?? 0}))
    .sort((first, second) => first.savedAt - second.savedAt)
    .slice(0, MAX_CACHE_ENTRY_COUNT / 4)
    .forEach(entry => userStorage.removeItem(entry.key));
}

export function clearUserCache(): void {
  clearUserStorage(KEY_PREFIX);
}
