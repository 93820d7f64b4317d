import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { createStylesHook } from '@/theme/theme';
import { DURATIONS, RADII, SHADOWS, SPACING } from '@/theme/tokens';

import { FixedBar } from './FixedBar';
import { useIsExiting } from './Presence';

const DISMISS_DISTANCE = 70;
/** In points per second. A flick dismisses the panel over any distance. */
const DISMISS_VELOCITY = 800;

const ENTRY_TIMING = { duration: DURATIONS.reveal, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: DURATIONS.exit, easing: Easing.in(Easing.quad) };

interface DockedPanelProps {
  /** Called on a drag down and on Android's back button. Without it, the panel has no handle. */
  onDismiss?(): void;
  /** Buttons that stay visible while `children` scroll. */
  footer?: ReactNode;
  /** The largest share of the window's height that the panel takes. */
  maxHeightRatio?: number;
  children: ReactNode;
}

/** A sheet that slides up and leaves the screen above it usable. Pass it as a screen's `panel`. */
export function DockedPanel({
  onDismiss,
  footer,
  maxHeightRatio = 0.55,
  children,
}: DockedPanelProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.section;
  const maxHeight = useWindowDimensions().height * maxHeightRatio;
  const isExiting = useIsExiting();
  const offset = useSharedValue(maxHeight);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(isExiting ? withTiming(maxHeight, EXIT_TIMING) : withTiming(0, ENTRY_TIMING));
  }, [isExiting, maxHeight, offset]);

  useAndroidBackButton(isExiting ? undefined : onDismiss);

  const dragGesture = Gesture.Pan()
    .enabled(onDismiss !== undefined)
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      offset.set(withTiming(0, ENTRY_TIMING));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        onDismiss?.();
      }
    });

  return (
    <Animated.View
      aria-hidden={isExiting}
      onAccessibilityEscape={onDismiss}
      style={[styles.panel, { maxHeight, paddingBottom }, isExiting && styles.exiting, slideStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.handleArea}>
          {onDismiss && <View style={styles.handle} />}
        </View>
      </GestureDetector>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <FixedBar style={styles.footer}>{footer}</FixedBar>}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.card,
    // The line marks the edge in the dark theme, where the shadow cannot be seen.
    boxShadow: `0 -1px 0 ${colors.border}, ${SHADOWS.sheet}`,
  },
  // Out of the layout, so that the screen takes its final shape while the panel slides over it.
  exiting: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  handleArea: { height: 24, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 38, height: 4, borderRadius: 2, backgroundColor: colors.border },
  content: { gap: SPACING.sibling, paddingHorizontal: SPACING.card, paddingBottom: SPACING.small },
  footer: { gap: SPACING.sibling, paddingHorizontal: SPACING.card, paddingTop: SPACING.small },
}));
