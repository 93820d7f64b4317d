import type { ReactElement } from 'react';

import type { Credentials } from '@/api/auth';

import { EmailField, PasswordField } from './credentialFields';
import type { SessionForm } from './useSessionForm';

interface CredentialInputsProps {
  credentialsForm: SessionForm<Credentials>;
  isNewPassword?: boolean;
}

export function CredentialInputs({
  credentialsForm: { form, submitForm },
  isNewPassword,
}: CredentialInputsProps): ReactElement {
  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        isNew={isNewPassword}
        onSubmitEditing={submitForm}
      />
    </>
  );
}
