import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const LOG_DIRECTORY = path.join(ROOT_DIRECTORY, '.tmp/logs');
export const MAILBOX_DIRECTORY = path.join(ROOT_DIRECTORY, '.tmp/mailbox');

/** `index` counts the messages to `recipient` in order of arrival, from 0. */
export function getMailFile(recipient: string, index: number): string {
  const fileName = `${encodeURIComponent(recipient.toLowerCase())}.${index}.json`;
  return path.join(MAILBOX_DIRECTORY, fileName);
}
