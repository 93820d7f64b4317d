import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { PressableSurface } from '@/components/PressableSurface';
import { Row } from '@/components/Stack';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

import { type Playback, SLOW_RATE, type Utterance } from './usePlayback';

interface PlaybackButtonsProps {
  playback: Playback;
  utterance: Utterance;
  isDisabled?: boolean;
}

export function PlaybackButtons({
  playback,
  utterance,
  isDisabled,
}: PlaybackButtonsProps): ReactElement {
  const { activeUtterance, playUtterance, stopPlayback } = playback;
  const isPlaying = activeUtterance?.id === utterance.id;

  return (
    <Row gap="none" style={styles.row}>
      <IconButton
        variant="plain"
        icon={isPlaying ? 'stop-circle-outline' : 'volume-high-outline'}
        label={isPlaying ? 'Stop' : 'Listen'}
        isDisabled={isDisabled}
        onPress={isPlaying ? stopPlayback : () => playUtterance(utterance)}
      />
      <PressableSurface
        isFlat
        aria-label="Listen slowly"
        disabled={isDisabled}
        onPress={() => playUtterance(utterance, SLOW_RATE)}
        style={styles.slowButton}
      >
        <AppText variant="label" color="textSecondary">
          {SLOW_RATE}×
        </AppText>
      </PressableSurface>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch targets reach into the padding around them, so that the icons align with the text.
  row: { marginLeft: -12, marginTop: -SPACING.tight, marginBottom: -SPACING.sibling },
  slowButton: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
