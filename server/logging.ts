import pino, { type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';

/** Omits messages: those of Drizzle, PostgreSQL and SMTP servers quote parameters and recipients. */
function serializeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  const { stack = '', message } = error;
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    smtpStatus: 'responseCode' in error ? error.responseCode : undefined,
    frames: stack.replace(message, '').match(/(?<=^ {4}at ).*/gm),
    cause: serializeError(error.cause),
  };
}

/** Log a failure as `{ error }`, with a constant message. */
export function createLogger(
  level: Config['LOG_LEVEL'],
  destination: DestinationStream = pino.destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

/** Returns one line. Node reports a refused host with several addresses as an AggregateError. */
export function describeStartupError(error: unknown): string {
  if (error instanceof AggregateError)
    return describeStartupError(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  return error.cause ? describeStartupError(error.cause) : error.message;
}
