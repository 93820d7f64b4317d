import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { DURATIONS } from '@/theme/tokens';

const IsExitingContext = createContext(false);

/** Keeps a removed sheet or panel mounted, with its last props, until it has slid out. */
export function Presence({ children }: { children: ReactNode }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [lastChildren, setLastChildren] = useState(children);
  const isExiting = !children && Boolean(lastChildren) && !isMotionReduced;

  if (children && children !== lastChildren) {
    setLastChildren(children);
  }

  useEffect(() => {
    if (!isExiting) {
      return;
    }
    const timeoutId = setTimeout(() => setLastChildren(null), DURATIONS.exit);
    return () => clearTimeout(timeoutId);
  }, [isExiting]);

  return (
    <IsExitingContext value={isExiting}>{isExiting ? lastChildren : children}</IsExitingContext>
  );
}

/** Whether the nearest `Presence` is about to unmount the caller. */
export function useIsExiting(): boolean {
  return use(IsExitingContext);
}
