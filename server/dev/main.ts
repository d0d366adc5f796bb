import cors from 'cors';
import express from 'express';

import { createApp } from '../src/app.js';
import { configSchema, omitBlankVariables, parseConfig } from '../src/config.js';
import { registerShutdown, startHttpServer } from '../src/http/lifecycle.js';
import { createLogger } from '../src/logger.js';
import { createOpenAiProvider } from '../src/provider/openAiProvider.js';
import { createPostgresQuotaStore } from '../src/quota/postgresQuotaStore.js';
import { startFakeProvider } from './fakeProvider.js';
import { createMemoryQuotaStore } from './memoryQuotaStore.js';

const environment = omitBlankVariables(process.env);
const fakeProvider = environment.AI_BASE_URL ? undefined : await startFakeProvider();
// The fake provider costs nothing, so browser tests may call it faster than the default limit.
const fakeProviderDefaults = fakeProvider && {
  AI_BASE_URL: fakeProvider.baseUrl,
  AI_MODEL: 'sample',
  RATE_LIMIT_PER_MINUTE: '600',
};
const config = parseConfig(configSchema.partial({ DATABASE_URL: true }), {
  ...fakeProviderDefaults,
  ...environment,
});

const logger = createLogger();
const quotaStore = config.DATABASE_URL
  ? createPostgresQuotaStore(config.DATABASE_URL, logger)
  : createMemoryQuotaStore();
const app = createApp({ config, logger, quotaStore, provider: createOpenAiProvider(config) });

const { server, port } = await startHttpServer(express().use(cors(), app), config.PORT);
registerShutdown(server, () => {
  fakeProvider?.close();
  return quotaStore.close();
});
logger.info(
  {
    port,
    provider: fakeProvider ? 'fake' : 'AI_BASE_URL',
    quotaStore: config.DATABASE_URL ? 'postgres' : 'memory',
  },
  'listening',
);
