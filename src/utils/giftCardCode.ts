import {normalizeCode} from '@permea/domain';

/** Groups `text` in fours. Excess and invalid characters stay, so that validation reports them. */
export function formatGiftCardCode(text: string): string {
  const groups = normalizeCode(text).match(/.{1,4}/gu) ?? [];
  return groups.join(' ');
}

export function maskGiftCardCode(code: string): string {
  return `•••• ${code.slice(-4)}`;
}
