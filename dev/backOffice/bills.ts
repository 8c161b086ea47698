import {
  billSchema,
  calculateBillTotals,
  calculateLineAmount,
  type Bill,
  type BillStatus,
  type LineItem,
} from '@permea/domain';
import {FieldValue, type DocumentSnapshot, type Firestore} from 'firebase-admin/firestore';
import {CURRENCY} from '../seed/provider';
import {ScriptError} from '../stack/runScript';
import {getRequestByReference, selectRequest} from './requests';

type BillAmounts = Omit<Bill, 'id' | 'requestId' | 'userId' | 'status' | 'issuedAt'>;

/** The fields of a bill that are entered, not calculated. */
export type BillInput = Omit<BillAmounts, 'items' | 'tax' | 'total'> & {
  items: Omit<LineItem, 'amount'>[];
};

/** Totals 68.20. */
const DEFAULT_BILL_INPUT: BillInput = {
  items: [
    {description: 'Carbon block filter', qty: 2, unitPrice: 20},
    {description: 'Tap assembly', qty: 1, unitPrice: 15},
  ],
  serviceCharge: 10,
  distanceKm: 12.5,
  distanceFee: 5,
  discounts: [{label: 'Loyalty discount', amount: 8}],
  giftCardApplied: 0,
  taxRate: 0.1,
  currency: CURRENCY,
};

function parseBill(snapshot: DocumentSnapshot): Bill {
  return billSchema.parse({...snapshot.data(), id: snapshot.id});
}

/** Merges `overrides` into the default bill, then calculates its line amounts, tax and total. */
export function createBillAmounts(overrides: Partial<BillInput>): BillAmounts {
  const input = {...DEFAULT_BILL_INPUT, ...overrides};
  const {tax, total} = calculateBillTotals(input);
  const items = input.items.map(item => ({...item, amount: calculateLineAmount(item)}));
  return {...input, items, tax, total};
}

/** `reference` defaults to the most recently completed request. */
export async function issueBill(
  firestore: Firestore,
  {reference, ...overrides}: Partial<BillInput> & {reference?: string} = {},
): Promise<Bill> {
  const request = await selectRequest(firestore, reference, ['completed']);
  const billRef = await firestore.collection('bills').add({
    ...createBillAmounts(overrides),
    requestId: request.id,
    userId: request.userId,
    status: 'issued',
    issuedAt: FieldValue.serverTimestamp(),
  });
  return parseBill(await billRef.get());
}

async function updateLatestBill(
  firestore: Firestore,
  reference: string | undefined,
  sourceStatuses: BillStatus[],
  status: BillStatus,
): Promise<Bill> {
  let query = firestore.collection('bills').where('status', 'in', sourceStatuses);
  if (reference !== undefined) {
    const request = await getRequestByReference(firestore, reference);
    query = query.where('requestId', '==', request.id);
  }
  const [snapshot] = (await query.orderBy('issuedAt', 'desc').limit(1).get()).docs;
  if (!snapshot) {
    throw new ScriptError(`No matching bill has status ${sourceStatuses.join(' or ')}.`);
  }
  await snapshot.ref.update({status}, {lastUpdateTime: snapshot.updateTime});
  return {...parseBill(snapshot), status};
}

/** Marks the latest unpaid bill as paid. `reference` restricts the search to one request. */
export function payBill(firestore: Firestore, options: {reference?: string} = {}): Promise<Bill> {
  return updateLatestBill(firestore, options.reference, ['issued'], 'paid');
}

/** Voids the latest bill that is not void. `reference` restricts the search to one request. */
export function voidBill(firestore: Firestore, options: {reference?: string} = {}): Promise<Bill> {
  return updateLatestBill(firestore, options.reference, ['issued', 'paid'], 'void');
}
