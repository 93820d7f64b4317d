import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** Calls `onReconnect` each time the device comes back online. */
export function useOnReconnect(onReconnect: () => void): void {
  const { connectivity } = useServices();
  const handleChange = useEffectEvent((isOnline: boolean) => {
    if (isOnline) {
      onReconnect();
    }
  });

  useEffect(() => connectivity.subscribe(handleChange), [connectivity]);
}
