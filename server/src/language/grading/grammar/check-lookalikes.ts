import { measureSpellingDistance } from '../../checker/spelling/spelling-distance';
import type { Comparison } from '../comparison';
import { listLocalEdits } from '../sentence/local-edits';
import { isNegation, isSameWord, isSynonym, type Word } from '../sentence/word';

/** One edit, with the penalty for the first letter. */
const MAX_SPELLING_DISTANCE = 1.4;
/** Words that share this many first letters count as related: `responsible`, `responsibility`. */
const PREFIX_LENGTH = 6;

/** Refuses a real word that looks like the one in an accepted wording: `hole` for `whole`. */
export function checkLookalikes({ answer, acceptedAnswers }: Comparison): string | null {
  const edit = listLocalEdits(answer, acceptedAnswers).find(
    ({ removed, added }) => removed && added && isLookalike(added, removed),
  );
  return edit ? `Did you mean “${edit.removed?.text}” instead of “${edit.added?.text}”?` : null;
}

/** An inflection of the same word is left to the checks of verb and noun forms. */
function isLookalike(word: Word, expectedWord: Word): boolean {
  const isInflection = word.terms.some((term) => expectedWord.terms.includes(term));
  if (isInflection || !word.isContent || isNegation(word)) {
    return false;
  }
  const isDerivation = isSameWord(word, expectedWord) || hasSamePrefix(word, expectedWord);
  return isDerivation
    ? word.partOfSpeech !== expectedWord.partOfSpeech
    : !isSynonym(word, expectedWord) &&
        measureSpellingDistance(word.normal, expectedWord.normal) <= MAX_SPELLING_DISTANCE;
}

function hasSamePrefix({ normal: first }: Word, { normal: second }: Word): boolean {
  return first.length >= PREFIX_LENGTH && second.startsWith(first.slice(0, PREFIX_LENGTH));
}
