import { createApp } from './app.js';
import { configSchema, parseConfig } from './config.js';
import { registerShutdown, startHttpServer } from './http/lifecycle.js';
import { createLogger } from './logger.js';
import { createOpenAiProvider } from './provider/openAiProvider.js';
import { createPostgresQuotaStore } from './quota/postgresQuotaStore.js';

const config = parseConfig(configSchema, process.env);
const logger = createLogger();
const quotaStore = createPostgresQuotaStore(config.DATABASE_URL, logger);
const app = createApp({ config, logger, quotaStore, provider: createOpenAiProvider(config) });

const { server, port } = await startHttpServer(app, config.PORT);
registerShutdown(server, () => quotaStore.close());
logger.info({ port }, 'listening');
