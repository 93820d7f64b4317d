import { shuffleItems } from '../../collections/shuffle-items';
import type { Verdict } from '../../language/grading/rewrite-task';
import type { AnswerResult, ItemView } from './schemas';
import type { RoundItem } from './tables';

/** Returns what the learner may see before answering. */
export function createItemView(item: RoundItem): ItemView {
  const { id, game, situation, prompt, targetTone, source, origin } = item;
  const options =
    game === 'pickNatural'
      ? shuffleItems([...item.acceptedAnswers, ...item.distractors])
      : undefined;
  return { id, situation, prompt, options, targetTone, source, origin };
}

export function createAnswerResult(
  item: RoundItem,
  verdict: Verdict,
  coinsEarned: number,
): AnswerResult {
  return {
    ...verdict,
    expectedAnswer: item.acceptedAnswers[0],
    explanation: item.explanation,
    phrase: { ...item.phrase, example: item.exampleSentence },
    coinsEarned,
  };
}
