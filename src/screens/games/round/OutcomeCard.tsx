import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Stack';
import { useTheme } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { OutcomeIcon } from './OutcomeIcon';

interface OutcomeCardProps {
  isCorrect: boolean;
  children: ReactNode;
}

/** A chosen option or a rewrite, marked right or wrong. */
export function OutcomeCard({ isCorrect, children }: OutcomeCardProps): ReactElement {
  const { foreground, background } = useTheme().tints[isCorrect ? 'green' : 'red'];
  const style = {
    padding: SPACING.screen,
    backgroundColor: background,
    borderColor: foreground,
    boxShadow: `0 0 0 1px ${foreground}`,
  };

  return (
    <Card accessible variant="tile" style={style}>
      <Row>
        <Column gap="tight" isFlexible>
          {children}
        </Column>
        <OutcomeIcon isCorrect={isCorrect} />
      </Row>
    </Card>
  );
}
