export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves once the mail server accepts `mail`, or rejects with a `ProviderError`. */
  sendMail(mail: Mail): Promise<void>;
}
