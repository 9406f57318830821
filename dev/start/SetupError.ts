/** A problem with the developer's set-up. The message is one line that includes the remedy. */
export class SetupError extends Error {}

/** Prints a SetupError without its stack, and exits with status 1. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
