// A problem that the operator can put right: it is shown as plain lines, with no stack trace.
export class SetupError extends Error {}

/** Runs a program's entry point. */
export function runProgram(main: () => Promise<unknown>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
