import {isBillPayable, type AssetType, type Bill} from '@permea/domain';
import {useMemo} from 'react';
import {
  getBillQuery,
  getBillsQuery,
  getRequestBillsQuery,
  getUnpaidBillsQuery,
} from '../services/queries/definitions';
import {useAsset} from './useAssets';
import {useCachedDocument, useCachedQuery, type QueryResult} from './useCachedQuery';
import {usePagedQuery, type PagedQueryResult} from './usePagedQuery';
import {useRequest} from './useRequests';
import {useSession} from './useSession';

/** Newest first. */
export function useBills(): PagedQueryResult<Bill> {
  const {userId} = useSession();
  return usePagedQuery(useMemo(() => getBillsQuery(userId), [userId]));
}

export function useUnpaidBills(): QueryResult<Bill[]> {
  const {userId} = useSession();
  const result = useCachedQuery(useMemo(() => getUnpaidBillsQuery(userId), [userId]));
  return {...result, data: result.data?.filter(isBillPayable)};
}

/** Newest first, void ones included. Until the server answers, recent bills supply the data. */
export function useRequestBills(requestId: string): QueryResult<Bill[]> {
  const {userId} = useSession();
  const result = useCachedQuery(
    useMemo(() => getRequestBillsQuery(userId, requestId), [userId, requestId]),
  );
  const recentBills = useBills().data?.filter(bill => bill.requestId === requestId);
  return result.isLive || !recentBills?.length ? result : {...result, data: recentBills};
}

export function useBill(billId: string): QueryResult<Bill | null> {
  return useCachedDocument(useMemo(() => getBillQuery(billId), [billId]));
}

type BillSubject = {nickname?: string; assetType?: AssetType; reference?: string};

/** Each field is undefined until the bill's request has loaded. */
export function useBillSubject(bill: Bill): BillSubject {
  const request = useRequest(bill.requestId).data;
  const asset = useAsset(request?.assetId).data;
  return {
    nickname: asset?.nickname ?? request?.assetNickname,
    assetType: asset?.type ?? request?.assetType,
    reference: request?.reference,
  };
}
