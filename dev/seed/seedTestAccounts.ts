import {DAY_MS, type User} from '@permea/domain';
import type {Firestore} from 'firebase-admin/firestore';
import type {AdminClients} from '../stack/adminClients';
import {runWithTriggersDisabled} from '../stack/emulators';
import {createAssets} from './assets';
import {createNotifications} from './notifications';
import {getProviderDate} from './provider';
import {createRequestInputs} from './requestInputs';
import {createRequestHistory} from './requests';
import {seedBilling} from './seedBilling';
import {TEST_ACCOUNTS, type TestAccount} from './testAccounts';
import {writeDocuments} from './writeDocuments';

// Longer ago than the oldest seeded request.
const ACCOUNT_AGE_MS = 950 * DAY_MS;

async function seedAccount(
  {auth, firestore}: AdminClients,
  account: TestAccount,
  nowMs: number,
): Promise<void> {
  const {userId, password, ...profile} = account;
  await auth.createUser({uid: userId, email: profile.email, password, emailVerified: true});
  const user: User = {
    ...profile,
    id: userId,
    authId: userId,
    pushTokens: [],
    notifyAppointments: true,
    notifyStatus: true,
    language: 'en',
    createdAt: nowMs - ACCOUNT_AGE_MS,
  };
  await writeDocuments(firestore, 'users', [user]);
}

async function seedServiceHistory(firestore: Firestore, nowMs: number): Promise<void> {
  const inputs = createRequestInputs(nowMs);
  const histories = inputs.map(input => createRequestHistory(input, nowMs));
  const requests = histories.map(({request}) => request);
  const bookedSlots = inputs.map(({slot, status}) => ({
    ...slot,
    booked: status === 'cancelled' ? 0 : 1,
  }));
  const referenceDocuments = requests.map(({id, reference}) => ({id: reference, requestId: id}));

  await writeDocuments(firestore, 'slots', bookedSlots);
  await writeDocuments(firestore, 'assets', createAssets(requests, nowMs));
  await writeDocuments(firestore, 'requests', requests);
  await writeDocuments(firestore, 'requestReferences', referenceDocuments);
  for (const {request, events} of histories) {
    await writeDocuments(firestore, `requests/${request.id}/statusEvents`, events);
  }
  await writeDocuments(firestore, 'notifications', createNotifications(histories, nowMs));
  await seedBilling(firestore, requests, getProviderDate(nowMs));
}

/** Creates `TEST_ACCOUNTS` and their data, with dates relative to `nowMs`. */
export function seedTestAccounts(clients: AdminClients, nowMs: number): Promise<void> {
  // The triggers would send a notification and an e-mail for every past status event.
  return runWithTriggersDisabled(async () => {
    for (const account of Object.values(TEST_ACCOUNTS)) {
      await seedAccount(clients, account, nowMs);
    }
    await seedServiceHistory(clients.firestore, nowMs);
  });
}
