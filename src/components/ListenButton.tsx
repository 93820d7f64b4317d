import { type ReactElement, useEffect } from 'react';

import { useServices } from '@/hooks/useServices';

import { IconButton } from './IconButton';

/** Reads `text` aloud with the device's voice, until the button is unmounted. */
export function ListenButton({ text }: { text: string }): ReactElement {
  const { speechSynthesizer } = useServices();
  useEffect(() => () => speechSynthesizer.stopSpeaking(), [speechSynthesizer]);

  return (
    <IconButton
      icon="volume-medium-outline"
      label="Listen"
      onPress={() => void speechSynthesizer.speakText(text)}
    />
  );
}
