import * as z from 'zod';
import {
  getQueryKey,
  MAX_CACHE_ENTRY_COUNT,
  pruneCache,
  readCache,
  writeCache,
} from '../../../src/services/queries/queryCache';
import {clearUserStorage, setStorageUser} from '../../../src/services/storage';

const collection = {collectionPath: 'items', schema: z.object({id: z.string(), text: z.string()})};

function createListQuery(name) {
  return {...collection, name, constraints: []};
}

function writeList(name, {text = 'text', savedAt = 0}) {
  writeCache(createListQuery(name), {items: [{id: 'item', text}], skippedCount: 0, savedAt});
}

function exceedEntryLimit() {
  for (let index = 0; index <= MAX_CACHE_ENTRY_COUNT; index += 1) {
    writeList(`list${index}`, {savedAt: index});
  }
}

beforeEach(() => {
  setStorageUser('user');
  clearUserStorage();
});

it('reads a document from the newest list that contains it', () => {
  writeList('newer', {text: 'newer text', savedAt: 2});
  writeList('older', {text: 'older text', savedAt: 1});

  const {items} = readCache({...collection, documentId: 'item'});

  expect(items).toEqual([{id: 'item', text: 'newer text'}]);
});

it('evicts the oldest entries above the bound', () => {
  exceedEntryLimit();

  pruneCache(() => false);

  expect(readCache(createListQuery('list49'))).toBeUndefined();
  expect(readCache(createListQuery('list50'))).toBeDefined();
});

it('keeps an active entry, however old', () => {
  exceedEntryLimit();

  pruneCache(key => key === getQueryKey(createListQuery('list0')));

  expect(readCache(createListQuery('list0'))).toBeDefined();
});

it('removes an entry that exceeds the size limit', () => {
  writeList('list', {});

  writeList('list', {text: 'x'.repeat(600_000)});

  expect(readCache(createListQuery('list'))).toBeUndefined();
});
