import type { ReactElement } from 'react';

import { type ColorName, createStylesHook } from '@/theme/theme';
import { MIN_TOUCH_SIZE, RADII, SHADOWS } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

const ICON_COLORS = {
  secondary: 'text',
  primary: 'onPrimary',
  plain: 'textSecondary',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <PressableSurface
      aria-label={label}
      disabled={isDisabled}
      isFlat={variant === 'plain'}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </PressableSurface>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: SHADOWS.tile,
  },
  primary: { backgroundColor: colors.primary, boxShadow: SHADOWS.primary },
}));
