import { create, HttpStatusCode, isAxiosError, type AxiosResponse } from 'axios';
import { ValidationError, type Schema } from 'yup';

import type { components } from './generated/schema';
import { analysisResponseSchema, autofillResponseSchema } from './responseSchemas';

export type AutofillRequest = components['schemas']['AutofillRequest'];
export type AutofillResponse = components['schemas']['AutofillResponse'];
export type AnalysisRequest = components['schemas']['AnalysisRequest'];
export type AnalysisResponse = components['schemas']['AnalysisResponse'];

export type AiFailureKind =
  'cancelled' | 'timeout' | 'network_error' | 'rate_limited' | 'http_error' | 'invalid_response';

export type AiResult<T> = { kind: 'ok'; data: T } | { kind: AiFailureKind };

/** Both methods resolve with a failure kind and never reject. */
export interface AiClient {
  requestAutofill(
    request: AutofillRequest,
    signal?: AbortSignal,
  ): Promise<AiResult<AutofillResponse>>;
  /** `language` is a BCP 47 tag. */
  requestAnalysis(
    request: AnalysisRequest,
    language: string,
    signal?: AbortSignal,
  ): Promise<AiResult<AnalysisResponse>>;
}

const AUTOFILL_TIMEOUT_MS = 15_000;
const ANALYSIS_TIMEOUT_MS = 45_000;

interface RequestOptions<T> {
  sendRequest(signal: AbortSignal): Promise<AxiosResponse<unknown>>;
  responseSchema: Schema<T>;
  timeoutMs: number;
  callerSignal?: AbortSignal;
}

function classifyError(error: unknown): AiFailureKind {
  if (ValidationError.isError(error)) return 'invalid_response';
  if (!isAxiosError(error) || !error.response) return 'network_error';
  return error.response.status === HttpStatusCode.TooManyRequests ? 'rate_limited' : 'http_error';
}

async function executeRequest<T>({
  sendRequest,
  responseSchema,
  timeoutMs,
  callerSignal,
}: RequestOptions<T>): Promise<AiResult<T>> {
  if (callerSignal?.aborted) return { kind: 'cancelled' };

  // A timer bounds the whole exchange. On iOS, axios's `timeout` restarts whenever data arrives.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  callerSignal?.addEventListener('abort', abortRequest);
  try {
    const response = await sendRequest(controller.signal);
    return { kind: 'ok', data: responseSchema.validateSync(response.data, { strict: true }) };
  } catch (error) {
    if (callerSignal?.aborted) return { kind: 'cancelled' };
    return { kind: controller.signal.aborted ? 'timeout' : classifyError(error) };
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortRequest);
  }
}

export function createAiClient(baseUrl: string): AiClient {
  const httpClient = create({ baseURL: baseUrl });
  return {
    requestAutofill: ({ name, brand }, callerSignal) =>
      executeRequest({
        sendRequest: (signal) => httpClient.post('/ai/autofill', { name, brand }, { signal }),
        responseSchema: autofillResponseSchema,
        timeoutMs: AUTOFILL_TIMEOUT_MS,
        callerSignal,
      }),
    requestAnalysis: (request, language, callerSignal) =>
      executeRequest({
        sendRequest: (signal) =>
          httpClient.post('/ai/analysis', request, {
            signal,
            headers: { 'Accept-Language': language },
          }),
        responseSchema: analysisResponseSchema,
        timeoutMs: ANALYSIS_TIMEOUT_MS,
        callerSignal,
      }),
  };
}
