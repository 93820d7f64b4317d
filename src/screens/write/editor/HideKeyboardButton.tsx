import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { IconButton } from '@/components/IconButton';

/** An iPhone's keyboard has no key that hides it, and the editor leaves no space to tap outside. */
export function HideKeyboardButton(): ReactElement | null {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return isKeyboardVisible ? (
    <IconButton icon="chevron-down" label="Hide keyboard" onPress={Keyboard.dismiss} />
  ) : null;
}
