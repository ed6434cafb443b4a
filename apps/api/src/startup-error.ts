/** A problem that the operator can fix from its message alone. */
export class StartupError extends Error {}

/** Runs an entry point. A failure ends the process, and a `StartupError` is printed without a stack trace. */
export function runEntryPoint(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  });
}
