import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Mailer } from '../src/providers/mailer';

const MAIL_DIRECTORY = fileURLToPath(new URL('../../output/mail', import.meta.url));

/** Prints each mail, and saves each recipient's latest in `output/mail/` for end-to-end tests. */
export const consoleMailer: Mailer = {
  async sendMail({ to, subject, text }) {
    console.log(`Mail to ${to}: ${subject}\n\n${text}\n`);
    await mkdir(MAIL_DIRECTORY, { recursive: true });
    await writeFile(path.join(MAIL_DIRECTORY, `${encodeURIComponent(to)}.txt`), text);
  },
};
