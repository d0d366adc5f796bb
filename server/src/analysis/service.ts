import type { AiProvider } from '../provider/aiProvider.js';
import { buildAnalysisPrompt } from './prompt.js';
import type { AnalysisLanguage, AnalysisRequest, AnalysisResponse } from './schemas.js';

export async function analyseTendency(
  provider: AiProvider,
  request: AnalysisRequest,
  language: AnalysisLanguage,
  signal: AbortSignal,
): Promise<AnalysisResponse> {
  return { text: await provider.generateText(buildAnalysisPrompt(request, language), signal) };
}
