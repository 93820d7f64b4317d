import type { ReactElement, ReactNode } from 'react';

import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { Column, Row } from './Stack';

interface TitleRowProps {
  /** A button or a badge. */
  trailing: ReactNode;
  children: ReactNode;
}

/** Text with a trailing element, which moves below the text at large text sizes. */
export function TitleRow({ trailing, children }: TitleRowProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const Container = isNarrow ? Column : Row;

  return (
    <Container>
      <Column gap="none" isFlexible={!isNarrow}>
        {children}
      </Column>
      {trailing ? <Row>{trailing}</Row> : null}
    </Container>
  );
}
