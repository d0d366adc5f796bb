import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { createAiClient } from './aiClient';

const AUTOFILL_REQUEST = { name: 'しっとり化粧水', brand: 'Komorebi' };
const AUTOFILL_RESPONSE = { category: 'toner', ingredients: ['水', 'エタノール'] };
const ANALYSIS_REQUEST = {
  products: [
    {
      category: 'toner',
      levels: { redness: 1.5, tightness: 0, oiliness: 0, pores: 0, breakouts: 0, scent: 1 },
      useDays: 12,
      ingredients: ['Water'],
    },
  ],
};

let server;
let baseUrl;
let client;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  baseUrl = `http://127.0.0.1:${server.address().port}`;
  client = createAiClient(baseUrl);
});

afterEach(() => {
  jest.useRealTimers();
  server.close().closeAllConnections();
});

/** Answers the next request and resolves to its URL, headers and body. */
async function answerNextRequest(responseBody, status = 200) {
  const [request, response] = await once(server, 'request');
  const body = await json(request);
  response.writeHead(status);
  response.end(typeof responseBody === 'string' ? responseBody : JSON.stringify(responseBody));
  return { url: request.url, headers: request.headers, body };
}

describe('requestAutofill', () => {
  it('returns the category and ingredients', async () => {
    answerNextRequest(AUTOFILL_RESPONSE);
    const result = await client.requestAutofill(AUTOFILL_REQUEST);
    expect(result).toEqual({ kind: 'ok', data: AUTOFILL_RESPONSE });
  });

  it('sends only the name and brand', async () => {
    const receivedRequest = answerNextRequest(AUTOFILL_RESPONSE);
    await client.requestAutofill({ ...AUTOFILL_REQUEST, photoUri: 'photos/1.jpg' });
    expect((await receivedRequest).body).toEqual(AUTOFILL_REQUEST);
  });

  it('accepts a base URL with a path and a trailing slash', async () => {
    const receivedRequest = answerNextRequest(AUTOFILL_RESPONSE);
    await createAiClient(`${baseUrl}/api/`).requestAutofill(AUTOFILL_REQUEST);
    expect((await receivedRequest).url).toBe('/api/ai/autofill');
  });

  it.each([
    ['a category outside the enum', { category: 'shampoo', ingredients: ['Water'] }],
    ['a missing category', { ingredients: ['Water'] }],
    ['an empty ingredient list', { category: 'toner', ingredients: [] }],
    ['a blank ingredient', { category: 'toner', ingredients: [' '] }],
    ['a numeric ingredient', { category: 'toner', ingredients: ['Water', 7] }],
    ['a JSON string in place of the list', { category: 'toner', ingredients: '["Water"]' }],
    ['null', null],
    ['an empty body', ''],
    ['an HTML page', '<html>Sign in to Wi-Fi</html>'],
  ])('returns invalid_response for %s', async (_description, responseBody) => {
    answerNextRequest(responseBody);
    expect(await client.requestAutofill(AUTOFILL_REQUEST)).toEqual({ kind: 'invalid_response' });
  });
});

describe('requestAnalysis', () => {
  it('returns the text', async () => {
    answerNextRequest({ text: 'Redness was slight.' });
    const result = await client.requestAnalysis(ANALYSIS_REQUEST, 'en');
    expect(result).toEqual({ kind: 'ok', data: { text: 'Redness was slight.' } });
  });

  it('sends the products with the language in Accept-Language', async () => {
    const receivedRequest = answerNextRequest({ text: '赤み' });
    await client.requestAnalysis(ANALYSIS_REQUEST, 'ja');
    expect(await receivedRequest).toEqual({
      url: '/ai/analysis',
      headers: expect.objectContaining({ 'accept-language': 'ja' }),
      body: ANALYSIS_REQUEST,
    });
  });

  it.each([{}, { text: '' }, { text: ' \n' }, { text: 42 }])(
    'returns invalid_response for %j',
    async (responseBody) => {
      answerNextRequest(responseBody);
      const result = await client.requestAnalysis(ANALYSIS_REQUEST, 'en');
      expect(result).toEqual({ kind: 'invalid_response' });
    },
  );
});

describe.each([
  ['requestAutofill', 15_000, (signal) => client.requestAutofill(AUTOFILL_REQUEST, signal)],
  ['requestAnalysis', 45_000, (signal) => client.requestAnalysis(ANALYSIS_REQUEST, 'en', signal)],
])('%s transport', (_method, timeoutMs, sendRequest) => {
  const validBody = { ...AUTOFILL_RESPONSE, text: 'Redness was slight.' };

  async function startPendingRequest(signal) {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const pendingResult = sendRequest(signal);
    const [, response] = await once(server, 'request');
    return { pendingResult, response };
  }

  it.each([
    [400, 'http_error'],
    [429, 'rate_limited'],
    [500, 'http_error'],
  ])('maps status %i to %s', async (status, expectedKind) => {
    answerNextRequest(validBody, status);
    expect(await sendRequest()).toEqual({ kind: expectedKind });
  });

  it('returns network_error when the connection drops', async () => {
    server.once('request', (request) => request.socket.destroy());
    expect(await sendRequest()).toEqual({ kind: 'network_error' });
  });

  it(`accepts a response 1 ms before ${timeoutMs} ms`, async () => {
    const { pendingResult, response } = await startPendingRequest();
    jest.advanceTimersByTime(timeoutMs - 1);
    response.end(JSON.stringify(validBody));
    expect((await pendingResult).kind).toBe('ok');
  });

  it(`returns timeout when the body is incomplete at ${timeoutMs} ms`, async () => {
    const { pendingResult, response } = await startPendingRequest();
    await new Promise((resolve) => response.write('{', resolve));
    jest.advanceTimersByTime(timeoutMs);
    expect(await pendingResult).toEqual({ kind: 'timeout' });
  });

  it('closes the connection and returns cancelled when the caller aborts', async () => {
    const controller = new AbortController();
    const { pendingResult, response } = await startPendingRequest(controller.signal);
    controller.abort();
    await once(response, 'close');
    expect(await pendingResult).toEqual({ kind: 'cancelled' });
  });

  it('returns cancelled for a signal that is already aborted', async () => {
    expect(await sendRequest(AbortSignal.abort())).toEqual({ kind: 'cancelled' });
  });
});
