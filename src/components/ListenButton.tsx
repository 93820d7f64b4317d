import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { useServices } from '@/hooks/useServices';
import { useErrorToast } from '@/hooks/useToast';

import { IconButton } from './IconButton';

/** Reads `text` aloud with the device's voice, until the button or its screen is hidden. */
export function ListenButton({ text }: { text: string }): ReactElement {
  const { speechSynthesizer } = useServices();
  const showErrorToast = useErrorToast();
  useFocusEffect(useCallback(() => speechSynthesizer.stopSpeaking, [speechSynthesizer]));

  return (
    <IconButton
      icon="volume-high-outline"
      label="Listen"
      onPress={() => void speechSynthesizer.speakText(text).catch(showErrorToast)}
    />
  );
}
