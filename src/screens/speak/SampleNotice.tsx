import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';

export function SampleNotice(): ReactElement {
  return (
    <Notice
      tint="plum"
      icon="flask-outline"
      title="Sample results"
      message="Speech recognition is off here, so the spoken words aren’t yours."
    />
  );
}
