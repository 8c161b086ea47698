import {createStore, type StoreApi} from 'zustand';
import type {FirebaseClients} from '../services/firebase';
import {getQueryKey, pruneCache, readCache, writeCache} from '../services/queries/queryCache';
import {subscribeToQuery} from '../services/queries/subscribeToQuery';
import type {Identified, QueryData, QueryDefinition} from '../services/queries/types';
import {logError} from '../utils/logError';

export type QueryState<Item> = {
  data: QueryData<Item> | undefined;
  /** Whether `data` came from the listener and not from the cache. */
  isLive: boolean;
  hasError: boolean;
};

/** The state and Firestore listener that all subscribers of one query share. */
type SharedQuery = {
  store: StoreApi<QueryState<Identified>>;
  subscriberCount: number;
  stopListener?: () => void;
};

type Query = QueryDefinition<Identified>;

const sharedQueries = new Map<string, SharedQuery>();

function getSharedQuery(query: Query): SharedQuery {
  const key = getQueryKey(query);
  const sharedQuery = sharedQueries.get(key) ?? {
    store: createStore<QueryState<Identified>>(() => ({
      data: readCache(query),
      isLive: false,
      hasError: false,
    })),
    subscriberCount: 0,
  };
  sharedQueries.set(key, sharedQuery);
  return sharedQuery;
}

export function getQueryState<Item extends Identified>(
  query: QueryDefinition<Item>,
): QueryState<Item> {
  // The items under a query's key were parsed by that query's schema.
  return getSharedQuery(query).store.getState() as QueryState<Item>;
}

/** Starts the query's Firestore listener, replacing any that is running. */
export function startListener(firebase: FirebaseClients, query: Query): void {
  const sharedQuery = getSharedQuery(query);
  const {store} = sharedQuery;
  sharedQuery.stopListener?.();
  if (store.getState().hasError) {
    store.setState({hasError: false});
  }
  sharedQuery.stopListener = subscribeToQuery(firebase, query, {
    onData(data, hasPendingWrites) {
      store.setState({data, isLive: true});
      if (!hasPendingWrites) {
        writeCache(query, data);
        pruneCache(key => sharedQueries.has(key));
      }
    },
    onError(error) {
      logError(`Query ${getQueryKey(query)} failed`, error);
      store.setState({hasError: true});
    },
  });
}

export function subscribeToQueryState(
  firebase: FirebaseClients,
  query: Query,
  onChange: () => void,
): () => void {
  const sharedQuery = getSharedQuery(query);
  const unsubscribe = sharedQuery.store.subscribe(onChange);
  sharedQuery.subscriberCount += 1;
  if (sharedQuery.stopListener === undefined) {
    startListener(firebase, query);
  }

  return () => {
    unsubscribe();
    sharedQuery.subscriberCount -= 1;
    // Deferred, so that a subscriber that mounts in the same commit takes the listener over.
    Promise.resolve().then(removeUnusedQueries);
  };
}

function removeUnusedQueries(): void {
  for (const [key, {subscriberCount, stopListener}] of sharedQueries) {
    if (subscriberCount === 0 && stopListener !== undefined) {
      stopListener();
      sharedQueries.delete(key);
    }
  }
}

/** Stops every listener and drops its data. Mounted subscribers must remount. */
export function resetQueries(): void {
  sharedQueries.forEach(sharedQuery => sharedQuery.stopListener?.());
  sharedQueries.clear();
}
