export type ProviderFailureReason = 'timeout' | 'unavailable' | 'rateLimited' | 'invalidOutput';

/** A failed provider call. It never carries the provider's message, which can hold user text. */
export class ProviderError extends Error {
  override readonly name = 'ProviderError';

  constructor(
    readonly provider: 'languageModel' | 'transcriber' | 'speaker' | 'mailer',
    readonly reason: ProviderFailureReason,
  ) {
    super(`${provider} call failed, reason=${reason}`);
  }
}
