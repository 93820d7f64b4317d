import { PASSWORD_RESET_LIMITS } from '@offcuff/domain';
import { z } from 'zod';

import { defineRoute } from '../../http/define-route';
import { emailSchema, newPasswordSchema, tokenPairSchema } from '../accounts/schemas';
import { requestPasswordReset, resetPassword } from './service';

const requestPasswordResetRoute = defineRoute(
  {
    operationId: 'requestPasswordReset',
    summary: 'Mail a reset code if the email has an account',
    method: 'post',
    path: '/auth/password-reset/request',
    access: 'public',
    rateLimit: 'auth',
    body: z.object({ email: emailSchema }),
    errors: { 409: 'No mailer is configured' },
  },
  ({ context, body }) => requestPasswordReset(context, body.email),
);

const resetPasswordRoute = defineRoute(
  {
    operationId: 'resetPassword',
    summary: 'Set a new password with a reset code, revoke every other session and sign in',
    method: 'post',
    path: '/auth/password-reset/confirm',
    access: 'public',
    rateLimit: 'auth',
    body: z.object({
      email: emailSchema,
      code: z.string().length(PASSWORD_RESET_LIMITS.codeLength),
      password: newPasswordSchema,
    }),
    response: tokenPairSchema,
    errors: { 400: 'The input is invalid, or the code is wrong, used, superseded or expired' },
  },
  ({ context, body }) => resetPassword(context, body),
);

export const passwordResetRoutes = [requestPasswordResetRoute, resetPasswordRoute];
