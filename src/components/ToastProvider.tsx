import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Toast, ToastContext } from '@/hooks/useToast';
import { createStylesHook } from '@/theme/theme';
import { DURATIONS, MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

const VISIBLE_MILLISECONDS = { plain: 3000, withAction: 7000 };
/** Clears the header's buttons. The bottom of a screen holds its primary action. */
const TOP_OFFSET = 62;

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
      {children}
      {toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss(): void }): ReactElement {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + TOP_OFFSET;
  const { message, action } = toast;

  return (
    <Animated.View
      entering={FadeInUp.duration(DURATIONS.reveal)}
      style={[styles.toast, { top, pointerEvents: action ? 'auto' : 'none' }]}
    >
      <AppText color="onPrimary" style={styles.message}>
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
          <AppText variant="button" color="onPrimary">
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
    left: SPACING.screen,
    right: SPACING.screen,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.featuredTrack,
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.primary,
  },
  message: { flex: 1, paddingHorizontal: SPACING.screen, paddingVertical: 13 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.screen,
  },
}));
