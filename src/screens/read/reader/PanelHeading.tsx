import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { useServices } from '@/hooks/useServices';

interface PanelHeadingProps {
  title: string;
  caption?: string;
  /** Adds a button that reads this text aloud. */
  spokenText?: string;
  onClose(): void;
}

export function PanelHeading({
  title,
  caption,
  spokenText,
  onClose,
}: PanelHeadingProps): ReactElement {
  const { speechSynthesizer } = useServices();
  // A docked panel takes no focus, so a screen reader would not notice that it opened.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  useEffect(() => () => speechSynthesizer.stopSpeaking(), [speechSynthesizer]);

  return (
    <Row gap="tight">
      <Column gap="none" isFlexible>
        <AppText role="heading" variant="statistic">
          {title}
        </AppText>
        {caption ? (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        ) : null}
      </Column>
      {spokenText && (
        <IconButton
          icon="volume-medium-outline"
          label="Listen"
          onPress={() => void speechSynthesizer.speakText(spokenText)}
        />
      )}
      <IconButton variant="plain" icon="close" label="Close" onPress={onClose} />
    </Row>
  );
}
