import { normalizeAnswer } from './normalize-answer';
import { CORRECT_VERDICT, createRefusal, type RewriteTask, type Verdict } from './rewrite-task';

/** Grades an accepted, empty or unchanged answer. Returns null for one that needs judgement. */
export function matchAnswer(task: RewriteTask, answer: string): Verdict | null {
  const normalizedAnswer = normalizeAnswer(answer);
  if (task.acceptedAnswers.map(normalizeAnswer).includes(normalizedAnswer)) {
    return CORRECT_VERDICT;
  }
  if (normalizedAnswer === '') {
    return createRefusal(null);
  }
  return normalizedAnswer === normalizeAnswer(task.prompt)
    ? createRefusal('The words are the same as before.')
    : null;
}
