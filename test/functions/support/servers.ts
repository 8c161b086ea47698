import {once} from 'node:events';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';
import {LOCAL_HOST} from '../../../dev/settings';
import {createSmtpMailer} from '../../../functions/src/adapters/createSmtpMailer';

/** Returns the production mailer, connected to a new SMTP server that records `messages`. */
export async function startMailServer() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      messages.push(await PostalMime.parse(await text(stream)));
      callback();
    },
  });
  await once(smtpServer.listen(0, LOCAL_HOST), 'listening');
  const {port} = smtpServer.server.address();

  return {
    messages,
    mailer: createSmtpMailer({from: 'Permea <no-reply@example.com>', host: LOCAL_HOST, port}),
    stop: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

export async function createUnreachableMailer() {
  const {mailer, stop} = await startMailServer();
  await stop();
  return mailer;
}

/** Responds to `/<status>` with that HTTP status, and never responds to `/timeout`. */
export async function startPushGateway() {
  const requests = [];
  const server = createServer(async (request, response) => {
    const {method, headers, url} = request;
    requests.push({method, headers, body: JSON.parse(await text(request))});
    if (url !== '/timeout') {
      response.writeHead(Number(url.slice(1))).end();
    }
  });
  await once(server.listen(0, LOCAL_HOST), 'listening');

  return {
    requests,
    url: `http://${LOCAL_HOST}:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
