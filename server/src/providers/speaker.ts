export interface Speaker {
  /** Resolves with MP3 audio of `text` in a persona's `voice`, or rejects with a `ProviderError`. */
  synthesizeSpeech(text: string, voice: string): Promise<Buffer>;
}
