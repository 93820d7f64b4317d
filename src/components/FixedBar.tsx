import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { MAX_FONT_SCALES, MaxFontScaleContext } from '@/theme/fontScale';

/** A header or footer that does not scroll. Its text grows less, as in the system's own bars. */
export function FixedBar(viewProps: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALES.bar}>
      <View {...viewProps} />
    </MaxFontScaleContext>
  );
}
