import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { BRAND_COLORS } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

const QUOTATION_MARK_PATH =
  'M32 27a14.5 14.5 0 0 1 15 16c0 14-8 25-21 31l-3.5-5.5c7-4 10.5-8 11.5-12.6A14.5 14.5 0 1 1 32 27z';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={28} fill={useTheme().colors.featured} />
      <Path d={QUOTATION_MARK_PATH} fill={BRAND_COLORS.white} />
      <Path d={QUOTATION_MARK_PATH} fill={BRAND_COLORS.gold} transform="translate(35.5 0)" />
    </Svg>
  );
}
