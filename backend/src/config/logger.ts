// JSON log lines on standard output, written in batches.
import pino, { type Logger } from 'pino';
import type { Settings } from './settings';

// Database and SMTP errors carry the values that they refused, so only these fields are kept.
const describeError = (error: Error & { code?: unknown }) => ({
  code: error.code,
  stack: String(error.stack ?? error).replace(/[^\s<>()/]+@[^\s<>()/]+/g, '[address]'),
});

let standardOutput: pino.DestinationStream | undefined;

export function createLogger(level: Settings['logLevel'], output?: pino.DestinationStream): Logger {
  return pino(
    { level, base: null, serializers: { err: describeError } },
    output ?? (standardOutput ??= pino.destination({ sync: false, minLength: 8192, periodicFlush: 500 })),
  );
}
