import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` when it changes, unless another screen covers the caller's.
 * `aria-live` does so only on Android.
 */
export function useAnnouncement(message: string | undefined): void {
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (message && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
