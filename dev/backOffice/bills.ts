import {billSchema, type Bill, type BillStatus} from '@permea/domain';
import {FieldValue, type DocumentSnapshot, type Firestore} from 'firebase-admin/firestore';
import {createBillAmounts, type BillInput} from '../seed/billAmounts';
import {ScriptError} from '../stack/runScript';
import {getRequestByReference, selectRequest} from './requests';

function parseBill(snapshot: DocumentSnapshot): Bill {
  return billSchema.parse({...snapshot.data(), id: snapshot.id});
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
