import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

import type { Appearance, NativeAppearance } from '@/platform/services';
import type { UserScope } from '@/stores/userScope';

const SIGNED_OUT_STORE = createStore<Appearance>(() => 'system');

/** Returns the signed-in user's appearance, and keeps the native color scheme equal to it. */
export function useAppliedAppearance(
  userScope: UserScope | null,
  nativeAppearance: NativeAppearance,
): Appearance {
  const appearance = useStore(userScope?.appearance.store ?? SIGNED_OUT_STORE);
  useEffect(() => nativeAppearance.setAppearance(appearance), [nativeAppearance, appearance]);
  return appearance;
}
