import type { Comparison } from './comparison';
import { containsWords } from './normalize-answer';
import type { ParsedSentence } from './sentence/parse-sentence';
import { joinWords } from './sentence/word';

const DETERMINER = /\b(?:an?|the|one|this|that|my|our|your)\b/g;

/** Refuses a fix that keeps the faulty words, or changes only a determiner among them. */
export function checkFault(comparison: Comparison): string | null {
  const { task, answerText } = comparison;
  const remainingFault = task.faults.find(
    (fault) =>
      containsWords(answerText, fault) &&
      !task.acceptedAnswers.some((acceptedAnswer) => containsWords(acceptedAnswer, fault)),
  );
  const fault =
    remainingFault ?? (hasOnlyOtherDeterminers(comparison) ? task.faults[0] : undefined);
  return fault && !task.targetTone ? `“${fault}” still needs to change.` : null;
}

function hasOnlyOtherDeterminers({ answer, prompt, acceptedAnswers }: Comparison): boolean {
  const isLikePrompt = (sentence: ParsedSentence): boolean =>
    maskDeterminers(sentence) === maskDeterminers(prompt);
  return isLikePrompt(answer) && !acceptedAnswers.some(isLikePrompt);
}

function maskDeterminers({ words }: ParsedSentence): string {
  return joinWords(words).replace(DETERMINER, '_');
}
