import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onPress`, if given, in place of going back, unless another screen covers the caller's. */
export function useAndroidBackButton(onPress: (() => void) | undefined): void {
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (Platform.OS !== 'android' || !onPress) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      const isFocused = navigation?.isFocused() ?? true;
      if (isFocused) {
        onPress();
      }
      return isFocused;
    });
    return () => subscription.remove();
  }, [navigation, onPress]);
}
