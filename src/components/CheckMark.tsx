import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, useColor } from '@/theme/theme';

/** Decorative, and heavier than the icon font's check mark, to match the rings. */
export function CheckMark({ size, color }: { size: number; color: ColorName }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M5 12.5 L10 17.5 L19 7"
        fill="none"
        stroke={useColor(color)}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
