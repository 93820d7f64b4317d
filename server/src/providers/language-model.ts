import type { z } from 'zod';

export interface GenerationRequest<Output> {
  /** Name of `outputSchema` in the request: letters, digits and underscores. */
  taskName: string;
  /** The system prompt. It never holds learner text. */
  instructions: string;
  /** Sent as one JSON document, so that learner text stays delimited data. */
  input: Record<string, unknown>;
  outputSchema: z.ZodType<Output>;
  maxOutputTokens: number;
  /** Covers queueing, retries and the whole response. */
  timeoutMilliseconds: number;
}

export interface LanguageModel {
  /** Resolves with output that satisfies `outputSchema`, or rejects with a `ProviderError`. */
  generateObject<Output>(request: GenerationRequest<Output>): Promise<Output>;
}
