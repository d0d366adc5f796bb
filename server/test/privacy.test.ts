import request from 'supertest';
import { expect, it, vi } from 'vitest';

import { buildProductSummary, postAnalysis, postAutofill } from './support/requests.js';
import { startServerProcess } from './support/serverProcess.js';
import { createCompletionHandler, startTestApp, startTestProvider } from './support/testApp.js';

// Short enough to survive in the 10-character excerpt of a JSON.parse error.
const MARKER = 'MARKER42';
const API_KEY = 'test-secret-key';
const SENSITIVE_PATTERN = new RegExp(`${MARKER}|${API_KEY}|127\\.0\\.0\\.1|203\\.0\\.113`, 'i');

function postToBothEndpoints(baseUrl, body) {
  return [postAutofill(baseUrl, body), postAnalysis(baseUrl, body)];
}

function postValidBodies(baseUrl) {
  return [
    postAutofill(baseUrl, { name: MARKER, brand: MARKER }),
    postAnalysis(baseUrl, { products: [buildProductSummary({ ingredients: [MARKER] })] }),
  ];
}

function createEchoHandler(status) {
  return ({ headers, body }, response) => {
    const message = `${headers.authorization} ${body.messages[1].content}`;
    response.status(status).json({ error: { message, code: MARKER } });
  };
}

it.each([
  { source: 'valid bodies', expectedStatus: 200 },
  {
    source: 'invalid values',
    expectedStatus: 400,
    sendRequests: (baseUrl) => [
      postAutofill(baseUrl, { name: MARKER.repeat(20) }),
      postAnalysis(baseUrl, { products: [buildProductSummary({ category: MARKER })] }),
    ],
  },
  {
    source: 'unknown field names',
    expectedStatus: 400,
    sendRequests: (baseUrl) => postToBothEndpoints(baseUrl, { [MARKER]: MARKER }),
  },
  {
    source: 'malformed bodies',
    expectedStatus: 400,
    sendRequests: (baseUrl) => postToBothEndpoints(baseUrl, `{"name":${MARKER}}`),
  },
  {
    source: 'oversized bodies',
    expectedStatus: 413,
    sendRequests: (baseUrl) => postToBothEndpoints(baseUrl, { name: MARKER.repeat(70_000) }),
  },
  {
    source: 'headers',
    expectedStatus: 415,
    sendRequests: (baseUrl) => [
      postAutofill(baseUrl, '{}')
        .type(`application/json; charset=${MARKER}`)
        .set({ 'X-Forwarded-For': '203.0.113.7:5000', 'User-Agent': MARKER }),
    ],
  },
  {
    source: 'the URL',
    expectedStatus: 404,
    sendRequests: (baseUrl) => [request(baseUrl).get(`/${MARKER}%E0?name=${MARKER}`)],
  },
  { source: 'a provider 400', expectedStatus: 502, handleCompletion: createEchoHandler(400) },
  { source: 'a provider 401', expectedStatus: 502, handleCompletion: createEchoHandler(401) },
  {
    source: 'invalid provider output',
    expectedStatus: 502,
    handleCompletion: createCompletionHandler(MARKER),
    sendRequests: (baseUrl) => [postAutofill(baseUrl)],
  },
])(
  'keeps a marker in $source out of stdout, stderr and responses',
  async ({ expectedStatus, handleCompletion, sendRequests = postValidBodies }) => {
    const { providerEnvironment } = await startTestProvider(handleCompletion);
    const { baseUrl, stopProcess } = await startServerProcess('dev/main.ts', {
      ...providerEnvironment,
      AI_API_KEY: API_KEY,
      TRUST_PROXY_HOPS: '1',
      OPENAI_LOG: 'debug',
    });
    const responses = await Promise.all(sendRequests(baseUrl));
    const { output } = await stopProcess();

    expect(output.match(new RegExp(`"status":${expectedStatus}`, 'g'))).toHaveLength(
      responses.length,
    );
    expect(output).not.toMatch(SENSITIVE_PATTERN);
    for (const { headers, text } of responses) {
      expect(JSON.stringify(headers) + text).not.toMatch(SENSITIVE_PATTERN);
    }
  },
);

it('logs only the method, route, status, duration and error code of an unexpected error', async () => {
  const provider = { generateText: () => Promise.reject(new Error(MARKER)) };
  const { baseUrl, logEntries } = await startTestApp({ dependencies: { provider } });
  await postAutofill(baseUrl).expect(500, {
    code: 'internal_error',
    message: 'Internal server error',
  });
  await vi.waitUntil(() => logEntries.length > 0);
  expect(logEntries).toEqual([
    {
      level: 50,
      time: expect.any(Number),
      msg: 'request errored',
      method: 'POST',
      route: '/ai/autofill',
      status: 500,
      durationMs: expect.any(Number),
      errorCode: 'internal_error',
    },
  ]);
});

it('forwards no client header to the provider', async () => {
  const { baseUrl, providerRequests } = await startTestApp();
  await postAnalysis(baseUrl).set({
    'X-Forwarded-For': MARKER,
    'User-Agent': MARKER,
    'Accept-Language': MARKER,
  });
  expect(JSON.stringify(providerRequests[0])).not.toContain(MARKER);
});
