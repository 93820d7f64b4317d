import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { resetPassword } from '@/api/auth';
import { hasErrorCode } from '@/api/errors';
import { useSession } from '@/hooks/useSession';

import { resetPasswordSchema } from './credentialSchemas';

type ResetPasswordValues = z.output<typeof resetPasswordSchema>;

interface ResetPasswordForm {
  form: UseFormReturn<ResetPasswordValues>;
  submitForm(): void;
  isSubmitting: boolean;
  /** A failure that belongs to no single field. */
  formError: Error | null;
}

export function useResetPasswordForm(email: string): ResetPasswordForm {
  const { publicApi, startSession } = useSession();
  const form = useForm({
    resolver: zodResolver(resetPasswordSchema),
    defaultValues: { code: '', password: '' },
  });

  const { mutate, isPending, error } = useMutation({
    // The mutation's variables hold the password.
    gcTime: 0,
    mutationFn: async (values: ResetPasswordValues) =>
      startSession(await resetPassword(publicApi, { ...values, email })),
    onError(submitError) {
      if (hasErrorCode(submitError, 'invalidResetCode')) {
        form.setError('code', { message: submitError.message });
      }
    },
  });

  return {
    form,
    submitForm: () => void form.handleSubmit((values) => mutate(values))(),
    isSubmitting: isPending,
    formError: hasErrorCode(error, 'invalidResetCode') ? null : error,
  };
}
