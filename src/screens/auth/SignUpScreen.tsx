import type { ReactElement } from 'react';

import { signUp } from '@/api/auth';
import { Button } from '@/components/Button';
import type { ScreenProps } from '@/navigation/routes';

import { AuthLayout } from './AuthLayout';
import { CredentialInputs } from './CredentialInputs';
import { signUpSchema } from './credentialSchemas';
import { useSessionForm } from './useSessionForm';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const credentialsForm = useSessionForm({
    schema: signUpSchema,
    defaultValues: { email: '', password: '' },
    requestTokens: signUp,
    fieldsByErrorCode: { emailTaken: 'email' },
  });
  const { submitForm, isSubmitting, formError } = credentialsForm;

  return (
    <AuthLayout
      title="Create your account"
      subtitle="It’s free, and you can delete it with all your data at any time."
      error={formError}
      footer={<Button label="Create account" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <CredentialInputs credentialsForm={credentialsForm} isNewPassword />
      <Button
        variant="text"
        label="Have an account? Sign in"
        onPress={() => navigation.replace('SignIn')}
      />
    </AuthLayout>
  );
}
