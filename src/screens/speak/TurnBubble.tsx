import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ConversationTurn } from '@/api/conversations';
import { AppText } from '@/components/AppText';
import { createStylesHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { PlaybackButtons } from './PlaybackButtons';
import type { Playback } from './usePlayback';

const TAIL_RADIUS = 6;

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
    <PersonaBubble>
      <AppText aria-label={`${personaName}: ${turn.text}`}>{turn.text}</AppText>
      <PlaybackButtons playback={playback} utterance={turn} isDisabled={isPlaybackDisabled} />
    </PersonaBubble>
  );
}

interface UserBubbleProps {
  text: string;
  /** A small line above the text. */
  note?: string;
  /** True until the server has stored the turn. */
  isPending?: boolean;
}

export function UserBubble({ text, note, isPending }: UserBubbleProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.bubble, styles.user, isPending && styles.pending]}>
      {note && (
        <AppText variant="overline" color="onPrimary">
          {note}
        </AppText>
      )}
      <AppText color="onPrimary" aria-label={`You: ${text}`}>
        {text}
      </AppText>
    </View>
  );
}

export function PersonaBubble({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.bubble, styles.persona]}>{children}</View>;
}

const useStyles = createStylesHook(({ colors }) => ({
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: SPACING.section,
    paddingVertical: SPACING.sibling,
    borderRadius: RADII.tile,
  },
  user: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primary,
  },
  pending: { backgroundColor: colors.textSecondary },
  persona: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
