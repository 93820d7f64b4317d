import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { logIn } from '@/api/auth';
import { Button } from '@/components/Button';
import { useCapabilities } from '@/hooks/useCapabilities';
import type { ScreenProps } from '@/navigation/routes';
import { SPACING } from '@/theme/tokens';

import { AuthLayout } from './AuthLayout';
import { CredentialInputs } from './CredentialInputs';
import { signInSchema } from './credentialSchemas';
import { useSessionForm } from './useSessionForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const credentialsForm = useSessionForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    requestTokens: logIn,
  });
  const { form, submitForm, isSubmitting, formError } = credentialsForm;
  const canResetPassword = useCapabilities()?.hasMailer;

  return (
    <AuthLayout
      title="Welcome back"
      subtitle="Your drafts, words and streak are waiting."
      error={formError}
      footer={<Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <CredentialInputs credentialsForm={credentialsForm} />
      {canResetPassword && (
        <Button
          variant="text"
          label="Forgot your password?"
          isCompact
          style={styles.resetButton}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      )}
      <Button
        variant="text"
        label="New here? Create an account"
        onPress={() => navigation.replace('SignUp')}
      />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  resetButton: {
    alignSelf: 'flex-end',
    marginTop: -SPACING.section,
    paddingHorizontal: SPACING.tight,
  },
});
