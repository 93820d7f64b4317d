import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { RowContent } from '@/components/RowContent';

/** Stands where the report will be, and says what it will hold. */
export function DrillPreview(): ReactElement {
  return (
    <Card>
      <RowContent
        leading={<IconBox icon="speedometer-outline" tint="green" />}
        title="Pace"
        subtitle="Keep it flowing, with few pauses."
      />
      <RowContent
        leading={<IconBox icon="pulse-outline" tint="gold" />}
        title="Word stress"
        subtitle="Make one syllable longer and louder."
      />
    </Card>
  );
}
