import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type {
  AiClient,
  AiResult,
  AnalysisRequest,
  AnalysisResponse,
  AutofillRequest,
  AutofillResponse,
} from '../aiClient';

type AiMutation<Request, Response> = UseMutationResult<AiResult<Response>, Error, Request>;

/** A request that is pending when the screen closes resolves as `cancelled`. */
function useAiMutation<Request, Response>(
  client: AiClient | null,
  sendRequest: (
    client: AiClient,
    request: Request,
    signal: AbortSignal,
  ) => Promise<AiResult<Response>>,
): AiMutation<Request, Response> {
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return useMutation({
    mutationFn: async (request: Request): Promise<AiResult<Response>> => {
      if (!client) return { kind: 'network_error' };
      controllerRef.current = new AbortController();
      return sendRequest(client, request, controllerRef.current.signal);
    },
  });
}

export function useAutofillMutation(
  aiClient: AiClient | null,
): AiMutation<AutofillRequest, AutofillResponse> {
  return useAiMutation(aiClient, (client, request, signal) =>
    client.requestAutofill(request, signal),
  );
}

export function useAnalysisMutation(
  aiClient: AiClient | null,
  language: string,
): AiMutation<AnalysisRequest, AnalysisResponse> {
  return useAiMutation(aiClient, (client, request, signal) =>
    client.requestAnalysis(request, language, signal),
  );
}
