import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const STEP_MILLISECONDS = 40;
const STEP_FRACTION = 0.2;

/** Returns an integer that rises to `target` in steps. A decrease shows at once. */
export function useCountUp(target: number, initialValue = target): number {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(initialValue);

  useEffect(() => {
    if (isMotionReduced || value === target) {
      return;
    }
    const nextValue = Math.min(target, value + Math.ceil(Math.abs(target - value) * STEP_FRACTION));
    const timeoutId = setTimeout(() => setValue(nextValue), STEP_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  }, [isMotionReduced, target, value]);

  return isMotionReduced ? target : Math.min(value, target);
}
