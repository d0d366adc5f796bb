import { Router, type RequestHandler } from 'express';

import { createJsonParser, validateBody } from '../http/requestBody.js';
import { createRequestSignal } from '../http/requestSignal.js';
import type { AiProvider } from '../provider/aiProvider.js';
import { autofillRequestSchema, MAX_AUTOFILL_BODY_BYTES } from './schemas.js';
import { draftProduct } from './service.js';

// Shorter than the app's 15 s timeout.
const AUTOFILL_TIMEOUT_MS = 12_000;

export function createAutofillRouter(provider: AiProvider, rateLimiter: RequestHandler): Router {
  return Router().post(
    '/ai/autofill',
    rateLimiter,
    createJsonParser(MAX_AUTOFILL_BODY_BYTES),
    async (request, response) => {
      const body = validateBody(autofillRequestSchema, request.body);
      const signal = createRequestSignal(response, AUTOFILL_TIMEOUT_MS);
      response.json(await draftProduct(provider, body, signal));
    },
  );
}
