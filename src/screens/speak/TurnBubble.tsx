import type { ReactElement } from 'react';

import type { ConversationTurn } from '@/api/conversations';
import { AppText } from '@/components/AppText';
import { PartnerBubble, UserBubble } from '@/components/ChatBubble';

import { PlaybackButtons } from './PlaybackButtons';
import type { Playback } from './usePlayback';

interface TurnBubbleProps {
  turn: ConversationTurn;
  personaName: string;
  playback: Playback;
  isPlaybackDisabled?: boolean;
}

export function TurnBubble({
  turn,
  personaName,
  playback,
  isPlaybackDisabled,
}: TurnBubbleProps): ReactElement {
  if (turn.speaker === 'user') {
    return <UserBubble text={turn.text} note={turn.isSample ? 'Sample transcript' : undefined} />;
  }
  return (
    <PartnerBubble>
      <AppText aria-label={`${personaName}: ${turn.text}`}>{turn.text}</AppText>
      <PlaybackButtons playback={playback} utterance={turn} isDisabled={isPlaybackDisabled} />
    </PartnerBubble>
  );
}
