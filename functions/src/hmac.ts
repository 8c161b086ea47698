import {createHmac} from 'node:crypto';
import type {Context} from './context';

/** Returns 64 hexadecimal digits, so the result is also a valid document id. */
export function calculateHmac({hmacKey}: Context, text: string): string {
  return createHmac('sha256', hmacKey).update(text).digest('hex');
}
