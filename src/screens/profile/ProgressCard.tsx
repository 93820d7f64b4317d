import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column } from '@/components/Stack';
import { TitleRow } from '@/components/TitleRow';

interface ProgressCardProps {
  title: string;
  subtitle?: string;
  badge?: ReactNode;
  children: ReactNode;
}

export function ProgressCard({
  title,
  subtitle,
  badge,
  children,
}: ProgressCardProps): ReactElement {
  return (
    <Card>
      <Column gap="none">
        <TitleRow trailing={badge}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        </TitleRow>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Card>
  );
}
