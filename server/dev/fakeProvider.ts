import express, { type Request, type RequestHandler, type Response } from 'express';

import { LANGUAGE_INSTRUCTIONS } from '../src/analysis/prompt.js';
import { startHttpServer } from '../src/http/lifecycle.js';
import { buildSampleAnalysis } from './sampleAnalysis.js';
import { buildSampleAutofill } from './sampleAutofill.js';

interface FakeProvider {
  baseUrl: string;
  close(): void;
}

export function buildCompletion(content: string, finishReason = 'stop'): object {
  return {
    object: 'chat.completion',
    choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', content } }],
  };
}

export function sendSampleCompletion({ body }: Request, response: Response): void {
  const [systemMessage, userMessage] = body.messages;
  const input = JSON.parse(userMessage.content);
  const language = systemMessage.content.endsWith(LANGUAGE_INSTRUCTIONS.ja) ? 'ja' : 'en';
  const content =
    'products' in input
      ? buildSampleAnalysis(input, language)
      : JSON.stringify(buildSampleAutofill(input));
  response.json(buildCompletion(content));
}

/** Serves the OpenAI chat completions route on an ephemeral loopback port. */
export async function startFakeProvider(
  handleCompletion: RequestHandler = sendSampleCompletion,
): Promise<FakeProvider> {
  const app = express();
  app.post('/v1/chat/completions', express.json({ limit: '2mb' }), handleCompletion);
  const { server, port } = await startHttpServer(app, 0, '127.0.0.1');
  return {
    baseUrl: `http://127.0.0.1:${port}/v1`,
    close: () => server.close().closeAllConnections(),
  };
}
