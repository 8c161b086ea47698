import {
  serviceRequestSchema,
  type Asset,
  type Bill,
  type BillStatus,
  type ServiceRequest,
} from '@permea/domain';
import type {Context} from '../context';
import {findDocumentsById} from '../firestore/documents';
import {findRequestAssets} from '../firestore/requestAssets';
import {en} from '../i18n/en';

/** A bill with the request and asset that it is for, where those still exist. */
export type BillDetails = {bill: Bill; request?: ServiceRequest; asset?: Asset};

export const BILL_STATUS_LABELS: Record<BillStatus, string> = {
  issued: 'Unpaid',
  paid: 'Paid',
  void: 'Void',
};

export function getServiceLabel({serviceType}: ServiceRequest): string {
  const label = en.serviceTypes[serviceType];
  return label.charAt(0).toUpperCase() + label.slice(1);
}

/** Takes two round trips for any number of `bills`. */
export async function getBillDetails(context: Context, bills: Bill[]): Promise<BillDetails[]> {
  const requestIds = bills.map(bill => bill.requestId);
  const requests = await findDocumentsById(context, serviceRequestSchema, 'requests', requestIds);
  const assets = await findRequestAssets(context, [...requests.values()]);

  return bills.map(bill => {
    const request = requests.get(bill.requestId);
    // An incorrect requestId must not disclose another user's address.
    return request?.userId === bill.userId
      ? {bill, request, asset: assets.get(request.id)}
      : {bill};
  });
}
