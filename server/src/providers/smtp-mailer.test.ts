import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createSmtpMailer } from './smtp-mailer';

const MAIL = { to: 'ana@example.com', subject: 'Your code', text: 'It is 12345678.' };
const SHORT_TIMEOUT_MILLISECONDS = 100;

/** Starts an SMTP server on loopback. Returns what it receives, and the settings that reach it. */
async function startMailServer(options: SMTPServerOptions = {}) {
  const messages: { user: unknown; recipients: string[]; source: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: SHORT_TIMEOUT_MILLISECONDS,
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: `${username}:${password}` }),
    async onData(stream, { user, envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      messages.push({ user, recipients, source: await readText(stream) });
      callback();
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));

  const { port } = listener.address() as AddressInfo;
  const url = `smtp://offcuff:p%40ss@127.0.0.1:${port}`;
  return { messages, settings: { url, sender: 'Offcuff <hello@example.com>' } };
}

describe('createSmtpMailer', () => {
  it('delivers the sender, subject and text to the recipient', async () => {
    const { messages, settings } = await startMailServer();

    await createSmtpMailer(settings).sendMail(MAIL);

    expect(messages).toMatchObject([{ recipients: [MAIL.to] }]);
    expect(messages[0]?.source.split('\r\n')).toEqual(
      expect.arrayContaining([`From: ${settings.sender}`, `Subject: ${MAIL.subject}`, MAIL.text]),
    );
  });

  it('authenticates with the credentials in the URL', async () => {
    const { messages, settings } = await startMailServer();

    await createSmtpMailer(settings).sendMail(MAIL);

    expect(messages).toMatchObject([{ user: 'offcuff:p@ss' }]);
  });

  it('sends nothing in plain text when the URL requires TLS', async () => {
    const { messages, settings } = await startMailServer();
    const mailer = createSmtpMailer({ ...settings, url: `${settings.url}?requireTLS=true` });

    await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ reason: 'unavailable' });
    expect(messages).toEqual([]);
  });

  it('reports a refusal without the server’s message, which names the recipient', async () => {
    const { settings } = await startMailServer({
      onRcptTo: ({ address }, _session, callback) => callback(new Error(`no mailbox ${address}`)),
    });

    await expect(createSmtpMailer(settings).sendMail(MAIL)).rejects.toMatchObject({
      message: 'mailer call failed, reason=unavailable',
    });
  });

  it('times out when the server sends no greeting', async () => {
    const { settings } = await startMailServer({ onConnect: () => undefined });
    const mailer = createSmtpMailer(settings, SHORT_TIMEOUT_MILLISECONDS);

    await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ reason: 'timeout' });
  });
});
