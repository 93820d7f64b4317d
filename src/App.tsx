import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';

import { AppProviders } from '@/AppProviders';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { Services } from '@/platform/services';
import { FONT_ASSETS } from '@/theme/fonts';

export function App({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  return (
    <AppProviders services={services}>
      {services.microphone.streamHost}
      {(areFontsLoaded || fontError !== null) && <AppNavigator />}
    </AppProviders>
  );
}
