import { findWords, type WordSpan } from '@offcuff/domain';

import { isCapitalized, matchLetterCase } from '../../text/letter-case';
import { splitSentences } from '../../text/split-sentences';
import type { CheckerItem } from '../checker-item';
import type { HarperLint } from '../harper/harper-linter';
import { type SpellingCandidate, suggestSpelling } from './suggest-spelling';
import { findListedCorrection, isAcceptedSpelling, isPrefixedWord } from './vocabulary';

export const HARPER_SPELLING_RULE = 'SpellCheck';

const CHECKED_WORD = /^[A-Za-z][a-z]{2,23}$/;
/** A word that may be a name or a coinage is corrected only for a slip this small. */
const MAX_DOUBTFUL_DISTANCE = 0.8;
const MIN_DOUBTFUL_WORD_LENGTH = 7;

/** Returns an item for each word that both Harper and our vocabulary reject. Names are skipped. */
export function findSpellingItems(
  paragraph: string,
  lints: HarperLint[],
): CheckerItem[] {
  const rejectedStarts = new Set(
    lints.filter(({ ruleName }) => ruleName === HARPER_SPELLING_RULE).map(({ start }) => start),
  );
  const sentenceStarts = new Set(splitSentences(paragraph).map(({ start }) => start));
  const words = findWords(paragraph);
  const paragraphWords = new Set(words.map(({ text }) => text.toLowerCase()));

  return words.flatMap((word, index) => {
    const lowercase = word.text.toLowerCase();
    if (isCapitalized(word.text) && !sentenceStarts.has(word.start)) return [];
    const listedCorrection = findListedCorrection(lowercase);
    if (listedCorrection) return [createItem(word, listedCorrection)];
    if (!rejectedStarts.has(word.start) || !CHECKED_WORD.test(word.text)) return [];
    if (isAcceptedSpelling(lowercase)) return [];

    const previousWord = words[index - 1]?.text.toLowerCase() ?? '';
    const candidate = suggestSpelling(lowercase, { previousWord, paragraphWords });
    return candidate && isConvincing(candidate, word, words[index + 1])
      ? [createItem(word, candidate.text)]
      : [];
  });
}

function isConvincing(
  candidate: SpellingCandidate,
  { text }: WordSpan,
  nextWord: WordSpan | undefined,
): boolean {
  const isSmallSlip = candidate.distance <= MAX_DOUBTFUL_DISTANCE;
  if (!isCapitalized(text)) return isSmallSlip || !isPrefixedWord(text);
  const continuesAsProse = nextWord !== undefined && !isCapitalized(nextWord.text);
  return isSmallSlip && continuesAsProse && text.length >= MIN_DOUBTFUL_WORD_LENGTH;
}

function createItem(word: WordSpan, correction: string): CheckerItem {
  const suggestion = matchLetterCase(correction, word.text);
  return {
    start: word.start,
    end: word.end,
    suggestion,
    category: 'grammar',
    message: `Check the spelling. Did you mean “${suggestion}”?`,
    ruleId: 'spelling',
    patternId: 'spelling',
    phrase: null,
  };
}
