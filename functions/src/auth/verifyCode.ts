import type {CallableInput, CallableOutput} from '@permea/domain';
import type {UserRecord} from 'firebase-admin/auth';
import type {Context} from '../context';
import {createCallableError, ignoreErrorCode} from '../errors';
import {recordAccountReset} from './accountResets';
import {revokeSessions} from './sessions';
import {consumeSignInCode} from './signInCodes';

async function getOrCreateAuthUser({auth}: Context, email: string): Promise<UserRecord> {
  const authUser = await ignoreErrorCode('auth/user-not-found', auth.getUserByEmail(email));
  return authUser ?? auth.createUser({email, emailVerified: true});
}

/** Anyone can register an address that is not theirs, so no earlier credential is trusted. */
async function resetUnverifiedAccount(context: Context, authUser: UserRecord): Promise<void> {
  const {uid, email, providerData} = authUser;
  await context.auth.updateUser(uid, {
    providersToUnlink: providerData.map(provider => provider.providerId),
  });
  await revokeSessions(context, uid);
  await recordAccountReset(context, uid);
  // Set emailVerified last, so that the next sign-in repeats an interrupted reset.
  // Unlinking the password provider can also clear the e-mail address.
  await context.auth.updateUser(uid, {email, emailVerified: true});
}

export async function verifyCode(
  context: Context,
  {email, code}: CallableInput<'verifyCode'>,
): Promise<CallableOutput<'verifyCode'>> {
  if (!(await consumeSignInCode(context, email, code))) {
    throw createCallableError('invalid_code', 'code is incorrect, expired or already used');
  }

  const authUser = await getOrCreateAuthUser(context, email);
  if (!authUser.emailVerified) {
    await resetUnverifiedAccount(context, authUser);
  }
  const hadPassword = authUser.providerData.some(provider => provider.providerId === 'password');
  return {
    customToken: await context.auth.createCustomToken(authUser.uid),
    isPasswordRemoved: hadPassword && !authUser.emailVerified,
  };
}
