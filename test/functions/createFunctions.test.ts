import {callableSchemas} from '@permea/domain';
import {GrpcStatus} from 'firebase-admin/firestore';
import {createPublicContext} from '../../functions/src/callables';
import {createFunctions} from '../../functions/src/createFunctions';
import {adminAuth} from '../helpers/admin';
import {createTestUser, getRequest, seedGiftCard, seedProvider} from '../helpers/seed';
import {createBookingInput} from './support/bookings';
import {createTestContext} from './support/context';
import {expectErrorCode} from './support/results';

const PUBLIC_CALLABLES = ['requestCode', 'verifyCode'];
const USER_CALLABLES = Object.keys(callableSchemas).filter(
  name => !PUBLIC_CALLABLES.includes(name),
);

const context = createTestContext();
const functions = createFunctions(() => context);
const rawRequest = {get: () => '198.51.100.1, 203.0.113.7'};

beforeAll(() => seedProvider());
afterEach(() => jest.restoreAllMocks());

function callSignedOut(name, data) {
  return functions[name].run({data, rawRequest});
}

function callSignedIn(name, data, uid = context.userId) {
  const token = {auth_time: Math.floor(Date.now() / 1000)};
  return functions[name].run({data, rawRequest, auth: {uid, token}});
}

it.each(USER_CALLABLES)('rejects %s without an ID token', async name => {
  await expect(callSignedOut(name, {})).rejects.toMatchObject({code: 'unauthenticated'});
});

it('accepts a session whose auth_time follows the last revocation', async () => {
  const user = await createTestUser();
  await adminAuth.revokeRefreshTokens(user.id);

  await expect(callSignedIn('cancelAccountDeletion', null, user.id)).resolves.toBeUndefined();
});

it('takes ipAddress from the last X-Forwarded-For entry', () => {
  expect(createPublicContext(context, {rawRequest}).ipAddress).toBe('203.0.113.7');
});

it.each([
  ['requestCode', null],
  ['requestCode', {email: 'one@example.com, two@example.com'}],
  ['verifyCode', {email: 'customer@example.com', code: '12345'}],
  ['cancelBooking', {requestId: 'request-1', cancelReason: ' '}],
  ['getInvoicePdf', {billId: 'bill-1/redemptions/1'}],
  ['getBillsCsv', {year: '2027'}],
])('rejects %s of %j with invalid_input', async (name, data) => {
  await expectErrorCode(callSignedIn(name, data), 'invalid_input');
});

it('verifies a code that was requested with the address in another case', async () => {
  await callSignedOut('requestCode', {email: 'Customer@Example.com'});
  const [code] = context.mailer.send.mock.lastCall[0].text.match(/\d{6}/);

  await callSignedOut('verifyCode', {email: 'customer@example.com', code});

  expect(await adminAuth.getUserByEmail('customer@example.com')).toMatchObject({
    emailVerified: true,
  });
});

it('claims a gift card by a code in lower case with separators', async () => {
  const giftCard = await seedGiftCard({code: 'ABCDEFGH2345JKMN'});

  const output = await callSignedIn('claimGiftCard', {code: 'abcd-efgh 2345-jkmn'});

  expect(output).toEqual({giftCardId: giftCard.id});
});

it('stores a pasted phone number without its formatting characters', async () => {
  const input = await createBookingInput(context, {
    contactPhone: '\u202D+1\uFE0D (201) 555-0123\u202C',
  });

  await callSignedIn('createBooking', input);

  expect(await getRequest(input.requestId)).toMatchObject({contactPhone: '+12015550123'});
});

it('drops input fields that the contract does not name', async () => {
  const input = await createBookingInput(context, {technicianName: 'Mei Tan'});

  await callSignedIn('createBooking', input);

  expect(await getRequest(input.requestId)).not.toHaveProperty('technicianName');
});

it('reports a transaction that contention aborted as retryable', async () => {
  const input = await createBookingInput(context);
  jest.spyOn(context.firestore, 'runTransaction').mockRejectedValue({code: GrpcStatus.ABORTED});

  await expect(callSignedIn('createBooking', input)).rejects.toMatchObject({code: 'aborted'});
});
