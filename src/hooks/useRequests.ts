import type {AssetType, ServiceRequest, StatusEvent} from '@permea/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  getClosedRequestsQuery,
  getOpenRequestsQuery,
  getRequestQuery,
  getStatusEventsQuery,
} from '../services/queries/definitions';
import {useAsset} from './useAssets';
import {useCachedDocument, useCachedQuery, type QueryResult} from './useCachedQuery';
import {usePagedQuery, type PagedQueryResult} from './usePagedQuery';
import {useSession} from './useSession';

/** Earliest slot first. */
export function useOpenRequests(): QueryResult<ServiceRequest[]> {
  const {userId} = useSession();
  return useCachedQuery(useMemo(() => getOpenRequestsQuery(userId), [userId]));
}

export function useAssetOpenRequest(assetId: string | undefined): ServiceRequest | undefined {
  return useOpenRequests().data?.find(request => request.assetId === assetId);
}

/** Completed and cancelled requests, latest slot first, of one asset or of all. */
export function useClosedRequests(assetId?: string): PagedQueryResult<ServiceRequest> {
  const {userId} = useSession();
  const result = usePagedQuery(
    useMemo(() => getClosedRequestsQuery(userId, assetId), [userId, assetId]),
  );
  const unfilteredResult = usePagedQuery(
    useMemo(() => getClosedRequestsQuery(userId, undefined), [userId]),
  );
  if (result.data !== undefined || result.hasError) {
    return result;
  }

  // Until the asset's own query has data, as offline, the prefetched history supplies its rows.
  const data = unfilteredResult.data?.filter(request => request.assetId === assetId);
  if (unfilteredResult.pagination.status === 'complete') {
    return {...unfilteredResult, data};
  }
  return data?.length ? {...result, data} : result;
}

export function useRequest(requestId: string): QueryResult<ServiceRequest | null> {
  return useCachedDocument(useMemo(() => getRequestQuery(requestId), [requestId]));
}

/** Oldest first. */
export function useStatusEvents(requestId: string): QueryResult<StatusEvent[]> {
  return useCachedQuery(useMemo(() => getStatusEventsQuery(requestId), [requestId]));
}

type RequestAsset = {nickname: string; type: AssetType | undefined; isDeleted: boolean};

/** Prefers the live asset, and falls back to the copy that the request stores. */
export function useRequestAsset(request: ServiceRequest): RequestAsset {
  const {t} = useTranslation();
  const asset = useAsset(request.assetId).data;
  return {
    nickname: asset?.nickname ?? request.assetNickname ?? t('common.deletedAsset'),
    type: asset?.type ?? request.assetType,
    isDeleted: asset === null,
  };
}
