// The font has no glyph for a tab or an emoji, and would draw a box.
const EMOJI_PATTERN = /(?:\p{Emoji_Presentation}\uFE0F?|\p{Extended_Pictographic}\uFE0F)\u200D?/gu;

// PDFKit shapes each word in the script of its first letter, which misplaces the vowel signs of
// Devanagari that follows Latin in one word.
const SCRIPT_BOUNDARY_PATTERN = /(\p{Script=Latin}[^\s\p{Letter}]*)(?=\p{Script=Devanagari})/gu;

export function normalizePdfText(text: string): string {
  return text
    .replaceAll('\t', ' ')
    .replace(EMOJI_PATTERN, '')
    .replace(SCRIPT_BOUNDARY_PATTERN, '$1 ');
}
