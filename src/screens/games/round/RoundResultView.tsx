import type { Game } from '@offcuff/domain';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CoinBadge } from '@/components/CoinBadge';
import { Divider } from '@/components/Divider';
import { ExampleText } from '@/components/ExampleText';
import { Reveal } from '@/components/Reveal';
import { SavePhraseButton } from '@/components/SavePhraseButton';
import { ScrollScreen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column, Row } from '@/components/Stack';
import { SPACING } from '@/theme/tokens';
import { GAME_LABELS } from '@/wording/labels';

import { createNewWord } from './createNewWord';
import { OutcomeIcon } from './OutcomeIcon';
import { calculateRoundCoins, countCorrectAnswers, type GradedAnswer } from './roundState';

interface RoundResultViewProps {
  game: Game;
  answers: GradedAnswer[];
  onRestart(): void;
}

export function RoundResultView({ game, answers, onRestart }: RoundResultViewProps): ReactElement {
  const navigation = useNavigation();
  const correctCount = countCorrectAnswers(answers);
  const footer = (
    <Row>
      <Button label="Done" variant="secondary" onPress={navigation.goBack} style={styles.done} />
      <Button label="Play again" onPress={onRestart} style={styles.playAgain} />
    </Row>
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title="Round complete" leadingAction="close" />}
      footer={footer}
    >
      <Reveal>
        <Card variant="featured">
          <AppText variant="overline" color="onFeaturedAccent">
            {GAME_LABELS[game]}
          </AppText>
          <Row isWrapping style={styles.score}>
            <AppText role="heading" variant="display" color="onFeatured">
              {`${correctCount} of ${answers.length} right`}
            </AppText>
            {correctCount > 0 && <CoinBadge coins={calculateRoundCoins(answers)} isReward />}
          </Row>
          <AppText color="onFeaturedSecondary">
            {describeScore(correctCount, answers.length)}
          </AppText>
        </Card>
      </Reveal>
      <Reveal order={1}>
        <Card>
          <AppText role="heading" variant="heading">
            Phrases to keep
          </AppText>
          {answers.map((answer, index) => (
            <Fragment key={answer.itemId}>
              {index > 0 && <Divider />}
              <RecapRow game={game} answer={answer} />
            </Fragment>
          ))}
        </Card>
      </Reveal>
    </ScrollScreen>
  );
}

function RecapRow({ game, answer }: { game: Game; answer: GradedAnswer }): ReactElement {
  const { term, example } = answer.phrase;

  return (
    <Column gap="none">
      <Row gap="small" style={styles.recapHeading}>
        <OutcomeIcon isCorrect={answer.isCorrect} />
        <AppText variant="rowTitle" style={styles.term}>
          {term}
        </AppText>
        <SavePhraseButton variant="plain" phrase={createNewWord(game, answer.phrase)} />
      </Row>
      <ExampleText sentence={example} term={term} />
    </Column>
  );
}

function describeScore(correctCount: number, itemCount: number): string {
  if (correctCount === itemCount) {
    return 'A perfect round. You sound like a natural.';
  }
  return correctCount > itemCount / 2
    ? 'Nicely done. Save the ones that you missed.'
    : 'Those were tricky. Save them, and they’ll come back in your reviews.';
}

const styles = StyleSheet.create({
  score: { justifyContent: 'space-between' },
  recapHeading: { marginTop: -SPACING.small, marginRight: -SPACING.sibling },
  term: { flex: 1 },
  done: { flexGrow: 1 },
  playAgain: { flexGrow: 2 },
});
