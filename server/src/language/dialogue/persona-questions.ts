import type { Answer } from './analyze-answer';
import { findCues } from './cues';
import type { DialogueContent } from './dialogue-content';
import { findQuestionForm } from './questions';
import { isWord, tokenizeWords } from './tokenize-words';

/** A shorter question, such as `By when?`, leaves out what it is about. */
const MIN_SELF_CONTAINED_WORD_COUNT = 5;
/** Two sentences that share one of these need not share a subject. */
const LIGHT_VERBS = ['be', 'do', 'get', 'go', 'have', 'like', 'make', 'take'];

/** True if a word or two fully answer `question`, as they do `Who have you spoken to?`. */
export function isClosedQuestion(content: DialogueContent, question: string): boolean {
  return findQuestionForm(content, tokenizeWords(question))?.isClosed ?? false;
}

/** True if `question` makes sense after a digression, because nothing in it refers back. */
export function isSelfContained({ vocabulary }: DialogueContent, question: string): boolean {
  const words = tokenizeWords(question).filter(isWord);
  return (
    words.length >= MIN_SELF_CONTAINED_WORD_COUNT &&
    findCues(words, vocabulary.anaphors).length === 0
  );
}

/** True if `answer` holds the kind of fact that `question` asks for, such as a time for `when`. */
export function isAnsweredBy(content: DialogueContent, question: string, answer: Answer): boolean {
  const signal = findQuestionForm(content, tokenizeWords(question))?.answerSignal;
  return signal !== undefined && answer.statesSignal(signal);
}

/** True if `answer` uses a main verb of `probe`, as `It depends on the bank` does `depend`. */
export function isAnticipatedBy(probe: string, { statementTokens }: Answer): boolean {
  return tokenizeWords(probe).some(
    ({ partOfSpeech, lemma }) =>
      partOfSpeech === 'VERB' &&
      !LIGHT_VERBS.includes(lemma) &&
      statementTokens.some((token) => token.lemma === lemma),
  );
}
