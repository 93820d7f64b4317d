import { findWords, type WordSpan } from '@offcuff/domain';

import { isCapitalized, matchLetterCase } from '../../text/letter-case';
import { splitSentences } from '../../text/split-sentences';
import type { CheckerItem } from '../checker-item';
import type { DictionaryLookup } from './harper-dictionary';
import { isCertain, isEvident, mayBeIntended, type Misspelling } from './misspelling';
import type { SpellingCandidate, SpellingContext } from './score-candidate';
import { suggestSpelling } from './suggest-spelling';
import { findListedCorrection, isAcceptedSpelling } from './vocabulary';

const CHECKED_WORD = /^[A-Za-z][a-z]{2,23}$/;

/**
 * Returns an item for each word that both our vocabulary and `isKnownWord` reject. A doubtful
 * correction is offered only in a paragraph that also has an evident misspelling.
 */
export async function findSpellingItems(
  paragraph: string,
  isKnownWord: DictionaryLookup,
): Promise<CheckerItem[]> {
  const misspellings = findMisspellings(paragraph).filter((word) => !mayBeIntended(word));
  if (!misspellings.some(isEvident)) {
    return [];
  }

  const unknownWords: (Misspelling & WordSpan)[] = [];
  for (const word of misspellings) {
    if (isCertain(word) || !(await isKnownWord(word.text.toLowerCase()))) {
      unknownWords.push(word);
    }
  }
  return unknownWords.some(isEvident) ? unknownWords.map(createItem) : [];
}

function findMisspellings(paragraph: string): (Misspelling & WordSpan)[] {
  const sentenceStarts = new Set(splitSentences(paragraph).map(({ start }) => start));
  const words = findWords(paragraph);
  const paragraphWords = new Set(words.map(({ text }) => text.toLowerCase()));
  const isName = (word: WordSpan | undefined): boolean =>
    word !== undefined &&
    word.text !== 'I' &&
    isCapitalized(word.text) &&
    !sentenceStarts.has(word.start);

  return words.flatMap((word, index) => {
    if (isName(word) || /.\p{Lu}/u.test(word.text)) {
      return [];
    }
    const previousWord = words[index - 1]?.text.toLowerCase() ?? '';
    const candidate = findCorrection(word.text, { previousWord, paragraphWords });
    if (!candidate) {
      return [];
    }
    const followsName = isName(words[index - 1]);
    return [{ ...word, candidate, followsName, precedesName: isName(words[index + 1]) }];
  });
}

function findCorrection(word: string, context: SpellingContext): SpellingCandidate | undefined {
  const lowercase = word.toLowerCase();
  const listedCorrection = findListedCorrection(lowercase);
  if (listedCorrection) {
    return { text: listedCorrection, distance: 0 };
  }
  const isSuspect = CHECKED_WORD.test(word) && !isAcceptedSpelling(lowercase);
  return isSuspect ? suggestSpelling(lowercase, context) : undefined;
}

function createItem({ start, end, text, candidate }: Misspelling & WordSpan): CheckerItem {
  const suggestion = matchLetterCase(candidate.text, text);
  return {
    start,
    end,
    category: 'grammar',
    message: `Check the spelling. Did you mean “${suggestion}”?`,
    suggestion,
    ruleId: 'spelling',
    patternId: 'spelling',
    phrase: null,
  };
}
