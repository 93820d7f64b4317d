import type { Token } from '../text/tokenize';
import type { Answer } from './analyze-answer';
import { findExactCues } from './cues';
import type { DialogueContent } from './dialogue-content';
import { isWord } from './tokenize-words';

/** In a longer turn, "I'm not sure" or "pardon" is part of a real answer. */
const MAX_REMARK_WORD_COUNT = 10;
/** A goodbye is followed at most by a short reason or a wish. */
const MAX_WORD_COUNT_AFTER_FAREWELL = 10;

export type TurnKind =
  | 'unintelligible'
  | 'farewell'
  | 'distress'
  | 'clarificationRequest'
  | 'repeatRequest'
  | 'timeRequest'
  | 'alreadySaid'
  | 'unsure'
  | 'question'
  | 'answer';

/** Returns what the learner's turn does. The first kind that applies wins. */
export function classifyTurn(content: DialogueContent, answer: Answer): TurnKind {
  if (!answer.isIntelligible) {
    return 'unintelligible';
  }
  if (isFarewell(content, answer)) {
    return 'farewell';
  }
  if (answer.statesSignal('distress')) {
    return 'distress';
  }
  if (answer.statementWordCount > MAX_REMARK_WORD_COUNT) {
    return 'answer';
  }
  if (isEchoQuestion(content, answer)) {
    return 'repeatRequest';
  }

  const remarkKinds = [
    'clarificationRequest',
    'repeatRequest',
    'timeRequest',
    'alreadySaid',
  ] as const;
  const remarkKind = remarkKinds.find((signal) => answer.hasSignal(signal));
  if (remarkKind) {
    return remarkKind;
  }
  // "I'm not sure, maybe in March" is an estimate.
  if (answer.statesSignal('unsure') && !answer.statesSignal('guess') && !answer.hasFigure) {
    return 'unsure';
  }
  return isOnlyQuestion(content, answer) ? 'question' : 'answer';
}

/** The cue must end its clause: `I have to go` is a goodbye, and `I have to go to Paris` is not. */
function isFarewell({ signals, vocabulary }: DialogueContent, answer: Answer): boolean {
  const isTrailingWord = ({ normal, partOfSpeech }: Token): boolean =>
    partOfSpeech === 'PROPN' || vocabulary.farewellEndings.includes(normal);
  const opensWithGreeting = findExactCues(answer.tokens, signals.greeting.cues).some(
    ({ startIndex }) => startIndex === 0,
  );
  return (
    !opensWithGreeting &&
    findExactCues(answer.tokens, signals.farewell.cues).some(({ endIndex }) => {
      const laterTokens = answer.tokens.slice(endIndex).filter((token) => !isTrailingWord(token));
      const [nextToken] = laterTokens;
      const endsClause = !nextToken || !isWord(nextToken) || nextToken.partOfSpeech === 'CCONJ';
      return endsClause && laterTokens.filter(isWord).length <= MAX_WORD_COUNT_AFTER_FAREWELL;
    })
  );
}

/** True for `Sorry, what?`. */
function isEchoQuestion({ vocabulary }: DialogueContent, answer: Answer): boolean {
  return answer.questionTokens.length > 0 && consistsOf(answer.tokens, vocabulary.echoWords);
}

function isOnlyQuestion({ vocabulary }: DialogueContent, answer: Answer): boolean {
  return (
    answer.questionTokens.length > 0 && consistsOf(answer.statementTokens, vocabulary.leadInWords)
  );
}

function consistsOf(tokens: Token[], words: string[]): boolean {
  return tokens.filter(isWord).every(({ normal }) => words.includes(normal));
}
