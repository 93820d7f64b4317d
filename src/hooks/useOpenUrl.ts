import { Linking } from 'react-native';

import { useToast } from './useToast';

/** Returns a function that opens a web page in the phone's browser. */
export function useOpenUrl(): (url: string) => void {
  const showToast = useToast();
  return (url) =>
    void Linking.openURL(url).catch(() => showToast({ message: 'That link wouldn’t open.' }));
}
