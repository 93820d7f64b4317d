import limitConcurrency from 'p-limit';
import { z } from 'zod';

import { replaceInvalidCharacters } from '../language/text/invalid-characters';
import type { ProviderEndpoint } from './endpoint';
import type { GenerationRequest, LanguageModel } from './language-model';
import { callProvider, createOpenAiClient } from './openai-client';

const TEMPERATURE = 0.3;

/** Accepts only a reply that the model finished; a truncated one can still be valid JSON. */
const completionSchema = z.object({
  choices: z.tuple([
    z.object({ finish_reason: z.literal('stop'), message: z.object({ content: z.string() }) }),
  ]),
});

export function createOpenAiLanguageModel(
  endpoint: ProviderEndpoint,
  maxConcurrency: number,
): LanguageModel {
  const client = createOpenAiClient(endpoint);
  const runLimited = limitConcurrency(maxConcurrency);

  async function requestOutput<Output>(
    request: GenerationRequest<Output>,
    signal: AbortSignal,
  ): Promise<Output> {
    const schema = z.toJSONSchema(request.outputSchema);
    const completion = await client.chat.completions.create(
      {
        model: endpoint.modelName,
        messages: [
          { role: 'system', content: request.instructions },
          { role: 'user', content: JSON.stringify(request.input) },
        ],
        temperature: TEMPERATURE,
        max_tokens: request.maxOutputTokens,
        response_format: {
          type: 'json_schema',
          json_schema: { name: request.taskName, strict: true, schema },
        },
      },
      { signal },
    );
    const [choice] = completionSchema.parse(completion).choices;
    return request.outputSchema.parse(JSON.parse(choice.message.content, sanitizeString));
  }

  return {
    generateObject: (request) =>
      callProvider('languageModel', request.timeoutMilliseconds, (deadline) =>
        runLimited(() => requestOutput(request, deadline)),
      ),
  };
}

function sanitizeString(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? replaceInvalidCharacters(value) : value;
}
