import type { GenerationRequest, LanguageModel } from '../src/providers/language-model';
import { ProviderError } from '../src/providers/provider-error';

type Responder = (request: GenerationRequest<unknown>) => unknown;

export interface FakeLanguageModel extends LanguageModel {
  /** The requests since the last `respondWith` or `failRequests`. */
  requests: GenerationRequest<unknown>[];
  /** Sets the function, synchronous or not, that produces the output of later requests. */
  respondWith(responder: Responder): void;
  failRequests(): void;
}

function throwUnavailableError(): never {
  throw new ProviderError('languageModel', 'unavailable');
}

/** Returns a model that fails every request until `respondWith` is called. */
export function createFakeLanguageModel(): FakeLanguageModel {
  let createOutput: Responder = throwUnavailableError;

  const model: FakeLanguageModel = {
    requests: [],
    respondWith(responder) {
      model.requests = [];
      createOutput = responder;
    },
    failRequests: () => model.respondWith(throwUnavailableError),
    async generateObject(request) {
      model.requests.push(request);
      const result = request.outputSchema.safeParse(await createOutput(request));
      if (!result.success) {
        throw new ProviderError('languageModel', 'invalidOutput');
      }
      return result.data;
    },
  };
  return model;
}
