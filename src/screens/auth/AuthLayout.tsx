import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { ErrorNotice } from '@/components/Notice';
import { FormScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';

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
        <Column gap="tight">
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textSecondary">{subtitle}</AppText>
        </Column>
        <Column gap="section">{children}</Column>
      </Column>
    </FormScreen>
  );
}
