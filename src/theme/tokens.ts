import type { TextStyle } from 'react-native';

// One family per weight, because Android cannot select a weight within a loaded family.
export const FONTS = {
  regular: 'Inter_400Regular',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  serif: 'Lora_400Regular',
  serifBold: 'Lora_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.extraBold, fontSize: 36, lineHeight: 41, letterSpacing: -1.2 },
  title: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  statistic: { fontFamily: FONTS.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  rowTitle: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  button: { fontFamily: FONTS.bold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  prose: { fontFamily: FONTS.serif, fontSize: 17, lineHeight: 28 },
  proseTitle: { fontFamily: FONTS.serifBold, fontSize: 26, lineHeight: 32 },
} satisfies Record<string, TextStyle>;

export const RADII = { card: 24, tile: 20, input: 18, button: 16, chip: 14, badge: 9 } as const;

export const SPACING = {
  tight: 4,
  small: 8,
  sibling: 10,
  section: 14,
  screen: 16,
  card: 18,
  large: 24,
} as const;

export const SHADOWS = {
  card: '0 6px 14px rgba(15, 23, 42, 0.06)',
  tile: '0 3px 6px rgba(15, 23, 42, 0.05)',
  primary: '0 5px 10px rgba(16, 42, 67, 0.18)',
  pressed: '0 1px 3px rgba(15, 23, 42, 0.05)',
  sheet: '0 -8px 24px rgba(15, 23, 42, 0.14)',
} as const;

export const MIN_TOUCH_SIZE = 44;

export const DURATIONS = { reveal: 220, exit: 180, stagger: 90, fill: 700 } as const;
