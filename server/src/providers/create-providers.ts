import type { Config } from '../config';
import type { LanguageModel } from './language-model';
import type { Mailer } from './mailer';
import { createOpenAiLanguageModel } from './openai-language-model';
import { createOpenAiSpeaker } from './openai-speaker';
import { createOpenAiTranscriber } from './openai-transcriber';
import { createSmtpMailer } from './smtp-mailer';
import type { Speaker } from './speaker';
import type { Transcriber } from './transcriber';

/** A provider is null when the operator has not configured it. */
export interface Providers {
  languageModel: LanguageModel | null;
  transcriber: Transcriber | null;
  speaker: Speaker | null;
  mailer: Mailer | null;
}

export function createProviders(config: Config): Providers {
  return {
    languageModel:
      config.languageModel &&
      createOpenAiLanguageModel(config.languageModel, config.languageModelConcurrency),
    transcriber: config.transcriber && createOpenAiTranscriber(config.transcriber),
    speaker: config.speaker && createOpenAiSpeaker(config.speaker, config.speakerVoices),
    mailer: config.smtp && createSmtpMailer(config.smtp),
  };
}
