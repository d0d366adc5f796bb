import { ApiError } from '../http/apiError.js';
import type { AiProvider } from '../provider/aiProvider.js';
import { buildAutofillPrompt } from './prompt.js';
import { autofillResponseSchema, type AutofillRequest, type AutofillResponse } from './schemas.js';

// Some providers ignore response_format and reply with ```json {...} ```.
const CODE_FENCE_PATTERN = /^```(?:json)?|```$/gi;

export async function draftProduct(
  provider: AiProvider,
  request: AutofillRequest,
  signal: AbortSignal,
): Promise<AutofillResponse> {
  const output = await provider.generateText(buildAutofillPrompt(request), signal);
  try {
    return autofillResponseSchema.parse(JSON.parse(output.replace(CODE_FENCE_PATTERN, '')));
  } catch {
    throw new ApiError(
      'provider_invalid_response',
      'Provider output is not JSON with a valid category and ingredients',
    );
  }
}
