import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TurnTips } from '@/api/conversations';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { SPACING } from '@/theme/tokens';
import { formatCount } from '@/wording/formatCount';

import { AddPhraseButton, type PhraseSource } from './AddPhraseButton';
import { PaceMeter } from './PaceMeter';
import { StressTipRow, TipRow } from './TipRow';
import type { Playback } from './usePlayback';

interface TipsCardProps {
  tips: TurnTips;
  source: PhraseSource;
  playback: Playback;
  isPlaybackDisabled?: boolean;
  /** Shows only the first row until the learner expands it, where space is short. */
  isCollapsible?: boolean;
}

export function TipsCard({
  tips,
  source,
  playback,
  isPlaybackDisabled,
  isCollapsible = false,
}: TipsCardProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const { wpm, stress, naturalWording } = tips;
  const [firstRow, ...otherRows] = [
    wpm !== null && <FluencyRow key="fluency" wpm={wpm} tips={tips} />,
    naturalWording && (
      <TipRow
        key="wording"
        label="More natural"
        text={naturalWording.sentence}
        emphasis={naturalWording.suggestion}
      >
        {naturalWording.phrase && (
          <AddPhraseButton variant="plain" phrase={naturalWording.phrase} source={source} />
        )}
      </TipRow>
    ),
    stress && (
      <StressTipRow
        key="stress"
        label={stress.isFromAudio ? 'Check the stress' : 'Often mis-stressed'}
        stress={stress}
        isDisabled={isPlaybackDisabled}
        onListen={playback.speakText}
      />
    ),
  ].filter(Boolean);

  // A typed turn has no pace, so it may have nothing to show.
  if (!firstRow) {
    return null;
  }
  const hasOtherRows = otherRows.length > 0;
  return (
    <Card role="group" aria-label="Tips" variant="tile" style={styles.card}>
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

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
  toggle: { marginRight: -SPACING.sibling, marginVertical: -SPACING.small },
});
