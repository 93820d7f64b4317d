import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { RADII, SHADOWS, SPACING } from '@/theme/tokens';

import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';

interface CardAppearance {
  /** `tile` is smaller, for grids and single rows. `featured` is navy, one per screen. */
  variant?: 'card' | 'tile' | 'featured';
}

export function Card({
  variant = 'card',
  style,
  ...viewProps
}: ViewProps & CardAppearance): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.base, styles[variant], style]} />;
}

export function PressableCard({
  variant = 'card',
  style,
  ...pressableProps
}: PressableSurfaceProps & CardAppearance): ReactElement {
  const styles = useStyles();
  return <PressableSurface {...pressableProps} style={[styles.base, styles[variant], style]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  base: {
    gap: SPACING.sibling,
    padding: SPACING.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  card: { boxShadow: SHADOWS.card },
  tile: { padding: SPACING.section, borderRadius: RADII.tile, boxShadow: SHADOWS.tile },
  featured: {
    borderColor: colors.featured,
    backgroundColor: colors.featured,
    boxShadow: SHADOWS.card,
  },
}));
