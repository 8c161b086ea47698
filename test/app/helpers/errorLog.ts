/** Silences the app's log for a failure that the test causes, and returns the spy. */
export function spyOnErrorLog() {
  return jest.spyOn(console, 'warn').mockImplementation();
}
