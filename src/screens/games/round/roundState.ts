import { COIN_REWARDS } from '@offcuff/domain';

import type { AnswerResult } from '@/api/games';

export interface GradedAnswer extends AnswerResult {
  itemId: string;
  /** Empty when the learner asked to see the answer. */
  answer: string;
}

export function countCorrectAnswers(answers: GradedAnswer[]): number {
  return answers.filter(({ isCorrect }) => isCorrect).length;
}

/** Does not add up `coinsEarned`, which is 0 for a request that was retried after a lost reply. */
export function calculateRoundCoins(answers: GradedAnswer[]): number {
  return countCorrectAnswers(answers) * COIN_REWARDS.gameItem;
}
