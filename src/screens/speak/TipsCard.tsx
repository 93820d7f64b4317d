import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { TurnTips } from '@/api/conversations';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { createStylesHook } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';
import { formatCount } from '@/wording/formatCount';

import type { PhraseSource } from './AddPhraseButton';
import { PaceMeter } from './PaceMeter';
import { StressTipRow } from './TipRow';
import type { Playback } from './usePlayback';
import { WordingRows } from './WordingRows';

interface TipsCardProps {
  tips: TurnTips;
  source: PhraseSource;
  playback: Playback;
  isPlaybackDisabled?: boolean;
  /**
   * `live` shows one correction. `collapsible` also shows only its first row until it is expanded.
   * `review` sits under its turn in a transcript, with every corrected sentence.
   */
  layout: 'live' | 'collapsible' | 'review';
}

export function TipsCard({
  tips,
  source,
  playback,
  isPlaybackDisabled,
  layout,
}: TipsCardProps): ReactElement | null {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const { wpm, stress, naturalWording, otherWordings = [] } = tips;
  const isCollapsible = layout === 'collapsible';

  const fluencyRow = wpm !== null && <FluencyRow key="fluency" wpm={wpm} tips={tips} />;
  const wordingRow = naturalWording && (
    <WordingRows
      key="wording"
      wordings={[naturalWording, ...otherWordings]}
      showsAll={layout === 'review'}
      source={source}
    />
  );
  const stressRow = stress && (
    <StressTipRow
      key="stress"
      label={stress.isFromAudio ? 'Check the stress' : 'Often mis-stressed'}
      stress={stress}
      isDisabled={isPlaybackDisabled}
      onListen={playback.speakText}
    />
  );
  // Where only one row shows, a correction matters more than the pace.
  const rows = isCollapsible ? [wordingRow, fluencyRow] : [fluencyRow, wordingRow];
  const [firstRow, ...otherRows] = [...rows, stressRow].filter(Boolean);

  // A typed turn has no pace, so it may have nothing to show.
  if (!firstRow) {
    return null;
  }
  const hasOtherRows = otherRows.length > 0;
  return (
    <Card
      role="group"
      aria-label="Tips"
      variant="tile"
      style={[styles.card, layout === 'review' && styles.review]}
    >
      <Row gap="tight">
        <Column isFlexible>{firstRow}</Column>
        {isCollapsible && hasOtherRows && (
          <View style={styles.toggle}>
            <IconButton
              variant="plain"
              icon={isExpanded ? 'chevron-down' : 'chevron-up'}
              label={isExpanded ? 'Hide tips' : `Show ${formatCount(otherRows.length, 'more tip')}`}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </View>
        )}
      </Row>
      {hasOtherRows && (isExpanded || !isCollapsible) && (
        <>
          <Divider />
          {otherRows}
        </>
      )}
    </Card>
  );
}

function FluencyRow({ wpm, tips }: { wpm: number; tips: TurnTips }): ReactElement {
  const { fillerCount, isSample } = tips;

  return (
    <Row>
      <PaceMeter wpm={wpm} isSample={isSample} />
      <Badge
        tint={fillerCount === 0 ? 'green' : 'gold'}
        label={fillerCount === 0 ? 'No fillers' : formatCount(fillerCount, 'filler')}
      />
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { gap: SPACING.small },
  // On the learner's side, and flat, so that it does not read as the persona's reply.
  review: {
    marginLeft: '10%',
    marginTop: -SPACING.small,
    backgroundColor: colors.panel,
    boxShadow: [],
  },
  toggle: { marginRight: -SPACING.sibling, marginVertical: -SPACING.small },
}));
