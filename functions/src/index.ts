import {DEFAULT_FUNCTIONS_REGION} from '@permea/domain';
import {initializeApp} from 'firebase-admin/app';
import {setGlobalOptions} from 'firebase-functions/options';
import {defineInt, defineSecret, defineString} from 'firebase-functions/params';
import {createHttpPushSender} from './adapters/createHttpPushSender';
import {createSmtpMailer} from './adapters/createSmtpMailer';
import {createContext, type Context} from './context';
import {createFunctions} from './createFunctions';

const region = defineString('REGION', {default: DEFAULT_FUNCTIONS_REGION});
const mailFrom = defineString('MAIL_FROM', {description: 'The From header of every e-mail'});
const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', {default: 587});
const smtpUser = defineString('SMTP_USER');
const pushGatewayUrl = defineString('PUSH_GATEWAY_URL', {
  default: '',
  description: 'Leave empty to send notifications by e-mail only',
});

const hmacKey = defineSecret('HMAC_KEY');
const smtpPassword = defineSecret('SMTP_PASSWORD');
const pushGatewaySecret = defineSecret('PUSH_GATEWAY_SECRET');

setGlobalOptions({
  region,
  memory: '512MiB',
  maxInstances: 10,
  secrets: [hmacKey, smtpPassword, pushGatewaySecret],
});

function createProductionContext(): Context {
  const gatewayUrl = pushGatewayUrl.value();
  return createContext(initializeApp(), {
    hmacKey: hmacKey.value(),
    mailer: createSmtpMailer({
      from: mailFrom.value(),
      host: smtpHost.value(),
      port: smtpPort.value(),
      auth: {user: smtpUser.value(), pass: smtpPassword.value()},
      requireTLS: true,
    }),
    pushSender: gatewayUrl
      ? createHttpPushSender({url: gatewayUrl, secret: pushGatewaySecret.value()})
      : undefined,
  });
}

export = createFunctions(createProductionContext);
