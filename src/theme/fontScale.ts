import { createContext } from 'react';

/** How far text follows the system text size. iOS goes up to 3.57. */
export const MAX_FONT_SCALES = {
  /** The 200% that WCAG asks for. */
  content: 2,
  /** Headers, footers and toasts do not scroll, and would otherwise fill a small screen. */
  bar: 1.35,
} as const;

export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALES.content);
