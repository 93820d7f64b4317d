import { findWords, type WordSpan } from '@offcuff/domain';

import { isCapitalized, matchLetterCase } from '../../text/letter-case';
import { splitSentences } from '../../text/split-sentences';
import { isCorpusWord, isRareWord } from '../../text/word-frequency';
import type { CheckerItem } from '../checker-item';
import { type SpellingCandidate, suggestSpelling } from './suggest-spelling';
import { findListedCorrection, isAcceptedSpelling, isCoinage } from './vocabulary';

/** Returns true if a second dictionary has the lowercase `word`. */
export type DictionaryLookup = (word: string) => Promise<boolean>;

interface Misspelling {
  word: WordSpan;
  candidate: SpellingCandidate;
}

const CHECKED_WORD = /^[A-Za-z][a-z]{2,23}$/;
/** A word that may be a name or a coinage is corrected only for a slip this small. */
const MAX_SLIP_DISTANCE = 0.8;
const MIN_CAPITALIZED_WORD_LENGTH = 7;

/** Returns an item for each word that both our vocabulary and `isKnownWord` reject. */
export async function findSpellingItems(
  paragraph: string,
  isKnownWord: DictionaryLookup,
): Promise<CheckerItem[]> {
  const items: CheckerItem[] = [];
  for (const { word, candidate } of findMisspellings(paragraph)) {
    if (isCertain(word, candidate) || !(await isKnownWord(word.text.toLowerCase()))) {
      items.push(createItem(word, candidate.text));
    }
  }
  return items;
}

/** The second dictionary is slow, so a listed misspelling or a slip in a common word skips it. */
function isCertain({ text }: WordSpan, candidate: SpellingCandidate): boolean {
  const isSlipInCommonWord = candidate.distance <= MAX_SLIP_DISTANCE && !isRareWord(candidate.text);
  return candidate.distance === 0 || (isSlipInCommonWord && !isCorpusWord(text));
}

function findMisspellings(paragraph: string): Misspelling[] {
  const sentenceStarts = new Set(splitSentences(paragraph).map(({ start }) => start));
  const words = findWords(paragraph);
  const paragraphWords = new Set(words.map(({ text }) => text.toLowerCase()));

  return words.flatMap((word, index) => {
    const isName = isCapitalized(word.text) && !sentenceStarts.has(word.start);
    if (isName || /.\p{Lu}/u.test(word.text)) return [];
    const lowercase = word.text.toLowerCase();
    const listedCorrection = findListedCorrection(lowercase);
    if (listedCorrection) return [{ word, candidate: { text: listedCorrection, distance: 0 } }];
    if (!CHECKED_WORD.test(word.text) || isAcceptedSpelling(lowercase)) return [];

    const previousWord = words[index - 1]?.text.toLowerCase() ?? '';
    const candidate = suggestSpelling(lowercase, { previousWord, paragraphWords });
    return candidate && isConvincing(candidate, word, words[index + 1])
      ? [{ word, candidate }]
      : [];
  });
}

function isConvincing(
  candidate: SpellingCandidate,
  { text }: WordSpan,
  nextWord: WordSpan | undefined,
): boolean {
  const isSlip = candidate.distance <= MAX_SLIP_DISTANCE;
  if (!isCapitalized(text)) return isSlip || !isCoinage(text);
  const continuesAsProse = nextWord !== undefined && !isCapitalized(nextWord.text);
  return isSlip && continuesAsProse && text.length >= MIN_CAPITALIZED_WORD_LENGTH;
}

function createItem({ start, end, text }: WordSpan, correction: string): CheckerItem {
  const suggestion = matchLetterCase(correction, text);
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
