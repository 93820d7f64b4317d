import type { ReactElement, ReactNode } from 'react';

import { ErrorNotice } from '@/components/Notice';
import { FormScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';

import { AuthHeading } from './AuthHeading';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  /** Shown above `footer`, where the keyboard cannot hide it. */
  error: Error | null;
  footer: ReactNode;
  children: ReactNode;
}

export function AuthLayout({
  title,
  subtitle,
  error,
  footer,
  children,
}: AuthLayoutProps): ReactElement {
  const footerWithError = (
    <>
      {error && <ErrorNotice error={error} />}
      {footer}
    </>
  );

  return (
    <FormScreen header={<ScreenHeader />} footer={footerWithError}>
      <Column gap="large">
        <AuthHeading title={title} subtitle={subtitle} />
        <Column gap="section">{children}</Column>
      </Column>
    </FormScreen>
  );
}
