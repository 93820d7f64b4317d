import type { ReactElement, ReactNode } from 'react';

import { AppText } from './AppText';
import { Column, Row } from './Stack';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Truncates the title and the subtitle, for text that the user wrote. */
  maxLineCount?: number;
}

export function RowContent({
  title,
  subtitle,
  leading,
  trailing,
  maxLineCount,
}: RowContentProps): ReactElement {
  return (
    <Row gap="section">
      {leading}
      <Column gap="none" isFlexible>
        <AppText variant="rowTitle" numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing}
    </Row>
  );
}
