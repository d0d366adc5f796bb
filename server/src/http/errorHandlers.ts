import type { NextFunction, Request, Response } from 'express';

import { ApiError, STATUS_BY_ERROR_CODE, type ErrorResponse } from './apiError.js';

export function rejectUnknownRoute(): never {
  throw new ApiError('not_found', 'No route matches the request method and path');
}

/** Errors other than ApiError are neither sent nor logged, because their text can quote input. */
export function sendErrorResponse(
  error: unknown,
  _request: Request,
  response: Response<ErrorResponse>,
  _next: NextFunction,
): void {
  const { code, message } =
    error instanceof ApiError ? error : new ApiError('internal_error', 'Internal server error');
  response.locals.errorCode = code;
  response.status(STATUS_BY_ERROR_CODE[code]).json({ code, message });
}
