import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import type { TintName } from '@/theme/colors';

interface FirstValueProps {
  value: number;
  tint: TintName;
  message: string;
}

/** Takes the place of a chart with a single value, which has no trend to draw. */
export function FirstValue({ value, tint, message }: FirstValueProps): ReactElement {
  return (
    <Row gap="section">
      <AppText variant="display" color={tint}>
        {value}
      </AppText>
      <Column isFlexible>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </Column>
    </Row>
  );
}
