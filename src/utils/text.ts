/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

export function getFirstName(fullName: string): string {
  return splitWords(fullName)[0] ?? '';
}

/** Returns the first code point of the first and last words of `fullName`. */
export function formatInitials(fullName: string): string {
  const [firstName = '', ...otherNames] = splitWords(fullName);
  return [firstName, otherNames.at(-1) ?? '']
    .map(name => Array.from(name)[0])
    .join('')
    .toUpperCase();
}
