import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';

export function SampleNotice(): ReactElement {
  return (
    <Notice
      tint="plum"
      icon="flask-outline"
      title="Sample results"
      message="This server has no speech recognition, so the words and figures aren’t yours."
    />
  );
}
