import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ExampleText } from '@/components/ExampleText';
import { ListenButton } from '@/components/ListenButton';
import { Reveal } from '@/components/Reveal';
import { Row } from '@/components/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { WordEntry } from '@/stores/wordEntry';
import { DURATIONS, SPACING } from '@/theme/tokens';
import { capitalizeText } from '@/wording/capitalizeText';

import { StatusBadge } from '../StatusBadge';
import { TermHeading } from '../TermHeading';
import { describeSource, NO_DEFINITION_TEXT } from '../wordbookWording';

const MAX_LARGE_DEFINITION_LENGTH = 90;

interface FlashcardProps {
  card: WordEntry;
  isRevealed: boolean;
  onReveal(): void;
}

export function Flashcard({ card, isRevealed, onReveal }: FlashcardProps): ReactElement {
  useAnnouncement(card.term);

  return (
    <Reveal style={styles.card}>
      <Card style={styles.card}>
        <Row style={styles.topRow}>
          <StatusBadge status={card.status} />
          <ListenButton text={card.term} />
        </Row>
        {/* Screen readers read the text as it is, and reveal with the "Show answer" button. */}
        <Pressable accessible={false} onPress={onReveal} style={styles.face}>
          <Animated.View layout={LinearTransition.duration(DURATIONS.reveal)}>
            <TermHeading term={card.term} align="center" />
          </Animated.View>
          {isRevealed && <CardAnswerText card={card} />}
        </Pressable>
        <AppText variant="caption" color="textSecondary" align="center" numberOfLines={2}>
          {isRevealed ? describeSource(card) : 'Recall the meaning, then tap the card'}
        </AppText>
      </Card>
    </Reveal>
  );
}

function CardAnswerText({ card }: { card: WordEntry }): ReactElement {
  const { term, definition, example } = card;
  const isLong = definition.length > MAX_LARGE_DEFINITION_LENGTH;
  const meaning = capitalizeText(definition) || NO_DEFINITION_TEXT;
  useAnnouncement(meaning);

  return (
    <Reveal style={styles.answer}>
      <Divider />
      <AppText
        variant={isLong ? 'body' : 'rowTitle'}
        color={definition ? 'text' : 'textMuted'}
        align="center"
        style={!isLong && styles.largeDefinition}
      >
        {meaning}
      </AppText>
      {example !== '' && <ExampleText sentence={example} term={term} align="center" />}
    </Reveal>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  topRow: { justifyContent: 'space-between' },
  face: { flexGrow: 1, justifyContent: 'center', gap: SPACING.section },
  answer: { gap: SPACING.section },
  largeDefinition: { fontSize: 20, lineHeight: 28 },
});
