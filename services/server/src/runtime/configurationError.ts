/** A fault in settings or arguments that the administrator can fix. It prints without a stack trace. */
export class ConfigurationError extends Error {
  override readonly name = 'ConfigurationError';
}
