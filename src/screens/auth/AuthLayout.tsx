import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { FormScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
}

export function AuthLayout({ title, subtitle, footer, children }: AuthLayoutProps): ReactElement {
  return (
    <FormScreen header={<ScreenHeader />} footer={footer}>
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
