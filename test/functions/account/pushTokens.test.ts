import {registerPushToken, unregisterPushToken} from '../../../functions/src/account/pushTokens';
import {createTestUser, getUser} from '../../helpers/seed';
import {createAccountContext, createTestContext} from '../support/context';
import {revokeSession} from '../support/revokeSession';

const pushToken = 'phone-token';

describe('registerPushToken', () => {
  it('adds a token once', async () => {
    const context = await createAccountContext({pushTokens: ['tablet-token']});

    await registerPushToken(context, {pushToken});
    await registerPushToken(context, {pushToken});

    expect(await getUser(context.userId)).toMatchObject({pushTokens: ['tablet-token', pushToken]});
  });

  it('removes the token from the account that had it', async () => {
    const otherUser = await createTestUser({pushTokens: ['tablet-token', pushToken]});

    await registerPushToken(await createAccountContext(), {pushToken});

    expect(await getUser(otherUser.id)).toMatchObject({pushTokens: ['tablet-token']});
  });

  it('adds no token to an account whose deletion is pending', async () => {
    const context = await createAccountContext({deletionRequestedAt: Date.now()});

    await registerPushToken(context, {pushToken});

    expect(await getUser(context.userId)).toMatchObject({pushTokens: []});
  });

  it('evicts the oldest of more than 20 tokens', async () => {
    const pushTokens = Array.from({length: 20}, (_, index) => `token-${index}`);
    const context = await createAccountContext({pushTokens});

    await registerPushToken(context, {pushToken});

    expect((await getUser(context.userId)).pushTokens).toEqual([...pushTokens.slice(1), pushToken]);
  });

  it('rejects a revoked session', async () => {
    const context = await revokeSession(await createAccountContext());

    await expect(registerPushToken(context, {pushToken})).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });
});

describe('unregisterPushToken', () => {
  it('removes only the given token', async () => {
    const context = await createAccountContext({pushTokens: ['tablet-token', pushToken]});

    await unregisterPushToken(context, {pushToken});

    expect(await getUser(context.userId)).toMatchObject({pushTokens: ['tablet-token']});
  });

  it('succeeds before profile setup without creating a user document', async () => {
    const context = createTestContext();

    await unregisterPushToken(context, {pushToken});

    expect(await getUser(context.userId)).toBeUndefined();
  });
});
