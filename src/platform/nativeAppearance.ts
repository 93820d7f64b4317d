import { Appearance } from 'react-native';

import type { NativeAppearance } from './services';

export const nativeAppearance: NativeAppearance = {
  setAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
};
