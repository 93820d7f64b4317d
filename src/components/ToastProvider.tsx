import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Toast, ToastContext, ToastVisibilityContext } from '@/hooks/useToast';
import { MAX_FONT_SCALES, MaxFontScaleContext } from '@/theme/fontScale';
import { createStylesHook } from '@/theme/theme';
import { DURATIONS, MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

const VISIBLE_MILLISECONDS = { plain: 3000, withAction: 7000 };
/** A toast takes the place of the header's title, where it hides no content and no Back button. */
const SIDE_INSET = SPACING.screen + MIN_TOUCH_SIZE + SPACING.small;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.action ? VISIBLE_MILLISECONDS.withAction : VISIBLE_MILLISECONDS.plain;
    const timeoutId = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <ToastVisibilityContext value={toast !== null}>{children}</ToastVisibilityContext>
      <MaxFontScaleContext value={MAX_FONT_SCALES.bar}>
        {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
      </MaxFontScaleContext>
    </ToastContext>
  );
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss(): void }): ReactElement {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SPACING.sibling;
  const { message, action } = toast;

  return (
    <Animated.View
      entering={FadeInUp.duration(DURATIONS.reveal)}
      style={[styles.toast, { top, pointerEvents: action ? 'auto' : 'none' }]}
    >
      <AppText
        variant="label"
        color="onPrimary"
        align={action ? undefined : 'center'}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <PressableSurface
          isFlat
          style={styles.action}
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        >
          <AppText variant="label" color="onPrimary" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </PressableSurface>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: SIDE_INSET,
    right: SIDE_INSET,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.primary,
  },
  message: { flex: 1, paddingHorizontal: SPACING.section, paddingVertical: SPACING.tight },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.section,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
