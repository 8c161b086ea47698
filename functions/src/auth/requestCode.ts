import {
  DAY_MS,
  HOUR_MS,
  SIGN_IN_CODE_RESEND_INTERVAL_MS,
  SIGN_IN_CODE_TTL_MINUTES,
  type CallableInput,
} from '@permea/domain';
import type {MailMessage} from '../adapters/Mailer';
import type {PublicContext} from '../context';
import {createCallableError} from '../errors';
import {consumeRateLimits, releaseRateLimits} from '../rateLimits';
import {generateSignInCode, storeSignInCode} from './signInCodes';

const RESEND_LIMIT = {name: 'codeResend', maxCount: 1, windowMs: SIGN_IN_CODE_RESEND_INTERVAL_MS};
const EMAIL_LIMIT = {name: 'codesPerEmail', maxCount: 10, windowMs: DAY_MS};
const IP_ADDRESS_LIMIT = {name: 'codesPerIpAddress', maxCount: 100, windowMs: HOUR_MS};

function createCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Permea sign-in code`,
    text: [
      `Your Permea sign-in code is ${code}.`,
      `It works once, for ${SIGN_IN_CODE_TTL_MINUTES} minutes. Do not share it with anyone.`,
      'If you did not ask for a code, you can ignore this e-mail.',
    ].join('\n\n'),
  };
}

/** Never looks up the account, so the response does not reveal whether `email` has one. */
export async function requestCode(
  context: PublicContext,
  {email}: CallableInput<'requestCode'>,
): Promise<void> {
  const emailLimits = [RESEND_LIMIT, EMAIL_LIMIT].map(limit => ({...limit, subject: email}));
  await consumeRateLimits(context, [
    ...emailLimits,
    {...IP_ADDRESS_LIMIT, subject: context.ipAddress},
  ]);

  const code = generateSignInCode();
  try {
    await context.mailer.send(createCodeMessage(email, code));
  } catch (error) {
    context.logger.error('Failed to send a sign-in code', error);
    await releaseRateLimits(context, emailLimits);
    throw createCallableError('mail_failed', 'The SMTP server did not accept the message');
  }
  // Store after sending: a failed send is not counted, so it must not grant new attempts.
  await storeSignInCode(context, email, code);
}
