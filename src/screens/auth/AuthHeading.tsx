import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Stack';

export function AuthHeading({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  return (
    <Column gap="tight">
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textSecondary">{subtitle}</AppText>
    </Column>
  );
}
