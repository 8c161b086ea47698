import {normalizeCode, SIGN_IN_CODE_LENGTH} from '@permea/domain';

/** Searches each word first, so that an adjacent number is not joined to the code. */
function findCompleteCode(text: string): string | undefined {
  return [...text.split(/\s/), text]
    .flatMap(part => normalizeCode(part).match(/\d+/g) ?? [])
    .find(digits => digits.length === SIGN_IN_CODE_LENGTH);
}

/** Returns the field's next value. A complete code in pasted text replaces `previousCode`. */
export function parseCodeInput(text: string, previousCode: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  return (
    findCompleteCode(insertedText) ??
    normalizeCode(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
  );
}
