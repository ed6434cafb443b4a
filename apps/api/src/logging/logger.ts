import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import {
  destination as createDestination,
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type LogFn,
  type Logger as PinoLogger,
} from 'pino';
import { z } from 'zod';

const BUFFER_BYTES = 8192;
const FLUSH_INTERVAL_MS = 200;

/** The logging methods that services use. Also their injection token. Pass an error as `{ error }`. */
export abstract class Logger {
  abstract debug: LogFn;
  abstract info: LogFn;
  abstract warn: LogFn;
  abstract error: LogFn;
}

/** Omits the messages of database errors, which contain bound parameters and row values. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };

  const stack = error.stack
    ?.replace(error.message, '')
    .split('\n')
    .slice(1)
    .map((frame) => frame.trim());
  const cause = error.cause === undefined ? undefined : serializeError(error.cause);
  if (error instanceof DrizzleQueryError) return { type: 'QueryError', query: error.query, cause, stack };
  if (error instanceof DatabaseError)
    return { type: 'DatabaseError', code: error.code, constraint: error.constraint };
  if (error instanceof z.ZodError) return { type: 'ValidationError', message: z.prettifyError(error), stack };
  return { type: error.name, message: error.message, cause, stack };
}

/** Saves a blocking write for each request. Pino writes the rest of the buffer when the process exits. */
function createBufferedStdout(): DestinationStream {
  return createDestination({ sync: false, minLength: BUFFER_BYTES, periodicFlush: FLUSH_INTERVAL_MS });
}

export function createLogger(
  level: LevelWithSilent,
  destination: DestinationStream = createBufferedStdout(),
): PinoLogger {
  return pino({ level, serializers: { error: serializeError, err: serializeError } }, destination);
}
