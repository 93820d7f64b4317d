import { ACCOUNT_LIMITS, EMAIL_PATTERN, PASSWORD_RESET_LIMITS } from '@offcuff/domain';
import { z } from 'zod';

const { maxEmailLength, minPasswordLength, maxPasswordLength } = ACCOUNT_LIMITS;
const { codeLength } = PASSWORD_RESET_LIMITS;

const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter your email.')
  .max(maxEmailLength, 'That email is too long.')
  .regex(EMAIL_PATTERN, 'That doesn’t look like an email. Check it for typos.');

const passwordSchema = z
  .string()
  .max(maxPasswordLength, `Use at most ${maxPasswordLength} characters.`);

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password.'),
});

export const signUpSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(minPasswordLength, `Use at least ${minPasswordLength} characters.`),
});

export const forgotPasswordSchema = z.object({ email: emailSchema });

export const resetPasswordSchema = z.object({
  code: z
    .string()
    .overwrite((text) => text.replace(/\D/g, ''))
    .length(codeLength, `Enter the ${codeLength} digits from the email.`),
  password: signUpSchema.shape.password,
});
