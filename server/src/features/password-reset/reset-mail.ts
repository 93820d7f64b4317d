import { PASSWORD_RESET_LIMITS } from '@offcuff/domain';

import type { Mail } from '../../providers/mailer';

export function createResetMail(email: string, code: string): Mail {
  const paragraphs = [
    'Enter this code in Offcuff to choose a new password:',
    code,
    `It works once, for ${PASSWORD_RESET_LIMITS.codeLifetimeMinutes} minutes.`,
    'If you didn’t ask for it, you can ignore this email. Your password stays the same.',
  ];
  return { to: email, subject: 'Reset your Offcuff password', text: paragraphs.join('\n\n') };
}
