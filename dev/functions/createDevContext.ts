import {initializeApp} from 'firebase-admin/app';
import {createSmtpMailer} from '../../functions/src/adapters/createSmtpMailer';
import {createContext, type Context} from '../../functions/src/context';
import {LOCAL_HOST, PORTS, PROJECT_ID} from '../settings';
import {FakePushSender} from './FakePushSender';

/** Call once per process, after the emulators' environment variables are set. */
export function createDevContext(): Context {
  return createContext(initializeApp({projectId: PROJECT_ID}), {
    hmacKey: 'development-hmac-key',
    mailer: createSmtpMailer({
      from: 'Permea <no-reply@example.com>',
      host: LOCAL_HOST,
      port: PORTS.smtp,
    }),
    pushSender: new FakePushSender(({token, title, body}) =>
      console.log(`Push to ${token}: ${title}. ${body}`),
    ),
  });
}
