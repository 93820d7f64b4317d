import type { Token } from '../text/tokenize';
import { findCues, findExactCues, getClauseBefore } from './cues';
import type { DialogueContent, QuestionForm } from './dialogue-content';

const SECOND_PERSON_WORDS = ['you', 'your', 'yours', 'yourself'];

export function findQuestionTopic(content: DialogueContent, tokens: Token[]): string | undefined {
  const addressesPersona = findCues(tokens, SECOND_PERSON_WORDS).length > 0;
  return content.topics.find(
    ({ cues, isPersonal }) =>
      (addressesPersona || !isPersonal) && findCues(tokens, cues).length > 0,
  )?.topic;
}

/** Returns the first form whose opening starts a clause of `tokens`. */
export function findQuestionForm(
  content: DialogueContent,
  tokens: Token[],
): QuestionForm | undefined {
  return content.questionForms.find(({ openings }) =>
    findExactCues(tokens, openings).some(
      ({ startIndex }) => getClauseBefore(tokens, startIndex).length === 0,
    ),
  );
}
