import { z } from 'zod';

import { defineRoute } from '../../http/define-route';
import { emailSchema, newPasswordSchema, passwordSchema, tokenPairSchema } from './schemas';
import { logIn, signUp } from './service';
import { refreshSession, revokeSession } from './sessions';

const MAX_TOKEN_LENGTH = 2048;

const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(MAX_TOKEN_LENGTH) });

const AUTH_CONTRACT = { method: 'post', access: 'public', rateLimit: 'auth' } as const;

const signUpRoute = defineRoute(
  {
    ...AUTH_CONTRACT,
    operationId: 'signUp',
    summary: 'Create an account and sign in',
    path: '/auth/signup',
    body: z.object({ email: emailSchema, password: newPasswordSchema }),
    response: tokenPairSchema,
    errors: { 409: 'The email already has an account' },
  },
  ({ context, body }) => signUp(context, body),
);

const logInRoute = defineRoute(
  {
    ...AUTH_CONTRACT,
    operationId: 'logIn',
    summary: 'Sign in',
    path: '/auth/login',
    body: z.object({ email: emailSchema, password: passwordSchema }),
    response: tokenPairSchema,
    errors: { 401: 'The email or the password is wrong' },
  },
  ({ context, body }) => logIn(context, body),
);

const refreshSessionRoute = defineRoute(
  {
    ...AUTH_CONTRACT,
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for a new token pair',
    path: '/auth/refresh',
    body: refreshTokenBodySchema,
    response: tokenPairSchema,
    errors: { 401: 'The token is invalid, superseded or revoked, or its account is deleted' },
  },
  ({ context, body }) => refreshSession(context, body.refreshToken),
);

const logOutRoute = defineRoute(
  {
    ...AUTH_CONTRACT,
    operationId: 'logOut',
    summary: 'Revoke the tokens of one sign-in',
    path: '/auth/logout',
    body: refreshTokenBodySchema,
  },
  ({ context, body }) => revokeSession(context, body.refreshToken),
);

export const accountRoutes = [signUpRoute, logInRoute, refreshSessionRoute, logOutRoute];
