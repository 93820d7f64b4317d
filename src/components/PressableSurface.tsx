import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { SHADOWS } from '@/theme/tokens';

export interface PressableSurfaceProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  /** For a surface with no background, which dims when pressed instead of losing its shadow. */
  isFlat?: boolean;
  children: ReactNode;
}

/** The base of every control. Pressable holds the pressed state long enough to show a short tap. */
export function PressableSurface({
  style,
  isFlat,
  ...pressableProps
}: PressableSurfaceProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && (isFlat ? styles.pressedFlat : styles.pressed),
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { transform: [{ translateY: 1.5 }], boxShadow: SHADOWS.pressed, opacity: 0.92 },
  pressedFlat: { opacity: 0.55 },
  disabled: { opacity: 0.45 },
});
