export interface Prompt {
  /** Fixed text, sent as the system message. Never holds client input. */
  instructions: string;
  /** Client input, sent JSON-encoded as the user message. */
  input: object;
  outputFormat: 'json' | 'text';
}

export interface AiProvider {
  /** Resolves to complete, non-empty output. Rejects with ApiError. */
  generateText(prompt: Prompt, signal: AbortSignal): Promise<string>;
}
