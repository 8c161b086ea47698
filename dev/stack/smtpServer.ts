import {once} from 'node:events';
import {existsSync, mkdirSync, renameSync, rmSync, writeFileSync} from 'node:fs';
import type {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import {SMTPServer, type SMTPServerSession} from 'smtp-server';
import {LOCAL_HOST, PORTS} from '../settings';
import {getMailFile, MAILBOX_DIRECTORY} from './paths';

export type Mail = {to: string; subject: string; text: string; html: string};

function saveMail(mail: Mail): void {
  let index = 0;
  while (existsSync(getMailFile(mail.to, index))) {
    index += 1;
  }
  const file = getMailFile(mail.to, index);
  // The rename is atomic, so a reader never sees a partial file.
  writeFileSync(`${file}.partial`, JSON.stringify(mail, null, 2));
  renameSync(`${file}.partial`, file);
}

/** Empties `MAILBOX_DIRECTORY`, then logs each message and saves it there. Relays nothing. */
export async function startSmtpServer(log: (message: string) => void): Promise<SMTPServer> {
  rmSync(MAILBOX_DIRECTORY, {recursive: true, force: true});
  mkdirSync(MAILBOX_DIRECTORY, {recursive: true});

  async function receiveMessage(stream: Readable, session: SMTPServerSession): Promise<void> {
    const {subject = '', text = '', html = ''} = await PostalMime.parse(await buffer(stream));
    for (const {address} of session.envelope.rcptTo) {
      saveMail({to: address, subject, text, html});
      log(`To: ${address}\nSubject: ${subject}\n${text}`);
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      receiveMessage(stream, session).then(() => callback(), callback);
    },
  });
  smtpServer.on('error', error => log(error.message));
  await once(smtpServer.listen(PORTS.smtp, LOCAL_HOST), 'listening');
  return smtpServer;
}
