/** The result is ASCII, which every viewer and share target accepts, and has no path separator. */
export function sanitizeFileName(text: string): string {
  return text.replace(/[^\w-]+/g, '-');
}
