import type { z } from 'zod';

/** A refusal that the client receives as `{code, message}`. `message` may be shown to the user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

/** Returns `input` parsed by `schema`, or throws a 400 that names the first invalid field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  inputName: string,
): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const fieldName = issue?.path.join('.') || inputName;
  throw new ApiError(400, 'invalidInput', `${fieldName}: ${issue?.message}`);
}
