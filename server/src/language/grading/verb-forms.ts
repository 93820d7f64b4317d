import { conjugateVerb } from '../text/inflection';
import type { Token } from '../text/tokenize';
import { GRADING_WORDS } from './grading-words';

const NEVER_BEFORE_BASE_FORM = /\b(?:am|are|was|were|be|been|would like)$/;
const CONDITION_WORDS = ['if', 'when', 'unless', 'until'];
/** How far `will` may be from its condition word: `if the plan will`. */
const MAX_CONDITION_DISTANCE = 3;

/**
 * Returns whether a verb has a form that the words before it rule out. This is stricter than the
 * checker, which must not raise a false alarm in a long text of any kind.
 */
export function hasWrongVerbForm(sentenceTokens: Token[]): boolean {
  const tokens = sentenceTokens.filter(({ normal }) => normal !== 'not');
  return tokens.some((token, index) => {
    const precedingWords = tokens.slice(0, index).map(({ normal }) => normal);
    return (
      isInflectedForBase(token, precedingWords) ||
      isBareVerb(token, precedingWords) ||
      isWillInCondition(token, precedingWords)
    );
  });
}

function isInflectedForBase(
  { normal, lemma, partOfSpeech }: Token,
  precedingWords: string[],
): boolean {
  const [previousWord = '', earlierWord = ''] = precedingWords.toReversed();
  if (partOfSpeech !== 'VERB' || normal === lemma) {
    return false;
  }
  return previousWord === 'to'
    ? !GRADING_WORDS.beforePrepositionTo.has(earlierWord)
    : GRADING_WORDS.auxiliaries.has(previousWord);
}

/** `I am appreciate`, `I would like reserve`. */
function isBareVerb({ normal, lemma, partOfSpeech }: Token, precedingWords: string[]): boolean {
  return (
    partOfSpeech === 'VERB' &&
    normal === lemma &&
    conjugateVerb(lemma).participle !== lemma &&
    NEVER_BEFORE_BASE_FORM.test(precedingWords.join(' '))
  );
}

function isWillInCondition({ normal }: Token, precedingWords: string[]): boolean {
  const conditionIndex = precedingWords.findLastIndex((word) => CONDITION_WORDS.includes(word));
  const distance = precedingWords.length - conditionIndex;
  return (
    normal === 'will' &&
    conditionIndex > 0 &&
    distance > 1 &&
    distance <= MAX_CONDITION_DISTANCE &&
    !GRADING_WORDS.beforeQuestion.has(precedingWords[conditionIndex - 1] ?? '')
  );
}
