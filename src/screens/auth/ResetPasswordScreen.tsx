import { PASSWORD_RESET_LIMITS } from '@offcuff/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { requestPasswordReset, resetPassword } from '@/api/auth';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { useSession } from '@/hooks/useSession';
import { useErrorToast, useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/navigation/routes';

import { AuthLayout } from './AuthLayout';
import { PasswordField } from './credentialFields';
import { resetPasswordSchema } from './credentialSchemas';
import { useSessionForm } from './useSessionForm';

const { codeLength, codeLifetimeMinutes, maxMailsPerHour } = PASSWORD_RESET_LIMITS;
const RESEND_MESSAGE = `Use the newest code. We send up to ${maxMailsPerHour} an hour.`;

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const { form, submitForm, isSubmitting, formError } = useSessionForm({
    schema: resetPasswordSchema,
    defaultValues: { code: '', password: '' },
    requestTokens: (api, values) => resetPassword(api, { ...values, email }),
    fieldsByErrorCode: { invalidResetCode: 'code' },
  });

  return (
    <AuthLayout
      title="Check your inbox"
      subtitle={`If ${email} has an account, a code is on its way. Check your spam folder too.`}
      error={formError}
      footer={<Button label="Save and sign in" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="code"
        label="Code"
        hint={`${codeLength} digits. It works for ${codeLifetimeMinutes} minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={submitForm}
      />
      <ResendCodeButton email={email} />
    </AuthLayout>
  );
}

function ResendCodeButton({ email }: { email: string }): ReactElement {
  const { publicApi } = useSession();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => requestPasswordReset(publicApi, email),
    onSuccess: () => showToast({ message: RESEND_MESSAGE }),
    onError: showErrorToast,
  });

  return <Button label="Send a new code" variant="text" isLoading={isPending} onPress={mutate} />;
}
