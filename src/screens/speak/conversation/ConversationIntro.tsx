import { COIN_REWARDS, CONVERSATION_LIMITS } from '@offcuff/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Persona } from '@/api/personas';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { PersonaPortrait } from '@/components/PersonaPortrait';
import { Column } from '@/components/Stack';
import { SPACING } from '@/theme/tokens';

const REWARD_LABEL = `${CONVERSATION_LIMITS.minRewardedUserTurnCount} turns earn ${COIN_REWARDS.conversation} coins`;

/** Heads the transcript, and scrolls away as it grows. */
export function ConversationIntro({ persona }: { persona: Persona }): ReactElement {
  return (
    <Column gap="small" style={styles.intro}>
      <PersonaPortrait persona={persona} size={72} />
      <AppText variant="caption" color="textSecondary" align="center">
        Talk as you would in real life. Ask questions too, or ask {persona.shortName} to repeat.
      </AppText>
      <View>
        <Badge tint="gold" label={REWARD_LABEL} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', paddingHorizontal: SPACING.large, paddingVertical: SPACING.small },
});
