import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ProgressRing } from '@/components/ProgressRing';
import type { TintName } from '@/theme/colors';

const SIZE = 54;

export function ScoreRing({ score, tint }: { score: number; tint: TintName }): ReactElement {
  return (
    <ProgressRing progress={score / 100} tint={tint} size={SIZE}>
      <AppText variant="heading" maxFontSizeMultiplier={1.2}>
        {score}
      </AppText>
    </ProgressRing>
  );
}
