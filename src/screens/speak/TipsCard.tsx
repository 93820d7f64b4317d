import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { TurnTips } from '@/api/conversations';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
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

/** A typed turn has no pace, so it may have nothing to show. */
export function hasVisibleTips({ wpm, stress, naturalWording }: TurnTips): boolean {
  return wpm !== null || stress !== null || naturalWording !== null;
}

export function TipsCard({
  tips,
  source,
  playback,
  isPlaybackDisabled,
  isCollapsible = false,
}: TipsCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { wpm, stress, naturalWording } = tips;
  const noteCount = [stress, naturalWording].filter(Boolean).length;
  const areNotesShown = noteCount > 0 && (!isCollapsible || isExpanded);
  const hasToggle = isCollapsible && noteCount > 0;
  const hasFirstRow = wpm !== null || hasToggle;

  return (
    <Card role="group" aria-label="Tips" variant="tile" style={styles.card}>
      {hasFirstRow && (
        <Row gap="small" style={hasToggle && styles.toggleRow}>
          {wpm === null ? (
            <AppText variant="label" style={styles.title}>
              {formatCount(noteCount, 'tip')} for your last answer
            </AppText>
          ) : (
            <FluencySummary wpm={wpm} tips={tips} />
          )}
          {hasToggle && (
            <IconButton
              variant="plain"
              icon={isExpanded ? 'chevron-down' : 'chevron-up'}
              label={isExpanded ? 'Hide tips' : `Show ${formatCount(noteCount, 'tip')}`}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </Row>
      )}
      {hasFirstRow && areNotesShown && <Divider />}
      {areNotesShown && naturalWording && (
        <TipRow
          label="More natural"
          text={naturalWording.sentence}
          emphasis={naturalWording.suggestion}
        >
          {naturalWording.phrase && (
            <AddPhraseButton variant="plain" phrase={naturalWording.phrase} source={source} />
          )}
        </TipRow>
      )}
      {areNotesShown && stress && (
        <StressTipRow
          label={stress.isFromAudio ? 'Check the stress' : 'Often mis-stressed'}
          stress={stress}
          isDisabled={isPlaybackDisabled}
          onListen={playback.speakText}
        />
      )}
    </Card>
  );
}

function FluencySummary({ wpm, tips }: { wpm: number; tips: TurnTips }): ReactElement {
  const { fillerCount, isSample } = tips;

  return (
    <>
      <PaceMeter wpm={wpm} isSample={isSample} />
      <Badge
        tint={fillerCount === 0 ? 'green' : 'gold'}
        label={fillerCount === 0 ? 'No fillers' : formatCount(fillerCount, 'filler')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small },
  toggleRow: { marginRight: -SPACING.sibling, marginVertical: -SPACING.small },
  title: { flex: 1 },
});
