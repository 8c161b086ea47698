import {randomUUID} from 'node:crypto';
import {getApps, initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {FakePushSender} from '../../../dev/functions/FakePushSender';
import {createContext} from '../../../functions/src/context';
import {TEST_PROJECT_ID} from '../../helpers/admin';
import {createTestUser} from '../../helpers/seed';

afterAll(() => Promise.all(getApps().map(app => getFirestore(app).terminate())));

/** Each context has its own in-process lock, like a separate function instance. */
export function createTestContext(overrides = {}) {
  const app = initializeApp({projectId: TEST_PROJECT_ID}, randomUUID());
  const dependencies = {
    hmacKey: 'test-hmac-key',
    mailer: {send: jest.fn()},
    pushSender: new FakePushSender(),
  };
  return {
    ...createContext(app, dependencies),
    logger: {warn: jest.fn(), error: jest.fn()},
    ipAddress: randomUUID(),
    userId: randomUUID(),
    authTimeMs: Date.now(),
    ...overrides,
  };
}

/** Creates a context whose caller has an account and a profile. */
export async function createAccountContext(userFields = {}, overrides = {}) {
  const user = await createTestUser(userFields);
  return createTestContext({userId: user.id, ...overrides});
}

/** Returns a copy of `context` with its clock fixed at `time`, epoch milliseconds or ISO 8601. */
export function createFixedClockContext(context, time) {
  return {...context, getNowMs: () => new Date(time).getTime()};
}
