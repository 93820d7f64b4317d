import { COIN_REWARDS, type Game } from '@offcuff/domain';
import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CoinBadge } from '@/components/CoinBadge';
import { DockedPanel } from '@/components/DockedPanel';
import { Icon } from '@/components/Icon';
import { SavePhraseButton } from '@/components/SavePhraseButton';
import { Row } from '@/components/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { createNewWord } from './createNewWord';
import { ExampleAnswer } from './ExampleAnswer';
import type { GradedAnswer } from './roundState';

interface AnswerPanelProps {
  game: Game;
  prompt: string;
  gradedAnswer: GradedAnswer;
  isLastItem: boolean;
  onNext(): void;
}

export function AnswerPanel({
  game,
  prompt,
  gradedAnswer,
  isLastItem,
  onNext,
}: AnswerPanelProps): ReactElement {
  const { isCorrect, reason, answer, expectedAnswer, explanation, phrase } = gradedAnswer;
  const { title, color } = describeOutcome(game, gradedAnswer);
  const hasExample = game !== 'pickNatural' && answer.trim() !== expectedAnswer;

  useAnnouncement(`${title}. ${reason ?? explanation}`);

  const actions = (
    <Row>
      <SavePhraseButton
        variant="labeled"
        phrase={createNewWord(game, phrase)}
        style={styles.secondaryAction}
      />
      <Button
        label={isLastItem ? 'Finish' : 'Next'}
        onPress={onNext}
        style={styles.primaryAction}
      />
    </Row>
  );

  return (
    <DockedPanel footer={actions}>
      <Row>
        <AppText role="heading" variant="heading" color={color} style={styles.text}>
          {title}
        </AppText>
        {isCorrect && <CoinBadge coins={COIN_REWARDS.gameItem} isReward />}
      </Row>
      {reason && <AppText>{reason}</AppText>}
      {hasExample && <ExampleAnswer prompt={prompt} expectedAnswer={expectedAnswer} />}
      <AppText color="textSecondary">{explanation}</AppText>
      <Row gap="small">
        <Icon name="bookmark-outline" size={15} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          <AppText variant="label">{phrase.term}</AppText>
          {phrase.definition !== explanation && `: ${phrase.definition}`}
        </AppText>
      </Row>
    </DockedPanel>
  );
}

function describeOutcome(
  game: Game,
  { isCorrect, answer }: GradedAnswer,
): { title: string; color: 'green' | 'red' | 'text' } {
  if (isCorrect) {
    return { title: game === 'pickNatural' ? 'That’s the one' : 'That works', color: 'green' };
  }
  return answer === ''
    ? { title: 'Here’s one way', color: 'text' }
    : { title: 'Not quite', color: 'red' };
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  secondaryAction: { flexShrink: 1 },
  primaryAction: { flexGrow: 1 },
});
