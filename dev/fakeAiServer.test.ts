import { createAiClient } from '@/api/aiClient';

import { startFakeAiServer } from './fakeAiServer';

const AUTOFILL_REQUEST = { name: 'Rice Toner' };
const ANALYSIS_REQUEST = { products: [] };

let server;
let baseUrl;

beforeAll(async () => {
  server = await startFakeAiServer(0, '127.0.0.1');
  baseUrl = `http://127.0.0.1:${server.address().port}`;
});
afterAll(() => server.close().closeAllConnections());
afterEach(() => jest.useRealTimers());

describe.each([
  ['autofill', (client) => client.requestAutofill(AUTOFILL_REQUEST)],
  ['analysis', (client) => client.requestAnalysis(ANALYSIS_REQUEST, 'en')],
])('%s', (_endpoint, sendRequest) => {
  it.each([
    ['valid', 'ok'],
    ['malformed', 'invalid_response'],
    ['error', 'http_error'],
  ])('under /%s yields %s', async (outcome, expectedKind) => {
    const result = await sendRequest(createAiClient(`${baseUrl}/${outcome}`));
    expect(result.kind).toBe(expectedKind);
  });

  it('under /delayed yields timeout', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    server.once('request', () => jest.advanceTimersByTime(45_000));
    expect(await sendRequest(createAiClient(`${baseUrl}/delayed`))).toEqual({ kind: 'timeout' });
  });

  it('labels its valid body as sample output', async () => {
    const result = await sendRequest(createAiClient(`${baseUrl}/valid`));
    expect(JSON.stringify(result.data)).toMatch(/sample output/i);
  });
});

it('returns a Japanese analysis for Accept-Language ja', async () => {
  const result = await createAiClient(`${baseUrl}/valid`).requestAnalysis(ANALYSIS_REQUEST, 'ja');
  expect(result.data.text).toContain('サンプル出力');
});

it('allows a CORS preflight', async () => {
  const response = await fetch(`${baseUrl}/valid/ai/autofill`, { method: 'OPTIONS' });
  expect([response.status, response.headers.get('access-control-allow-origin')]).toEqual([
    204,
    '*',
  ]);
});
