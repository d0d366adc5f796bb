import express, { type RequestHandler } from 'express';
import type { z } from 'zod';

import { ApiError } from './apiError.js';

function createMediaTypeError(): ApiError {
  return new ApiError('unsupported_media_type', 'Expected a UTF-8 application/json request body');
}

function convertParserStatus(status: unknown, maxBodyBytes: number): ApiError {
  if (status === 413) {
    return new ApiError('body_too_large', `Request body exceeds ${maxBodyBytes} bytes`);
  }
  if (status === 415) return createMediaTypeError();
  return new ApiError('malformed_json', 'Request body is not a valid JSON object');
}

/** `express.json` with its errors, which quote the body, replaced by ApiError. */
export function createJsonParser(maxBodyBytes: number): RequestHandler {
  const parseJson = express.json({ limit: maxBodyBytes });
  return (request, response, next) => {
    if (!request.is('application/json')) throw createMediaTypeError();
    parseJson(request, response, (error?: { status?: unknown }) => {
      next(error && convertParserStatus(error.status, maxBodyBytes));
    });
  };
}

function describeIssue({ code, path, message }: z.core.$ZodIssue): string {
  // zod's message for an unknown field quotes the field's name, which is client input.
  const reason = code === 'unrecognized_keys' ? 'Unknown fields are not allowed' : message;
  return `${['body', ...path].join('.')}: ${reason}`;
}

export function validateBody<T>(schema: z.ZodType<T>, body: unknown): T {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new ApiError(
    'invalid_request',
    result.error.issues.slice(0, 3).map(describeIssue).join('; '),
  );
}
