import { Router, type Response } from 'express';

import type { HealthResponse } from './schemas.js';

export function createHealthRouter(): Router {
  return Router().get('/health', (_request, response: Response<HealthResponse>) => {
    response.json({ status: 'ok' });
  });
}
