import {GrpcStatus} from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableRequest,
} from 'firebase-functions/https';
import * as z from 'zod';
import {assertSignedInAfterReset} from './auth/accountResets';
import type {Context, PublicContext, UserContext} from './context';
import {createCallableError, hasErrorCode} from './errors';

export function createPublicContext(
  context: Context,
  {rawRequest}: CallableRequest,
): PublicContext {
  // Google's front end appends the caller's address; the caller controls any earlier entry.
  const forwardedAddress = rawRequest.get('X-Forwarded-For')?.split(',').at(-1)?.trim();
  return {...context, ipAddress: forwardedAddress ?? 'unknown'};
}

export async function createUserContext(
  context: Context,
  {auth}: CallableRequest,
): Promise<UserContext> {
  if (!auth) {
    throw new HttpsError('unauthenticated', 'The request has no ID token');
  }
  const userContext = {...context, userId: auth.uid, authTimeMs: auth.token.auth_time * 1000};
  if (!auth.token.email_verified) {
    await assertSignedInAfterReset(userContext);
  }
  return userContext;
}

/** Creates a callable that passes `handler` its context and the parsed input. */
export function createCallable<HandlerContext extends Context, Input, Output>(
  getHandlerContext: (request: CallableRequest) => HandlerContext | Promise<HandlerContext>,
  schemas: {input: z.ZodType<Input>; output: z.ZodType<Output>},
  handler: (context: HandlerContext, input: Input) => Promise<NoInfer<Output>>,
): CallableFunction<unknown, Promise<Output>> {
  return onCall(async request => {
    const context = await getHandlerContext(request);
    const input = schemas.input.safeParse(request.data);
    if (!input.success) {
      throw createCallableError('invalid_input', z.prettifyError(input.error));
    }

    try {
      return await handler(context, input.data);
    } catch (error) {
      if (hasErrorCode(error, GrpcStatus.ABORTED)) {
        context.logger.warn('Transaction aborted by contention', error);
        throw new HttpsError('aborted', 'The transaction was aborted; the call can be retried');
      }
      throw error;
    }
  });
}
