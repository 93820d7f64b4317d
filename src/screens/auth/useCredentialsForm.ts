import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { Credentials, TokenPair } from '@/api/auth';
import type { ApiClient } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { useSession } from '@/hooks/useSession';

export interface CredentialsForm {
  form: UseFormReturn<Credentials>;
  submitForm(): void;
  isSubmitting: boolean;
  /** A failure that belongs to no single field. */
  formError: Error | null;
}

export function useCredentialsForm(
  schema: z.ZodType<Credentials, Credentials>,
  requestTokens: (api: ApiClient, credentials: Credentials) => Promise<TokenPair>,
): CredentialsForm {
  const { publicApi, startSession } = useSession();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });

  const { mutate, isPending, error } = useMutation({
    // The mutation's variables hold the password.
    gcTime: 0,
    mutationFn: async (credentials: Credentials) =>
      startSession(await requestTokens(publicApi, credentials)),
    onError(submitError) {
      if (hasErrorCode(submitError, 'emailTaken')) {
        form.setError('email', { message: submitError.message });
      }
    },
  });

  return {
    form,
    submitForm: () => void form.handleSubmit((credentials) => mutate(credentials))(),
    isSubmitting: isPending,
    formError: hasErrorCode(error, 'emailTaken') ? null : error,
  };
}
