import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';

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
        <Row>
          <Column isFlexible>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          </Column>
          {badge}
        </Row>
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
