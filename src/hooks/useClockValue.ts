import { useEffect, useState } from 'react';

import type { Clock } from '@/platform/services';

import { useServices } from './useServices';

const UPDATE_INTERVAL_MILLISECONDS = 60_000;

/** Returns `readValue(clock)`, read again every minute and when the app returns to the front. */
export function useClockValue<Value extends string | number>(
  readValue: (clock: Clock) => Value,
): Value {
  const { clock, appLifecycle } = useServices();
  const [value, setValue] = useState(() => readValue(clock));

  useEffect(() => {
    const updateValue = (): void => setValue(readValue(clock));
    const intervalId = setInterval(updateValue, UPDATE_INTERVAL_MILLISECONDS);
    const unsubscribe = appLifecycle.subscribe(updateValue);
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [appLifecycle, clock, readValue]);

  return value;
}
