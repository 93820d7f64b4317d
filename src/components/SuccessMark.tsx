import type { ReactElement, ReactNode } from 'react';

import { Icon } from './Icon';
import { ProgressRing } from './ProgressRing';
import { Pulse } from './Pulse';

const RING_SIZE = 104;
const CHECK_SIZE = 52;

/** Marks an achievement: a ring closes around `children`, or else around a check mark. */
export function SuccessMark({ children }: { children?: ReactNode }): ReactElement {
  return (
    <ProgressRing progress={1} tint="green" size={RING_SIZE}>
      <Pulse value={1} initialValue={0}>
        {children ?? <Icon name="checkmark" size={CHECK_SIZE} color="green" />}
      </Pulse>
    </ProgressRing>
  );
}
