import { ACCOUNT_LIMITS, EMAIL_PATTERN } from '@offcuff/domain';
import { z } from 'zod';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(ACCOUNT_LIMITS.maxEmailLength)
  .regex(EMAIL_PATTERN, 'Expected an email address');

export const passwordSchema = z.string().max(ACCOUNT_LIMITS.maxPasswordLength);

export const newPasswordSchema = passwordSchema.min(ACCOUNT_LIMITS.minPasswordLength);

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'TokenPair' });
