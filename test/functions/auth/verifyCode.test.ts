import {MINUTE_MS} from '@permea/domain';
import {storeSignInCode} from '../../../functions/src/auth/signInCodes';
import {verifyCode} from '../../../functions/src/auth/verifyCode';
import {createUserContext} from '../../../functions/src/callables';
import {adminAuth} from '../../helpers/admin';
import {createAuthUser, createTestUser, generateDocumentId, getUser} from '../../helpers/seed';
import {createFixedClockContext, createTestContext} from '../support/context';
import {countOutcomes, expectErrorCode} from '../support/results';

const NOW_MS = Date.parse('2027-03-01T12:00Z');
const code = '012345';

let context, email;

beforeEach(async () => {
  context = createFixedClockContext(createTestContext(), NOW_MS);
  email = `${generateDocumentId().toLowerCase()}@example.com`;
  await storeSignInCode(context, email, code);
});

function getTokenUserId(customToken) {
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString()).uid;
}

it('creates a verified account for a new address', async () => {
  const {customToken} = await verifyCode(context, {email, code});

  expect(await adminAuth.getUser(getTokenUserId(customToken))).toMatchObject({
    email,
    emailVerified: true,
  });
});

it('signs in to the existing account of the address', async () => {
  const authUser = await createAuthUser({email});

  const {customToken} = await verifyCode(context, {email, code});

  expect(getTokenUserId(customToken)).toBe(authUser.id);
});

it('keeps the password of a verified account', async () => {
  await createAuthUser({email});

  const {isPasswordRemoved} = await verifyCode(context, {email, code});

  expect(isPasswordRemoved).toBe(false);
  expect((await adminAuth.getUserByEmail(email)).providerData).toMatchObject([
    {providerId: 'password'},
  ]);
});

it('rejects an incorrect code', async () => {
  await expectErrorCode(verifyCode(context, {email, code: '999999'}), 'invalid_code');
});

it('rejects the code of another address', async () => {
  await expectErrorCode(verifyCode(context, {email: `other-${email}`, code}), 'invalid_code');
});

it('rejects a code that a newer one replaced', async () => {
  await storeSignInCode(context, email, '999999');

  await expectErrorCode(verifyCode(context, {email, code}), 'invalid_code');
});

it.each([
  [10 * MINUTE_MS - 1, {success: 1}],
  [10 * MINUTE_MS, {invalid_code: 1}],
])('responds to the correct code after %i ms with %j', async (delayMs, expectedOutcomes) => {
  const call = verifyCode(createFixedClockContext(context, NOW_MS + delayMs), {email, code});

  expect(await countOutcomes([call])).toEqual(expectedOutcomes);
});

it.each([
  [4, {success: 1}],
  [5, {invalid_code: 1}],
])(
  'responds to the correct code after %i concurrent failures with %j',
  async (failureCount, expectedOutcomes) => {
    await Promise.allSettled(
      Array.from({length: failureCount}, () => verifyCode(context, {email, code: '999999'})),
    );

    expect(await countOutcomes([verifyCode(context, {email, code})])).toEqual(expectedOutcomes);
  },
);

it('accepts a code once when two instances verify it concurrently', async () => {
  const contexts = [context, createFixedClockContext(createTestContext(), NOW_MS)];

  const calls = contexts.map(instanceContext => verifyCode(instanceContext, {email, code}));

  expect(await countOutcomes(calls)).toEqual({success: 1, invalid_code: 1});
});

describe('for an unverified account', () => {
  it('makes the callables refuse its earlier ID tokens', async () => {
    const {id: uid} = await createAuthUser({email, emailVerified: false});

    await verifyCode(context, {email, code});

    const auth = {uid, token: {email_verified: false, auth_time: 1}};
    await expect(createUserContext(context, {auth})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  it('removes the password and verifies the address', async () => {
    const {id} = await createAuthUser({email, emailVerified: false});

    const {isPasswordRemoved} = await verifyCode(context, {email, code});

    expect(isPasswordRemoved).toBe(true);
    expect(await adminAuth.getUser(id)).toMatchObject({
      email,
      emailVerified: true,
      passwordHash: undefined,
      providerData: [],
    });
  });

  it('removes the push tokens', async () => {
    const {id} = await createTestUser({email, emailVerified: false, pushTokens: ['token-1']});

    await verifyCode(context, {email, code});

    expect(await getUser(id)).toMatchObject({pushTokens: []});
  });

  it('revokes the refresh tokens', async () => {
    const {id} = await createAuthUser({email, emailVerified: false});
    const revokeRefreshTokens = jest.spyOn(context.auth, 'revokeRefreshTokens');

    await verifyCode(context, {email, code});

    expect(revokeRefreshTokens).toHaveBeenCalledWith(id);
  });
});
