import type { Mail, Mailer } from '../src/providers/mailer';
import { ProviderError } from '../src/providers/provider-error';

/** Records each mail instead of sending it. */
export class FakeMailer implements Mailer {
  private readonly mails: Mail[] = [];
  private readonly queuedFailures: ProviderError[] = [];

  enqueueFailure(): void {
    this.queuedFailures.push(new ProviderError('mailer', 'unavailable'));
  }

  listMailsTo(email: string): Mail[] {
    return this.mails.filter(({ to }) => to === email);
  }

  async sendMail(mail: Mail): Promise<void> {
    const failure = this.queuedFailures.shift();
    if (failure) {
      throw failure;
    }
    this.mails.push(mail);
  }
}
