import {MINUTE_MS} from '@permea/domain';
import {
  cancelAccountDeletion,
  requestAccountDeletion,
} from '../../../functions/src/account/accountDeletion';
import {adminAuth} from '../../helpers/admin';
import {getUser} from '../../helpers/seed';
import {createAccountContext, createFixedClockContext} from '../support/context';
import {revokeSession} from '../support/revokeSession';

const NOW_MS = Date.parse('2027-03-01T12:00Z');

describe('requestAccountDeletion', () => {
  it('sets deletionRequestedAt', async () => {
    const context = await createAccountContext();

    await requestAccountDeletion(createFixedClockContext(context, NOW_MS));

    expect(await getUser(context.userId)).toMatchObject({deletionRequestedAt: NOW_MS});
  });

  it('clears the push tokens', async () => {
    const context = await createAccountContext({pushTokens: ['token-1']});

    await requestAccountDeletion(context);

    expect(await getUser(context.userId)).toMatchObject({pushTokens: []});
  });

  it('revokes the refresh tokens', async () => {
    const context = await createAccountContext();
    const revokeRefreshTokens = jest.spyOn(context.auth, 'revokeRefreshTokens');

    await requestAccountDeletion(context);

    expect(revokeRefreshTokens).toHaveBeenCalledWith(context.userId);
  });

  it('accepts a retry from the revoked session and keeps the first time', async () => {
    const context = await revokeSession(await createAccountContext({deletionRequestedAt: NOW_MS}));

    await requestAccountDeletion(createFixedClockContext(context, NOW_MS + MINUTE_MS));

    expect(await getUser(context.userId)).toMatchObject({deletionRequestedAt: NOW_MS});
  });

  it('rejects a new request from a revoked session', async () => {
    const context = await revokeSession(await createAccountContext());

    await expect(requestAccountDeletion(context)).rejects.toMatchObject({code: 'unauthenticated'});
  });
});

describe('cancelAccountDeletion', () => {
  it('removes deletionRequestedAt in a session that began after the request', async () => {
    const context = await createAccountContext();
    await requestAccountDeletion(context);

    await cancelAccountDeletion({...context, authTimeMs: Date.now()});

    expect(await getUser(context.userId)).not.toHaveProperty('deletionRequestedAt');
  });

  it('rejects a revoked session', async () => {
    const context = await revokeSession(await createAccountContext({deletionRequestedAt: NOW_MS}));

    await expect(cancelAccountDeletion(context)).rejects.toMatchObject({code: 'unauthenticated'});
  });

  it('rejects a disabled account', async () => {
    const context = await createAccountContext({deletionRequestedAt: NOW_MS});
    await adminAuth.updateUser(context.userId, {disabled: true});

    await expect(cancelAccountDeletion(context)).rejects.toMatchObject({code: 'unauthenticated'});
  });
});
