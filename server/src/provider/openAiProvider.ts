import OpenAI from 'openai';
import { z } from 'zod';

import type { Config } from '../config.js';
import { ApiError } from '../http/apiError.js';
import type { AiProvider } from './aiProvider.js';

type ProviderConfig = Pick<
  Config,
  'AI_BASE_URL' | 'AI_MODEL' | 'AI_API_KEY' | 'AI_MAX_OUTPUT_TOKENS'
>;

// The SDK does not validate responses: for an HTML 200 it resolves to a string.
const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().trim().nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

function extractContent(completion: unknown): string {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (!choice) {
    throw new ApiError('provider_invalid_response', 'Provider response is not a chat completion');
  }
  if (choice.finish_reason === 'length') {
    throw new ApiError('provider_invalid_response', 'Provider output exceeds AI_MAX_OUTPUT_TOKENS');
  }
  const { content, refusal } = choice.message;
  if (!content || refusal || choice.finish_reason === 'content_filter') {
    throw new ApiError('provider_invalid_response', 'Provider output is empty or a refusal');
  }
  return content;
}

/** Drops the SDK's message, which can quote the request or the API key. */
function convertSdkError(error: unknown, signal: AbortSignal): ApiError {
  if (signal.aborted) {
    return new ApiError('provider_timeout', "Provider call exceeded the endpoint's timeout");
  }
  if (error instanceof OpenAI.APIConnectionError) {
    return new ApiError('provider_unreachable', 'Connection to AI_BASE_URL failed');
  }
  if (error instanceof OpenAI.AuthenticationError) {
    return new ApiError('provider_unauthorized', 'Provider rejected AI_API_KEY');
  }
  if (error instanceof OpenAI.APIError) {
    return new ApiError('provider_error', `Provider responded with status ${error.status}`);
  }
  return new ApiError('provider_invalid_response', 'Provider response body is unreadable');
}

export function createOpenAiProvider(config: ProviderConfig): AiProvider {
  const client = new OpenAI({
    baseURL: config.AI_BASE_URL,
    // The SDK requires a key. A null header omits it for providers that take none.
    apiKey: config.AI_API_KEY ?? 'unused',
    defaultHeaders: config.AI_API_KEY ? undefined : { Authorization: null },
    maxRetries: 0,
    logLevel: 'off',
  });

  return {
    async generateText({ instructions, input, outputFormat }, signal) {
      const completion = await client.chat.completions
        .create(
          {
            model: config.AI_MODEL,
            max_completion_tokens: config.AI_MAX_OUTPUT_TOKENS,
            response_format: outputFormat === 'json' ? { type: 'json_object' } : undefined,
            messages: [
              { role: 'system', content: instructions },
              { role: 'user', content: JSON.stringify(input) },
            ],
          },
          { signal },
        )
        .catch((error: unknown) => {
          throw convertSdkError(error, signal);
        });
      return extractContent(completion);
    },
  };
}
