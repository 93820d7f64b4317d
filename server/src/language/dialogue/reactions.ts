import { type Answer, isFigure } from './analyze-answer';
import { findAffirmedCues } from './cues';
import type { DialogueContent } from './dialogue-content';
import type { DialogueState } from './dialogue-state';
import { isStoryElement } from './follow-ups';
import type { LineKind } from './persona-definitions';

const MIN_DETAILED_WORD_COUNT = 25;
const YEAR = /^(?:19|20)\d\d$/;

/** Returns the kind of line that suits `answer`. Without clear evidence it is `neutral`. */
export function chooseReaction(
  content: DialogueContent,
  { followUpKinds, plannedQuestion }: DialogueState,
  answer: Answer,
): LineKind {
  // The feelings in a story belong to the past, and call for neither sympathy nor delight.
  const sentiment = isStoryElement(plannedQuestion?.expects)
    ? undefined
    : findSentiment(content, answer);
  if (sentiment) {
    return sentiment;
  }
  if (answer.statesSignal('greeting')) {
    return 'greeting';
  }
  if ((followUpKinds.at(-1) ?? plannedQuestion?.expects) === 'figure' && answer.hasFigure) {
    return 'figure';
  }
  if (isDetailed(answer)) {
    return 'detailed';
  }
  return answer.isConcrete && answer.statesSignal('cause') ? 'reasoned' : 'neutral';
}

/** The words after the last `but` carry the speaker's point. */
function findSentiment(
  { signals }: DialogueContent,
  { statementTokens }: Answer,
): 'positive' | 'negative' | undefined {
  const point = statementTokens.slice(
    statementTokens.findLastIndex(({ normal }) => normal === 'but') + 1,
  );
  const sentiments = (['positive', 'negative'] as const).filter(
    (sentiment) => findAffirmedCues(point, signals[sentiment].cues).length > 0,
  );
  return sentiments.length === 1 ? sentiments[0] : undefined;
}

/** Length alone earns no praise: the answer must tell of an event, with a quantity or a gain. */
function isDetailed(answer: Answer): boolean {
  const hasQuantity = answer.statementTokens.some(
    (token) => isFigure(token) && !YEAR.test(token.text),
  );
  return (
    answer.statementWordCount >= MIN_DETAILED_WORD_COUNT &&
    answer.isNarrative &&
    (hasQuantity || answer.statesSignal('improvement')) &&
    !answer.statesSignal('unsure') &&
    !answer.statesSignal('negative')
  );
}
