import { EventEmitter, once } from 'node:events';
import { onTestFinished } from 'vitest';

import {
  buildCompletion,
  sendSampleCompletion,
  startFakeProvider,
} from '../../dev/fakeProvider.js';
import { createMemoryQuotaStore } from '../../dev/memoryQuotaStore.js';
import { createApp } from '../../src/app.js';
import { configSchema, parseConfig } from '../../src/config.js';
import { startHttpServer } from '../../src/http/lifecycle.js';
import { createLogger } from '../../src/logger.js';
import { createOpenAiProvider } from '../../src/provider/openAiProvider.js';

export function createCompletionHandler(content, finishReason?) {
  return (_request, response) => response.json(buildCompletion(content, finishReason));
}

/** Leaves the provider call pending. `pendingResponse` resolves to its Express response. */
export function createPendingHandler() {
  const emitter = new EventEmitter();
  return {
    handleCompletion: (_request, response) => emitter.emit('call', response),
    pendingResponse: once(emitter, 'call').then(([response]) => response),
  };
}

export async function startTestProvider(handleCompletion = sendSampleCompletion) {
  const providerRequests = [];
  const { baseUrl, close } = await startFakeProvider((request, response) => {
    providerRequests.push({ headers: request.headers, body: request.body });
    handleCompletion(request, response);
  });
  onTestFinished(close);
  return {
    providerRequests,
    providerEnvironment: { AI_BASE_URL: baseUrl, AI_MODEL: 'test-model' },
  };
}

/** Serves the app in this process with the real provider client until the test ends. */
export async function startTestApp({
  handleCompletion = undefined,
  environment = {},
  dependencies = {},
} = {}) {
  const { providerEnvironment, providerRequests } = await startTestProvider(handleCompletion);
  const config = parseConfig(configSchema.omit({ DATABASE_URL: true }), {
    ...providerEnvironment,
    ...environment,
  });
  const logEntries = [];
  const app = createApp({
    config,
    logger: createLogger({ write: (line) => logEntries.push(JSON.parse(line)) }),
    provider: createOpenAiProvider(config),
    quotaStore: createMemoryQuotaStore(),
    ...dependencies,
  });
  const { server, port } = await startHttpServer(app, 0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  return { baseUrl: `http://127.0.0.1:${port}`, logEntries, providerRequests };
}
