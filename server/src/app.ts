import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import { createAnalysisRouter } from './analysis/router.js';
import { createAutofillRouter } from './autofill/router.js';
import type { Config } from './config.js';
import { createHealthRouter } from './health/router.js';
import { rejectUnknownRoute, sendErrorResponse } from './http/errorHandlers.js';
import { createRateLimiter } from './http/rateLimiter.js';
import { createRequestLogger } from './http/requestLogger.js';
import type { AiProvider } from './provider/aiProvider.js';
import { applyDailyQuota, type QuotaStore } from './quota/quota.js';

interface AppDependencies {
  config: Pick<
    Config,
    'TRUST_PROXY_HOPS' | 'RATE_LIMIT_PER_MINUTE' | 'AUTOFILL_DAILY_QUOTA' | 'ANALYSIS_DAILY_QUOTA'
  >;
  logger: Logger;
  provider: AiProvider;
  quotaStore: QuotaStore;
}

export function createApp({ config, logger, provider, quotaStore }: AppDependencies): Express {
  const { AUTOFILL_DAILY_QUOTA, ANALYSIS_DAILY_QUOTA } = config;
  const autofillProvider = applyDailyQuota(provider, quotaStore, 'autofill', AUTOFILL_DAILY_QUOTA);
  const analysisProvider = applyDailyQuota(provider, quotaStore, 'analysis', ANALYSIS_DAILY_QUOTA);
  const rateLimiter = createRateLimiter(config.RATE_LIMIT_PER_MINUTE);

  const app = express();
  app.set('trust proxy', config.TRUST_PROXY_HOPS);
  app.disable('etag');
  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use(createAutofillRouter(autofillProvider, rateLimiter));
  app.use(createAnalysisRouter(analysisProvider, rateLimiter));
  app.use(createHealthRouter());
  app.use(rejectUnknownRoute);
  app.use(sendErrorResponse);
  return app;
}
