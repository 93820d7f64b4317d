import type { ServerContext } from '../../context';
import { gradeWithModel } from '../../language/grading/grade-with-model';
import { matchAnswer } from '../../language/grading/match-answer';
import type { Verdict } from '../../language/grading/rewrite-task';
import type { GameItem } from './items/game-item';

/** Rejects with a `ProviderError` if a configured language model fails. */
export async function gradeAnswer(
  { providers, workers }: ServerContext,
  item: GameItem,
  answer: string,
): Promise<Verdict> {
  const verdict = matchAnswer(item, answer);
  if (item.game === 'pickNatural') {
    return { isCorrect: verdict?.isCorrect ?? false, reason: null };
  }
  if (verdict) {
    return verdict;
  }
  return providers.languageModel
    ? gradeWithModel(providers.languageModel, item, answer)
    : workers.checker.runTask('gradeRewrite', { task: item, answer });
}
