import OpenAI from 'openai';

import type { ProviderEndpoint } from './endpoint';
import type { ProviderFailureReason } from './provider-error';

export function createOpenAiClient({ baseUrl, apiKey }: ProviderEndpoint): OpenAI {
  return new OpenAI({
    baseURL: baseUrl,
    // Explicit values keep the client from reading OPENAI_* variables meant for another host.
    apiKey: apiKey ?? 'unset',
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 1,
  });
}

/**
 * Settles like `request`, but rejects as soon as `deadline` aborts. The client itself ignores the
 * signal while it waits between retries.
 */
export function raceDeadline<Result>(
  request: Promise<Result>,
  deadline: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    deadline.addEventListener('abort', () => reject(deadline.reason), { once: true });
    request.then(resolve, reject);
  });
}

export function getFailureReason(error: unknown, deadline: AbortSignal): ProviderFailureReason {
  if (deadline.aborted) {
    return 'timeout';
  }
  if (error instanceof SyntaxError) {
    return 'invalidOutput';
  }
  return error instanceof OpenAI.RateLimitError ? 'rateLimited' : 'unavailable';
}
