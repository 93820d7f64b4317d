export interface Transcriber {
  /** True if the transcripts do not come from the audio, so that clients label them as samples. */
  readonly producesSampleText: boolean;
  /** Transcribes 16 kHz mono PCM. Resolves with '' for no speech; rejects with a `ProviderError`. */
  transcribeAudio(samples: Int16Array): Promise<string>;
}
