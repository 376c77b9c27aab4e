import { pino, type DestinationStream, type Logger } from 'pino';
import { databaseCause } from '../db/errors';

/** A failed query's own message lists its parameters, which can be names and addresses. */
function describeError(thrown: unknown) {
  const error = databaseCause(thrown) ?? thrown;
  return error instanceof Error ? { type: error.name, message: error.message, stack: error.stack } : {};
}

export const createLog = (level: string, destination?: DestinationStream): Logger =>
  pino({ level, base: null, serializers: { err: describeError } }, destination);
