import {createTransport} from 'nodemailer';
import type {Mailer} from './Mailer';

// Per phase, so that a silent server fails requestCode before the app's 20-second timeout.
const SMTP_TIMEOUT_MS = 8_000;

type SmtpOptions = {
  from: string;
  host: string;
  port: number;
  auth?: {user: string; pass: string};
  requireTLS?: boolean;
};

export function createSmtpMailer({from, ...connectionOptions}: SmtpOptions): Mailer {
  const transport = createTransport({
    ...connectionOptions,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(message) {
      await transport.sendMail({...message, from});
    },
  };
}
