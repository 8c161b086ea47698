import {useCallback, useMemo, useSyncExternalStore} from 'react';
import {useDependencies} from '../platform/dependencies';
import type {DocumentQuery, Identified, QueryDefinition} from '../services/queries/types';
import {getQueryState, startListener, subscribeToQueryState} from '../store/queryStore';

export type QueryResult<Data> = {
  /** Undefined while nothing is cached and the server has not answered. */
  data: Data | undefined;
  /** Whether the server has answered. Until then, `data` is the cached copy. */
  isLive: boolean;
  hasError: boolean;
  /** The number of malformed documents left out of `data`. */
  skippedCount: number;
  savedAt: number | undefined;
  retry: () => void;
};

/** Returns the cached result on the first render, then each live one. `query` must be memoized. */
export function useCachedQuery<Item extends Identified>(
  query: QueryDefinition<Item>,
): QueryResult<Item[]> {
  const {firebase} = useDependencies();
  const subscribe = useCallback(
    (onChange: () => void) => subscribeToQueryState(firebase, query, onChange),
    [firebase, query],
  );
  const {data, isLive, hasError} = useSyncExternalStore(subscribe, () => getQueryState(query));

  return useMemo(
    () => ({
      data: data?.items,
      isLive,
      hasError,
      skippedCount: data?.skippedCount ?? 0,
      savedAt: data?.savedAt,
      retry: () => startListener(firebase, query),
    }),
    [data, isLive, hasError, firebase, query],
  );
}

/** `data` is null when the document does not exist. A malformed document is an error. */
export function useCachedDocument<Item extends Identified>(
  query: DocumentQuery<Item>,
): QueryResult<Item | null> {
  const result = useCachedQuery(query);
  if (result.skippedCount > 0) {
    return {...result, data: undefined, hasError: true};
  }
  return {...result, data: result.data && (result.data[0] ?? null)};
}
