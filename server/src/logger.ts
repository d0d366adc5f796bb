import { pino, type DestinationStream, type Logger } from 'pino';

/** Writes JSON lines to `destination`, by default standard output. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino({ base: null }, destination);
}
