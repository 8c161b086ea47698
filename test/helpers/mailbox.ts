import {readFile} from 'node:fs/promises';
import waitOn from 'wait-on';
import {getMailFile} from '../../dev/stack/paths';
import type {Mail} from '../../dev/stack/smtpServer';

const MAIL_TIMEOUT_MS = 30_000;
const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

const returnedFiles = new Set<string>();

/**
 * Returns the oldest message to `recipient` whose subject or text matches `pattern`. Each message
 * is returned once, so a second call waits for the next match.
 */
async function waitForMail(recipient: string, pattern: RegExp): Promise<Mail> {
  for (let index = 0; ; index += 1) {
    const file = getMailFile(recipient, index);
    await waitOn({resources: [file], interval: 50, window: 0, timeout: MAIL_TIMEOUT_MS});
    const mail: Mail = JSON.parse(await readFile(file, 'utf8'));
    if (!returnedFiles.has(file) && pattern.test(`${mail.subject}\n${mail.text}`)) {
      returnedFiles.add(file);
      return mail;
    }
  }
}

export async function waitForSignInCode(recipient: string): Promise<string> {
  const {text} = await waitForMail(recipient, SIGN_IN_CODE_PATTERN);
  const match = SIGN_IN_CODE_PATTERN.exec(text);
  if (!match) {
    throw new Error(`The text of the message to ${recipient} contains no sign-in code`);
  }
  return match[0];
}
