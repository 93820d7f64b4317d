import 'react-native-get-random-values';

import { createCrashlyticsReporter } from '@/platform/crashlyticsReporter';
import { createDeviceServices } from '@/platform/deviceServices';
import { registerApp } from '@/registerApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the server address at build time');
}

registerApp({ ...createDeviceServices(), apiUrl, crashReporter: createCrashlyticsReporter() });
