import OpenAI from 'openai';
import { z } from 'zod';

import type { ProviderEndpoint } from './endpoint';
import { ProviderError, type ProviderFailureReason } from './provider-error';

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

/** Runs `sendRequest` under one deadline, and turns every failure into a `ProviderError`. */
export async function callProvider<Result>(
  provider: ProviderError['provider'],
  timeoutMilliseconds: number,
  sendRequest: (deadline: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const deadline = AbortSignal.timeout(timeoutMilliseconds);
  try {
    return await raceDeadline(sendRequest(deadline), deadline);
  } catch (error) {
    throw error instanceof ProviderError
      ? error
      : new ProviderError(provider, getFailureReason(error, deadline));
  }
}

/**
 * Settles like `request`, but rejects as soon as `deadline` aborts. The client itself ignores the
 * signal while it waits between retries.
 */
function raceDeadline<Result>(request: Promise<Result>, deadline: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    deadline.addEventListener('abort', () => reject(deadline.reason), { once: true });
    request.then(resolve, reject);
  });
}

function getFailureReason(error: unknown, deadline: AbortSignal): ProviderFailureReason {
  if (deadline.aborted) {
    return 'timeout';
  }
  if (error instanceof SyntaxError || error instanceof z.ZodError) {
    return 'invalidOutput';
  }
  return error instanceof OpenAI.RateLimitError ? 'rateLimited' : 'unavailable';
}
