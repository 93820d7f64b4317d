import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { AppText } from './AppText';

const TAIL_RADIUS = 6;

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

export function PartnerBubble({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.bubble, styles.partner]}>{children}</View>;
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
  partner: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: TAIL_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
