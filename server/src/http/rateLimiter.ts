import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

import { ApiError } from './apiError.js';

export function createRateLimiter(requestsPerMinute: number): RequestHandler {
  const message = `Client address exceeds ${requestsPerMinute} requests per minute`;
  return rateLimit({
    windowMs: 60_000,
    limit: requestsPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    // The `ip` check prints a malformed forwarded address to the console.
    validate: { ip: false },
    handler: (_request, _response, next) => next(new ApiError('rate_limited', message)),
  });
}
