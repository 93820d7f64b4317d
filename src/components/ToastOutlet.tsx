import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, use } from 'react';

import { type Toast, useToast, VisibleToastContext } from '@/hooks/useToast';
import { createStylesHook } from '@/theme/theme';
import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { FixedBar } from './FixedBar';
import { PressableSurface } from './PressableSurface';
import { Reveal } from './Reveal';

/** Gives the toast a row of its own in a screen's layout, so that it covers no control. */
export function ToastOutlet(): ReactElement | null {
  const toast = use(VisibleToastContext);
  return toast && <ToastRow key={toast.message} toast={toast} />;
}

function ToastRow({ toast: { message, action } }: { toast: Toast }): ReactElement | null {
  const styles = useStyles();
  const showToast = useToast();

  if (!useIsFocused()) {
    return null;
  }
  return (
    <Reveal>
      <FixedBar style={styles.toast}>
        <AppText color="onFeatured" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <PressableSurface
            isFlat
            style={styles.action}
            onPress={() => {
              showToast(null);
              action.onPress();
            }}
          >
            <AppText variant="button" color="onFeaturedAccent">
              {action.label}
            </AppText>
          </PressableSurface>
        )}
      </FixedBar>
    </Reveal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.screen,
    marginVertical: SPACING.small,
    borderRadius: RADII.badge,
    backgroundColor: colors.featured,
    boxShadow: SHADOWS.card,
  },
  message: { flex: 1, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.small },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.screen,
  },
}));
