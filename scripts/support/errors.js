/** An error in a command's arguments or input files. It is printed without a stack trace. */
export class InputError extends Error {}

/** Prints an InputError or a `parseArgs` error and sets exit code 1. Rethrows any other error. */
export function reportInputError(error) {
  if (!(error instanceof InputError || error.code?.startsWith('ERR_PARSE_ARGS'))) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
