import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

// Libraries attach clients, request bodies and connection settings to their errors.
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, base: null, serializers: { err: serializeError } }, destination);
}
