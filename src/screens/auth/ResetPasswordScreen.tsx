import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { requestPasswordReset } from '@/api/auth';
import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { ErrorNotice, Notice } from '@/components/Notice';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import { PASSWORD_RESET_LIMITS } from '@offcuff/domain';

import { AuthLayout } from './AuthLayout';
import { PasswordField } from './credentialFields';
import { useResetPasswordForm } from './useResetPasswordForm';

const { codeLength, codeLifetimeMinutes, maxMailsPerHour } = PASSWORD_RESET_LIMITS;

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const { form, submitForm, isSubmitting, formError } = useResetPasswordForm(email);

  return (
    <AuthLayout
      title="Check your inbox"
      subtitle={`If ${email} has an account, a code is on its way.`}
      footer={<Button label="Save and sign in" isLoading={isSubmitting} onPress={submitForm} />}
    >
      {formError && <ErrorNotice error={formError} />}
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
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: () => requestPasswordReset(publicApi, email),
  });

  return (
    <>
      <Button label="Send a new code" variant="text" isLoading={isPending} onPress={mutate} />
      {error && <ErrorNotice error={error} />}
      {isSuccess && (
        <Notice
          tint="blue"
          icon="mail-outline"
          message={`Use the newest code, and check your spam folder. We send up to ${maxMailsPerHour} an hour.`}
        />
      )}
    </>
  );
}
