import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { PartnerBubble } from '@/components/ChatBubble';
import { IconBox } from '@/components/IconBox';
import { LinkCard } from '@/components/LinkCard';
import { LIST_CONTENT_STYLE } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { SPACING } from '@/theme/tokens';

const STARTER_QUESTIONS = [
  { text: 'What should I practise first?', icon: 'compass-outline', tint: 'blue' },
  { text: 'I have an interview next week.', icon: 'briefcase-outline', tint: 'red' },
  { text: 'What does “push back” mean?', icon: 'book-outline', tint: 'gold' },
  { text: 'Can I say “I am agree”?', icon: 'checkmark-done-outline', tint: 'green' },
] as const;

export function CoachWelcome({ onAsk }: { onAsk(text: string): void }): ReactElement {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <PartnerBubble>
        <AppText>
          Hello! I follow what you write, say and save here, so I can tell you what to work on. I
          can also explain a phrase, check a sentence or help you get ready for a big day.
        </AppText>
      </PartnerBubble>
      <SectionHeading title="Try asking" />
      {STARTER_QUESTIONS.map(({ text, icon, tint }) => (
        <LinkCard
          key={text}
          title={text}
          leading={<IconBox icon={icon} tint={tint} />}
          onPress={() => onAsk(text)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...LIST_CONTENT_STYLE, gap: SPACING.sibling },
});
