// Unicode spaces, dashes, and invisible characters such as bidi marks and variation selectors.
const SEPARATOR_PATTERN = /[\p{White_Space}\p{Dash}\p{Default_Ignorable_Code_Point}]/gu;
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;
const DEVANAGARI_DIGITS = '०१२३४५६७८९';

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}

/** Removes separators, converts full-width and Devanagari digits to ASCII, and upper-cases. */
export function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(SEPARATOR_PATTERN, '')
    .replace(/[०-९]/g, digit => String(DEVANAGARI_DIGITS.indexOf(digit)))
    .toUpperCase();
}

export function normalizePhone(text: string): string {
  return normalizeCode(text).replace(/[.()[\]]/g, '');
}

export function normalizeEmail(text: string): string {
  return removeInvisibleCharacters(text).trim().toLowerCase();
}

/** Counts code points, the unit of every limit in `TEXT_LIMITS`. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
