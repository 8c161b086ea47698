import {useMemo, useState} from 'react';
import {limitToPages, PAGE_SIZE} from '../services/queries/definitions';
import type {CollectionQuery, Identified} from '../services/queries/types';
import {useCachedQuery, type QueryResult} from './useCachedQuery';

export type Pagination = {
  status: 'complete' | 'has_more' | 'loading' | 'error';
  /** Loads the next page, or retries it after an error. Does nothing in the other statuses. */
  loadNextPage: () => void;
};

export type PagedQueryResult<Item> = QueryResult<Item[]> & {pagination: Pagination};

function usePages<Item extends Identified>(
  query: CollectionQuery<Item>,
  pageCount: number,
): QueryResult<Item[]> {
  return useCachedQuery(useMemo(() => limitToPages(query, pageCount), [query, pageCount]));
}

/** Raises the query's limit a page at a time, which keeps every loaded row live. `query` must be memoized. */
export function usePagedQuery<Item extends Identified>(
  query: CollectionQuery<Item>,
): PagedQueryResult<Item> {
  const [requested, setRequested] = useState({query, pageCount: 1});
  const pageCount = requested.query === query ? requested.pageCount : 1;
  const result = usePages(query, pageCount);
  // Supplies the rows while the last page loads.
  const previousResult = usePages(query, Math.max(1, pageCount - 1));

  if (result.data === undefined) {
    const pagination: Pagination = result.hasError
      ? {status: 'error', loadNextPage: result.retry}
      : {status: 'loading', loadNextPage: () => {}};
    return {...previousResult, pagination};
  }

  const isLimitReached = result.data.length + result.skippedCount === pageCount * PAGE_SIZE;
  const pagination: Pagination = isLimitReached
    ? {status: 'has_more', loadNextPage: () => setRequested({query, pageCount: pageCount + 1})}
    : {status: 'complete', loadNextPage: () => {}};
  return {...result, pagination};
}
