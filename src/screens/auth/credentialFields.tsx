import { ACCOUNT_LIMITS } from '@offcuff/domain';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';

type FieldProps<Values extends FieldValues> = Omit<FormTextFieldProps<Values>, 'label'> & {
  label?: string;
};

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return (
    <FormTextField
      label="Email"
      placeholder="you@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: FieldProps<Values> & { isNew?: boolean }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      label="Password"
      hint={isNew ? `At least ${ACCOUNT_LIMITS.minPasswordLength} characters.` : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
