import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  malformed_json: 400,
  not_found: 404,
  body_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  quota_exceeded: 429,
  internal_error: 500,
  provider_error: 502,
  provider_unauthorized: 502,
  provider_unreachable: 502,
  provider_invalid_response: 502,
  quota_unavailable: 503,
  provider_timeout: 504,
} as const;

type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z
  .object({ code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)), message: z.string() })
  .meta({ id: 'ErrorResponse' });

export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** `message` is sent to the client, so it must not quote a request, a provider or the database. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}
