import { once } from 'node:events';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { sendSampleCompletion } from '../dev/fakeProvider.js';
import { ENDPOINTS, postAnalysis, postAutofill } from './support/requests.js';
import { createCompletionHandler, createPendingHandler, startTestApp } from './support/testApp.js';

afterEach(() => vi.useRealTimers());

it('sends the model, output token limit and JSON format, and no other parameter', async () => {
  const environment = { AI_MAX_OUTPUT_TOKENS: '700' };
  const { baseUrl, providerRequests } = await startTestApp({ environment });
  await postAutofill(baseUrl);
  expect(providerRequests[0].body).toEqual({
    model: 'test-model',
    max_completion_tokens: 700,
    response_format: { type: 'json_object' },
    messages: [
      { role: 'system', content: expect.any(String) },
      { role: 'user', content: expect.any(String) },
    ],
  });
});

it.each([
  ['test-key', 'Bearer test-key'],
  ['', undefined],
])('with AI_API_KEY %j sends Authorization %j', async (apiKey, expectedHeader) => {
  const { baseUrl, providerRequests } = await startTestApp({ environment: { AI_API_KEY: apiKey } });
  await postAutofill(baseUrl);
  expect(providerRequests[0].headers.authorization).toBe(expectedHeader);
});

it.each([
  ['empty content', createCompletionHandler(' ')],
  ['null content', createCompletionHandler(null)],
  ['truncated output', createCompletionHandler('Redness was', 'length')],
  ['filtered output', createCompletionHandler('Redness was', 'content_filter')],
  [
    'a refusal',
    (_request, response) =>
      response.json({ choices: [{ message: { content: 'No.', refusal: 'No.' } }] }),
  ],
  ['no choices', (_request, response) => response.json({ choices: [] })],
  ['an HTML 200', (_request, response) => response.send('<html>Sign in</html>')],
  ['malformed JSON', (_request, response) => response.type('json').send('{"choices":')],
])('returns 502 for %s', async (_description, handleCompletion) => {
  const { baseUrl } = await startTestApp({ handleCompletion });
  const { status, body } = await postAnalysis(baseUrl);
  expect([status, body.code]).toEqual([502, 'provider_invalid_response']);
});

it.each([
  [401, 'provider_unauthorized'],
  [429, 'provider_error'],
  [500, 'provider_error'],
])('maps provider status %i to %s without a retry', async (providerStatus, expectedCode) => {
  const { baseUrl, providerRequests } = await startTestApp({
    handleCompletion: (_request, response) => response.sendStatus(providerStatus),
  });
  const { status, body } = await postAutofill(baseUrl);
  expect([status, body.code, providerRequests.length]).toEqual([502, expectedCode, 1]);
});

it('returns 502 when the provider connection drops', async () => {
  const { baseUrl } = await startTestApp({ handleCompletion: ({ socket }) => socket.destroy() });
  const { status, body } = await postAutofill(baseUrl);
  expect([status, body.code]).toEqual([502, 'provider_unreachable']);
});

describe.each(ENDPOINTS)('a pending $endpoint call', ({ postRequest, timeoutMs }) => {
  async function startPendingCall() {
    const { handleCompletion, pendingResponse } = createPendingHandler();
    const { baseUrl, logEntries } = await startTestApp({ handleCompletion });
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const clientRequest = postRequest(baseUrl);
    const clientResult = clientRequest.catch((error) => error);
    return { clientRequest, clientResult, logEntries, providerResponse: await pendingResponse };
  }

  it(`succeeds 1 ms before ${timeoutMs} ms`, async () => {
    const { clientResult, providerResponse } = await startPendingCall();
    vi.advanceTimersByTime(timeoutMs - 1);
    sendSampleCompletion(providerResponse.req, providerResponse);
    expect((await clientResult).status).toBe(200);
  });

  it(`returns 504 at ${timeoutMs} ms`, async () => {
    const { clientResult } = await startPendingCall();
    vi.advanceTimersByTime(timeoutMs);
    const { status, body } = await clientResult;
    expect([status, body.code]).toEqual([504, 'provider_timeout']);
  });

  it('returns 504 when the response body stalls', async () => {
    const { clientResult, providerResponse } = await startPendingCall();
    providerResponse.type('json').write('{"choices":');
    // A real delay, so that the provider client receives the headers first.
    await once(AbortSignal.timeout(100), 'abort');
    vi.advanceTimersByTime(timeoutMs);
    expect((await clientResult).status).toBe(504);
  });

  it('is aborted and logged as 499 when the client disconnects', async () => {
    const { clientRequest, providerResponse, logEntries } = await startPendingCall();
    clientRequest.abort();
    await once(providerResponse, 'close');
    expect(logEntries).toMatchObject([{ status: 499, errorCode: 'client_closed' }]);
  });
});
