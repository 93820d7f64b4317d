import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { requestPasswordReset } from '@/api/auth';
import { Button } from '@/components/Button';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';

import { AuthLayout } from './AuthLayout';
import { EmailField } from './credentialFields';
import { forgotPasswordSchema } from './credentialSchemas';

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const { publicApi } = useSession();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(forgotPasswordSchema),
    defaultValues: route.params,
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (email: string) => requestPasswordReset(publicApi, email),
    onSuccess: (_result, email) => navigation.navigate('ResetPassword', { email }),
  });
  const submitForm = (): void => void handleSubmit(({ email }) => mutate(email))();

  return (
    <AuthLayout
      title="Reset your password"
      subtitle="We’ll email you a code, so that you can choose a new one."
      error={error}
      footer={<Button label="Send code" isLoading={isPending} onPress={submitForm} />}
    >
      <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submitForm} />
    </AuthLayout>
  );
}
