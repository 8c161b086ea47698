import {MINUTE_MS} from '@permea/domain';
import {adminAuth} from '../../helpers/admin';

/** Returns a copy of `context` whose session began before a revocation. */
export async function revokeSession(context) {
  await adminAuth.revokeRefreshTokens(context.userId);
  // A revocation time has a resolution of one second.
  return {...context, authTimeMs: context.authTimeMs - MINUTE_MS};
}
