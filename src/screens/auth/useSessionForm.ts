import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import type { TokenPair } from '@/api/auth';
import type { ApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import { useSession } from '@/hooks/useSession';

interface SessionFormOptions<Values extends FieldValues> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  requestTokens(api: ApiClient, values: Values): Promise<TokenPair>;
  /** The field beside which each of these refusals is shown. */
  fieldsByErrorCode?: Record<string, Path<Values>>;
}

export interface SessionForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submitForm(): void;
  isSubmitting: boolean;
  /** A failure that belongs to no single field. */
  formError: Error | null;
}

/** A form that signs the user in with the tokens that its request returns. */
export function useSessionForm<Values extends FieldValues>({
  schema,
  defaultValues,
  requestTokens,
  fieldsByErrorCode = {},
}: SessionFormOptions<Values>): SessionForm<Values> {
  const { publicApi, startSession } = useSession();
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  function findErrorField(error: Error | null): Path<Values> | undefined {
    return error instanceof ApiError ? fieldsByErrorCode[error.code] : undefined;
  }

  const { mutate, isPending, error } = useMutation({
    // The mutation's variables hold the password.
    gcTime: 0,
    mutationFn: async (values: Values) => startSession(await requestTokens(publicApi, values)),
    onError(submitError) {
      const fieldName = findErrorField(submitError);
      if (fieldName) {
        form.setError(fieldName, { message: submitError.message });
      }
    },
  });

  return {
    form,
    submitForm() {
      // The keyboard's Go key stays enabled while the button is loading.
      if (!isPending) {
        void form.handleSubmit((values) => mutate(values))();
      }
    },
    isSubmitting: isPending,
    formError: findErrorField(error) ? null : error,
  };
}
