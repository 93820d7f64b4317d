import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_FONT_SCALES, MaxFontScaleContext } from '@/theme/fontScale';
import { createStylesHook } from '@/theme/theme';
import { DURATIONS } from '@/theme/tokens';

import { AppText } from './AppText';
import { DockedPanel } from './DockedPanel';
import { useIsExiting } from './Presence';

interface SheetProps {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A modal sheet, open while it is rendered. The backdrop, a drag and Android's back close it.
 * Render it inside a `Presence`, which lets it slide out.
 */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS drops a modal that opens while another is still animating, and then ignores touches.
      animationType="none"
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Backdrop onPress={onClose} />
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the bottom inset, which the panel already pads.
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top }]}
        >
          <DockedPanel onDismiss={onClose} footer={footer} maxHeightRatio={0.88}>
            <AppText role="heading" variant="statistic">
              {title}
            </AppText>
            {/* A sheet can be opened from inside a `FixedBar`. */}
            <MaxFontScaleContext value={MAX_FONT_SCALES.content}>{children}</MaxFontScaleContext>
          </DockedPanel>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Backdrop({ onPress }: { onPress(): void }): ReactElement {
  const styles = useStyles();
  const isExiting = useIsExiting();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isExiting ? 0 : 1, { duration: DURATIONS.exit }));
  }, [isExiting, opacity]);

  return (
    <Animated.View aria-hidden={isExiting} style={[styles.backdrop, fadeStyle]}>
      <Pressable
        role="button"
        aria-label="Close"
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
}));
