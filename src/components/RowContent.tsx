import type { ReactElement, ReactNode } from 'react';

import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { AppText } from './AppText';
import { Column, Row } from './Stack';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** A decorative picture, which gives its room to the text at large text sizes. */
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
  const isNarrow = useIsNarrowWindow();

  return (
    <Row gap="section">
      {!isNarrow && leading}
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
