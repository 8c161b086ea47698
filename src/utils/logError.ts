/** Logs a failure that the app recovers from. */
export function logError(message: string, error: unknown): void {
  console.warn(message, error);
}
