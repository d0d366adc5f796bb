import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

// nginx's status for a client that disconnected before the response.
const CLIENT_CLOSED_OUTCOME = { status: 499, errorCode: 'client_closed' };

/** The allowlist of logged fields. `route` is the matched pattern, never the client's URL. */
function buildLogEntry(request: Request, response: Response, durationMs: number): object {
  const outcome = response.headersSent
    ? { status: response.statusCode, errorCode: response.locals.errorCode }
    : CLIENT_CLOSED_OUTCOME;
  return { method: request.method, route: request.route?.path, durationMs, ...outcome };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    // The default serializer logs the client address, URL and headers.
    wrapSerializers: false,
    serializers: { req: () => undefined },
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    customSuccessObject: (request, response, { responseTime }) =>
      buildLogEntry(request, response, responseTime),
    customErrorObject: (request, response, _error, { responseTime }) =>
      buildLogEntry(request, response, responseTime),
  });
}
