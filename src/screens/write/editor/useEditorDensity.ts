import { useKeyboardState } from 'react-native-keyboard-controller';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';

/** `minimal` leaves only the text, which is all that fits above the keyboard of a small phone. */
type EditorDensity = 'full' | 'reduced' | 'minimal';

export function useEditorDensity(): EditorDensity {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isShortWindow = useIsShortWindow();
  if (!isKeyboardVisible) {
    return 'full';
  }
  return isShortWindow ? 'minimal' : 'reduced';
}
