/** An expected failure, which `runScript` prints without a stack trace. */
export class ScriptError extends Error {
  constructor(
    message: string,
    readonly exitCode = 1,
  ) {
    super(message);
  }
}

/** Runs `main`, then exits the process even if a Firestore connection is still open. */
export async function runScript(main: () => Promise<unknown>): Promise<never> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof ScriptError ? error.message : error);
    process.exitCode = error instanceof ScriptError ? error.exitCode : 1;
  }
  process.exit();
}
