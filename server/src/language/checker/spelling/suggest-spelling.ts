import { distance } from 'fastest-levenshtein';
import { LRUCache } from 'lru-cache';

import { buildRegularPast, conjugateVerb, pluralizeNoun } from '../../text/inflection';
import { getZipfFrequency, listCorpusWords } from '../../text/word-frequency';
import { findLexiconEntry, getClassShare } from '../words/lexicon';
import { scoreCandidate, type SpellingCandidate, type SpellingContext } from './score-candidate';
import { listSimilarLetters, measureSpellingDistance } from './spelling-distance';
import { estimateWrittenFrequency, isDictionaryWord, isFunctionWord } from './vocabulary';

const MIN_CANDIDATE_ZIPF = 2;
const MAX_LENGTH_DIFFERENCE = 2;
const MAX_SHORT_WORD_LENGTH = 6;
const MAX_EDIT_COUNTS = { shortWord: 2, longWord: 3 };
const MIN_COMMON_ZIPF = 3.6;
const MAX_DISTANCE_PER_LETTER = 0.26;
const MIN_FAMILIAR_ZIPF = 2.7;
const MIN_FAMILIAR_WORD_LENGTH = 5;
const MIN_LONG_WORD_LENGTH = 8;
const MAX_FAMILIAR_WORD_DISTANCES = { shortWord: 0.8, longWord: 1 };
const MAX_RARE_WORD_DISTANCES = { shortWord: 0, longWord: 0.6 };
const WRONG_ENDING_DISTANCE = 0.5;
const MISSING_SPACE_DISTANCE = 1;
const MIN_SPLIT_PART_ZIPF = 4.3;
const CACHED_WORD_COUNT = 5000;

/** Each value is indexed by word length. */
const wordsByOpeningLetter = new Map<string, string[][]>();
for (const word of listCorpusWords()) {
  if (isDictionaryWord(word) && estimateWrittenFrequency(word) >= MIN_CANDIDATE_ZIPF) {
    const wordsByLength = wordsByOpeningLetter.get(word.charAt(0)) ?? [];
    (wordsByLength[word.length] ??= []).push(word);
    wordsByOpeningLetter.set(word.charAt(0), wordsByLength);
  }
}
const candidateCache = new LRUCache<string, SpellingCandidate[]>({
  max: CACHED_WORD_COUNT,
  memoMethod: (word) => [...findSimilarWords(word), ...findSplits(word)],
});

/** Returns the likeliest intended spelling of the lowercase `word`, if any is close enough. */
export function suggestSpelling(
  word: string,
  context: SpellingContext,
): SpellingCandidate | undefined {
  const irregularForm = findIrregularForm(word, context.previousWord);
  if (irregularForm) {
    return { text: irregularForm, distance: WRONG_ENDING_DISTANCE };
  }
  return candidateCache
    .memo(word)
    .map((candidate) => ({ candidate, score: scoreCandidate(word, candidate, context) }))
    .sort((first, second) => second.score - first.score)[0]?.candidate;
}

/** Corrects a regular ending on an irregular word: `teached`, `childs`. */
function findIrregularForm(word: string, previousWord: string): string | undefined {
  const stems = [1, 2, 3].map((suffixLength) => word.slice(0, -suffixLength));
  for (const stem of stems.filter((text) => getZipfFrequency(text) >= MIN_SPLIT_PART_ZIPF)) {
    const entry = findLexiconEntry(stem);
    if (entry?.verbLemma === stem && buildRegularPast(stem) === word) {
      const isParticiple = /^(?:ha(?:ve|s|d)|is|are|was|were|be|been)$/.test(previousWord);
      return conjugateVerb(stem)[isParticiple ? 'participle' : 'past'];
    }
    if (`${stem}s` === word && entry && getClassShare(entry, 'NOUN') > 0) {
      return entry.singular ? stem : pluralizeNoun(stem);
    }
  }
  return undefined;
}

function findSimilarWords(word: string): SpellingCandidate[] {
  const { shortWord, longWord } = MAX_EDIT_COUNTS;
  const maxEditCount = word.length <= MAX_SHORT_WORD_LENGTH ? shortWord : longWord;
  const nearbyWords = listOpeningLetters(word).flatMap((letter) =>
    (wordsByOpeningLetter.get(letter) ?? [])
      .slice(Math.max(word.length - MAX_LENGTH_DIFFERENCE, 2), word.length + maxEditCount + 1)
      .flatMap((words) => words.filter((text) => distance(word, text) <= maxEditCount)),
  );
  return nearbyWords
    .map((text) => ({ text, distance: measureSpellingDistance(word, text) }))
    .filter((candidate) => candidate.distance <= getMaxDistance(word, candidate.text));
}

/** True if every word of `text` is common. */
export function isCommonInWriting(text: string): boolean {
  return text.split(' ').every((word) => estimateWrittenFrequency(word) >= MIN_COMMON_ZIPF);
}

/** The rarer `intendedWord` is, the likelier it is that `word` is another rare word, not a slip. */
function getMaxDistance(word: string, intendedWord: string): number {
  const frequency = estimateWrittenFrequency(intendedWord);
  if (frequency >= MIN_COMMON_ZIPF) {
    return word.length * MAX_DISTANCE_PER_LETTER;
  }
  const isFamiliar = frequency >= MIN_FAMILIAR_ZIPF && word.length >= MIN_FAMILIAR_WORD_LENGTH;
  const { shortWord, longWord } = isFamiliar
    ? MAX_FAMILIAR_WORD_DISTANCES
    : MAX_RARE_WORD_DISTANCES;
  return word.length >= MIN_LONG_WORD_LENGTH ? longWord : shortWord;
}

/** The intended word starts with the first or second letter typed, or with one that sounds alike. */
function listOpeningLetters(word: string): string[] {
  return [...new Set([word.charAt(0), word.charAt(1), ...listSimilarLetters(word.charAt(0))])];
}

/** Finds a missing space beside a function word. Two content words may be a new compound. */
function findSplits(word: string): SpellingCandidate[] {
  return Array.from(word, (_letter, index) => [word.slice(0, index), word.slice(index)])
    .filter((parts) => {
      const frequencies = parts.map((part) => (/^a$|../.test(part) ? getZipfFrequency(part) : 0));
      return (
        Math.min(...frequencies) >= MIN_SPLIT_PART_ZIPF &&
        parts.some(isFunctionWord) &&
        !/^(?:a|re|ll|ve|em)$/.test(parts[1] ?? '')
      );
    })
    .map((parts) => ({ text: parts.join(' '), distance: MISSING_SPACE_DISTANCE }));
}
