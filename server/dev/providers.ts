import type { Config } from '../src/config';
import { createProviders, type Providers } from '../src/providers/create-providers';
import { FakeTranscriber } from '../test/fake-transcriber';
import { consoleMailer } from './console-mailer';

interface DevelopmentProviders {
  providers: Providers;
  /** One line per provider that a fake replaces. */
  fakeDescriptions: string[];
}

/** Uses the real provider where one is configured, and otherwise a fake where the app needs one. */
export function createDevelopmentProviders(config: Config): DevelopmentProviders {
  const providers = createProviders(config);
  const fakeDescriptions: string[] = [];
  if (providers.transcriber === null) {
    providers.transcriber = new FakeTranscriber();
    fakeDescriptions.push(
      'Transcriber: returns sample text. Set TRANSCRIBER_URL to recognize speech.',
    );
  }
  if (providers.mailer === null) {
    providers.mailer = consoleMailer;
    fakeDescriptions.push('Mailer: prints each mail here. Set SMTP_URL and MAIL_FROM to send it.');
  }
  return { providers, fakeDescriptions };
}
