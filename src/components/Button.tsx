import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { type ColorName, createStylesHook, useColor } from '@/theme/theme';
import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  onFeatured: 'featured',
  destructive: 'red',
  text: 'textSecondary',
  textOnFeatured: 'onFeatured',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** For a button inside a row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers where it would be ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  const spinnerColor = useColor(labelColor);

  return (
    <PressableSurface
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      isFlat={variant === 'text' || variant === 'textOnFeatured'}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {isLoading && <ActivityIndicator color={spinnerColor} />}
      {!isLoading && icon && <Icon name={icon} size={18} color={labelColor} />}
      <AppText variant={isCompact ? 'label' : 'button'} color={labelColor} style={styles.label}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const useStyles = createStylesHook(({ colors, tints }) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.small,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.section },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary, boxShadow: SHADOWS.primary },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: SHADOWS.tile,
  },
  onFeatured: { backgroundColor: colors.onFeatured },
  destructive: { backgroundColor: tints.red.background },
  textOnFeatured: { paddingHorizontal: SPACING.small },
  text: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.small },
}));
