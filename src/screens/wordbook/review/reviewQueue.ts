import type { ReviewAnswer } from '@offcuff/domain';

export interface CardAnswer {
  wordId: string;
  answer: ReviewAnswer;
}

/** Returns the cards that are left after `answers`. A forgotten card goes to the end. */
export function listRemainingIds(sessionIds: string[], answers: CardAnswer[]): string[] {
  return answers.reduce((remainingIds, { wordId, answer }) => {
    const otherIds = remainingIds.filter((id) => id !== wordId);
    return answer === 'forgot' ? [...otherIds, wordId] : otherIds;
  }, sessionIds);
}

/** Counts each card once, under its first answer. */
export function countFirstAnswers(answers: CardAnswer[]): Record<ReviewAnswer, number> {
  const counts = { know: 0, unsure: 0, forgot: 0 };
  const countedIds = new Set<string>();
  for (const { wordId, answer } of answers) {
    if (!countedIds.has(wordId)) {
      countedIds.add(wordId);
      counts[answer] += 1;
    }
  }
  return counts;
}
