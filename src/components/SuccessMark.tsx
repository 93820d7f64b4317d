import type { ReactElement, ReactNode } from 'react';

import { CheckMark } from './CheckMark';
import { ProgressRing } from './ProgressRing';
import { Pulse } from './Pulse';

const RING_SIZE = 96;
const CHECK_SIZE = 48;

/** Marks an achievement: a ring closes around `children`, or else around a check mark. */
export function SuccessMark({ children }: { children?: ReactNode }): ReactElement {
  return (
    <ProgressRing progress={1} tint="green" size={RING_SIZE}>
      <Pulse value={1} initialValue={0}>
        {children ?? <CheckMark size={CHECK_SIZE} color="green" />}
      </Pulse>
    </ProgressRing>
  );
}
