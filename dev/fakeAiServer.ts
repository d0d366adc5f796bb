import type { AnalysisResponse, AutofillResponse } from '@/api/aiClient';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';

/** The first path segment, as in `http://HOST:3001/valid/ai/autofill`. */
export type FakeAiOutcome = 'valid' | 'malformed' | 'error' | 'delayed';

const ROUTE_PATTERN = /^\/(valid|malformed|error|delayed)\/ai\/(autofill|analysis)$/;

// Longer than the app's longest timeout, 45 s.
const RESPONSE_DELAY_MS = 60_000;

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' };

const MALFORMED_BODY = { category: 'shampoo', ingredients: 'Water', text: 42 };

const SAMPLE_AUTOFILL: AutofillResponse = {
  category: 'toner',
  ingredients: ['Sample Output', 'Water', 'Glycerin', 'Ethanol', 'Niacinamide', 'Phenoxyethanol'],
};

const SAMPLE_ANALYSIS: Record<'en' | 'ja', AnalysisResponse> = {
  en: { text: 'Sample output: redness was higher with toners than with moisturisers.' },
  ja: { text: 'サンプル出力：化粧水では、保湿アイテムより赤みが高めに記録されています。' },
};

function sendJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { ...CORS_HEADERS, 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
}

function sendOutcome(response: ServerResponse, outcome: FakeAiOutcome, validBody: object): void {
  switch (outcome) {
    case 'valid':
      return sendJson(response, 200, validBody);
    case 'malformed':
      return sendJson(response, 200, MALFORMED_BODY);
    case 'error':
      return sendJson(response, 500, { code: 'internal_error', message: 'Sample failure' });
    case 'delayed': {
      const timer = setTimeout(() => sendJson(response, 200, validBody), RESPONSE_DELAY_MS);
      response.once('close', () => clearTimeout(timer));
    }
  }
}

function handleRequest(request: IncomingMessage, response: ServerResponse): void {
  if (request.method === 'OPTIONS') {
    response.writeHead(204, CORS_HEADERS).end();
    return;
  }
  const [, outcome, endpoint] = ROUTE_PATTERN.exec(request.url ?? '') ?? [];
  if (request.method !== 'POST' || !outcome) {
    sendJson(response, 404, { code: 'not_found', message: `Expected POST ${ROUTE_PATTERN}` });
    return;
  }
  const language = request.headers['accept-language']?.startsWith('ja') ? 'ja' : 'en';
  const validBody = endpoint === 'autofill' ? SAMPLE_AUTOFILL : SAMPLE_ANALYSIS[language];
  sendOutcome(response, outcome as FakeAiOutcome, validBody);
}

/** Port 0 selects an ephemeral port. Without `host`, listens on every interface. */
export async function startFakeAiServer(port: number, host?: string): Promise<Server> {
  const server = createServer(handleRequest).listen(port, host);
  await once(server, 'listening');
  return server;
}
