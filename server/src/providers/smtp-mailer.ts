import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';
import { ProviderError } from './provider-error';

const TIMEOUT_MILLISECONDS = 10_000;

export interface SmtpSettings {
  /** `smtp://` or `smtps://`, with any credentials. */
  url: string;
  /** The From header, such as `Offcuff <hello@example.com>`. */
  sender: string;
}

export function createSmtpMailer(
  { url, sender }: SmtpSettings,
  timeoutMilliseconds = TIMEOUT_MILLISECONDS,
): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: timeoutMilliseconds,
    greetingTimeout: timeoutMilliseconds,
    socketTimeout: timeoutMilliseconds,
  });

  return {
    async sendMail({ to, subject, text }) {
      try {
        // As a string, `to` would be parsed as a list of addresses.
        await transport.sendMail({ from: sender, to: { name: '', address: to }, subject, text });
      } catch (error) {
        const isTimeout = (error as NodeJS.ErrnoException).code === 'ETIMEDOUT';
        throw new ProviderError('mailer', isTimeout ? 'timeout' : 'unavailable');
      }
    },
  };
}
