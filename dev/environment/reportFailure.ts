import { ConfigurationError } from '@tiltwatch/server/runtime/configurationError';

/** Prints a `ConfigurationError` without its stack trace, and sets a failing exit code. */
export function reportFailure(error: unknown): void {
  console.error(error instanceof ConfigurationError ? error.message : error);
  process.exitCode = 1;
}
