import type { PracticeType } from '@offcuff/domain';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconBox } from '@/components/IconBox';
import { Column, Row } from '@/components/Stack';
import { PRACTICE_ICONS } from '@/theme/semanticTints';

import { ProgressCard } from './ProgressCard';

interface EmptyProgressCardProps {
  title: string;
  practiceType: PracticeType;
  message: string;
  action?: { label: string; onPress(): void };
}

/** Says what a card will show, and what fills it. */
export function EmptyProgressCard({
  title,
  practiceType,
  message,
  action,
}: EmptyProgressCardProps): ReactElement {
  return (
    <ProgressCard title={title}>
      <Row gap="section">
        <IconBox {...PRACTICE_ICONS[practiceType]} />
        <Column isFlexible>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </Column>
      </Row>
      {action && <Button isCompact variant="secondary" {...action} />}
    </ProgressCard>
  );
}
