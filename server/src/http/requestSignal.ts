import type { Response } from 'express';

/**
 * Aborts after `timeoutMs` or when the client disconnects. It listens on the response because
 * the request's `close` event fires as soon as the body has been read.
 */
export function createRequestSignal(response: Response, timeoutMs: number): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  response.once('close', () => {
    clearTimeout(timer);
    if (!response.writableEnded) controller.abort();
  });
  return controller.signal;
}
