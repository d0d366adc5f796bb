import request from 'supertest';
import { expect, it, vi } from 'vitest';

import { sendSampleCompletion } from '../dev/fakeProvider.js';
import committedDocument from '../openapi.json' with { type: 'json' };
import { buildOpenApiDocument } from '../scripts/openApiDocument.js';
import { postAutofill } from './support/requests.js';
import { spawnServerProcess, startServerProcess } from './support/serverProcess.js';
import { createPendingHandler, startTestApp, startTestProvider } from './support/testApp.js';

it('answers the health route', async () => {
  const { baseUrl } = await startTestApp();
  const { status, body } = await request(baseUrl).get('/health');
  expect([status, body]).toEqual([200, { status: 'ok' }]);
});

it.each(['/missing', '/ai/autofill'])('returns a JSON 404 for GET %s', async (path) => {
  const { baseUrl } = await startTestApp();
  const { status, body } = await request(baseUrl).get(path);
  expect([status, body.code]).toEqual([404, 'not_found']);
});

it('sends no CORS header', async () => {
  const { baseUrl } = await startTestApp();
  const { headers } = await postAutofill(baseUrl).set('Origin', 'http://localhost:8081');
  expect(headers).not.toHaveProperty('access-control-allow-origin');
});

it('has an openapi.json that matches the schemas', () => {
  expect(committedDocument).toEqual(buildOpenApiDocument());
});

it('exits with code 1 and names the missing variables', async () => {
  expect(await spawnServerProcess('src/main.ts', {}).exitResult).toEqual({
    exitCode: 1,
    output: expect.stringMatching(/AI_BASE_URL: .*\nAI_MODEL: .*\nDATABASE_URL: /),
  });
});

it('finishes a request in flight before exiting on SIGTERM', async () => {
  const { handleCompletion, pendingResponse } = createPendingHandler();
  const { providerEnvironment } = await startTestProvider(handleCompletion);
  const { baseUrl, stopProcess } = await startServerProcess('dev/main.ts', providerEnvironment);
  const pendingStatus = postAutofill(baseUrl).then(({ status }) => status);
  const providerResponse = await pendingResponse;

  const exitResult = stopProcess('SIGTERM');
  await vi.waitFor(() => expect(request(baseUrl).get('/health')).rejects.toThrow(), 10_000);
  sendSampleCompletion(providerResponse.req, providerResponse);

  expect([await pendingStatus, (await exitResult).exitCode]).toEqual([200, 0]);
});
