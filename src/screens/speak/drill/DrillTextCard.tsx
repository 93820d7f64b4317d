import { findWords } from '@offcuff/domain';
import { Fragment, type ReactElement } from 'react';
import { Text, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { createStylesHook } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

import { PlaybackButtons } from '../PlaybackButtons';
import type { Playback } from '../usePlayback';

// Beyond either limit, large text would push the report out of view.
const MIN_HEIGHT_FOR_LARGE_TEXT = 720;
const MAX_LARGE_WORD_COUNT = 25;

interface DrillTextCardProps {
  text: string;
  /** Indexes among the words of `text`, as `findWords` counts them. */
  highlightedWordIndexes: number[];
  playback: Playback;
  isPlaybackDisabled: boolean;
}

export function DrillTextCard({
  text,
  highlightedWordIndexes,
  playback,
  isPlaybackDisabled,
}: DrillTextCardProps): ReactElement {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const words = findWords(text);
  const isCompact =
    height / fontScale < MIN_HEIGHT_FOR_LARGE_TEXT || words.length > MAX_LARGE_WORD_COUNT;
  const highlights = words.filter((_, index) => highlightedWordIndexes.includes(index));

  return (
    <Card style={!isCompact && styles.spaciousCard}>
      {!isCompact && (
        <AppText variant="overline" color="textMuted">
          Listen, then read aloud
        </AppText>
      )}
      <AppText variant="prose" style={!isCompact && styles.largeText}>
        {highlights.map(({ start, end }, index) => (
          <Fragment key={start}>
            {text.slice(highlights[index - 1]?.end ?? 0, start)}
            <Text style={styles.highlight}>{text.slice(start, end)}</Text>
          </Fragment>
        ))}
        {text.slice(highlights.at(-1)?.end)}
      </AppText>
      <PlaybackButtons
        playback={playback}
        utterance={{ id: text, text, audioUrl: null }}
        isDisabled={isPlaybackDisabled}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ tints }) => ({
  spaciousCard: { gap: SPACING.section },
  largeText: { fontSize: 24, lineHeight: 36 },
  highlight: {
    color: tints.gold.foreground,
    backgroundColor: tints.gold.background,
    textDecorationLine: 'underline',
  },
}));
