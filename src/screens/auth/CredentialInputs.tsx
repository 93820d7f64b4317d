import type { ReactElement } from 'react';

import { ErrorNotice } from '@/components/Notice';

import { EmailField, PasswordField } from './credentialFields';
import type { CredentialsForm } from './useCredentialsForm';

interface CredentialInputsProps {
  credentialsForm: CredentialsForm;
  isNewPassword?: boolean;
}

export function CredentialInputs({
  credentialsForm: { form, submitForm, formError },
  isNewPassword,
}: CredentialInputsProps): ReactElement {
  return (
    <>
      {formError && <ErrorNotice error={formError} />}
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
