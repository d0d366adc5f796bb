import { Router, type RequestHandler } from 'express';

import { createJsonParser, validateBody } from '../http/requestBody.js';
import { createRequestSignal } from '../http/requestSignal.js';
import type { AiProvider } from '../provider/aiProvider.js';
import { analysisRequestSchema, MAX_ANALYSIS_BODY_BYTES } from './schemas.js';
import { analyseTendency } from './service.js';

// Shorter than the app's 45 s timeout.
const ANALYSIS_TIMEOUT_MS = 40_000;

export function createAnalysisRouter(provider: AiProvider, rateLimiter: RequestHandler): Router {
  return Router().post(
    '/ai/analysis',
    rateLimiter,
    createJsonParser(MAX_ANALYSIS_BODY_BYTES),
    async (request, response) => {
      const body = validateBody(analysisRequestSchema, request.body);
      const language = request.acceptsLanguages('en', 'ja') === 'ja' ? 'ja' : 'en';
      const signal = createRequestSignal(response, ANALYSIS_TIMEOUT_MS);
      response.json(await analyseTendency(provider, body, language, signal));
    },
  );
}
