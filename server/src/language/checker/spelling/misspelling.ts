import { isCapitalized } from '../../text/letter-case';
import { isCorpusWord, isRareWord } from '../../text/word-frequency';
import { findLexiconEntry, isPlausibleAs } from '../words/lexicon';
import type { SpellingCandidate } from './score-candidate';
import { isCommonInWriting } from './suggest-spelling';
import { isCoinage, isFunctionWord } from './vocabulary';

/** An unknown word, its likeliest correction and its neighbors. */
export interface Misspelling {
  text: string;
  candidate: SpellingCandidate;
  followsName: boolean;
  precedesName: boolean;
}

/** A doubled letter, two swapped letters or a missing vowel. */
const MAX_TINY_SLIP_DISTANCE = 0.6;
/** Also a missing consonant, or a letter that sounds like the right one. */
const MAX_SLIP_DISTANCE = 0.8;
const MAX_ONE_EDIT_DISTANCE = 1;
const MAX_TWO_SLIP_DISTANCE = 1.4;
const MAX_SHORT_WORD_LENGTH = 4;
const MIN_LONG_WORD_LENGTH = 8;
const MIN_CAPITALIZED_WORD_LENGTHS = { noun: 7, otherWord: 6 };
/** Few English words end like `matcha`, `coli` or `attenuata`. */
const LOANWORD_ENDING = /[aiou]$/;
/** Has no vowel, like `hrs` or `mgmt`. */
const ABBREVIATION = /^[^aeiouy]+$/;

/** True for a listed misspelling, and for a slip in a common word that no corpus text contains. */
export function isCertain({ text, candidate }: Misspelling): boolean {
  const isSlipInCommonWord = candidate.distance <= MAX_SLIP_DISTANCE && !isRareWord(candidate.text);
  return candidate.distance === 0 || (isSlipInCommonWord && !isCorpusWord(text));
}

/** True if the word is too near its correction to be a technical term that no dictionary has. */
export function isEvident({ text, candidate }: Misspelling): boolean {
  const isCommon = isCommonInWriting(candidate.text);
  if (text.length >= MIN_LONG_WORD_LENGTH) {
    return candidate.distance <= (isCommon ? MAX_TWO_SLIP_DISTANCE : MAX_SLIP_DISTANCE);
  }
  if (text.length === MAX_SHORT_WORD_LENGTH && isFunctionWord(candidate.text)) {
    return candidate.distance <= MAX_SLIP_DISTANCE;
  }
  const allowsOneEdit = isCommon && text.length > MAX_SHORT_WORD_LENGTH;
  return candidate.distance <= (allowsOneEdit ? MAX_ONE_EDIT_DISTANCE : MAX_TINY_SLIP_DISTANCE);
}

/** True if the word looks like a name, a part of one, an abbreviation, a loanword or a new derivation. */
export function mayBeIntended(misspelling: Misspelling): boolean {
  const { text, candidate, followsName, precedesName } = misspelling;
  if (candidate.distance === 0) {
    return false;
  }
  if (ABBREVIATION.test(text)) {
    return true;
  }
  const isSlip = candidate.distance <= MAX_SLIP_DISTANCE;
  if (isCapitalized(text)) {
    return !isSlip || precedesName || resemblesName(misspelling);
  }
  if (candidate.distance <= MAX_TINY_SLIP_DISTANCE && isCertain(misspelling)) {
    return false;
  }
  const isLoanword = LOANWORD_ENDING.test(text) && text.at(-1) !== candidate.text.at(-1);
  const isNameParticle = precedesName && text.length <= MAX_SHORT_WORD_LENGTH;
  return isLoanword || isNameParticle || (!isSlip && (followsName || isCoinage(text)));
}

/** Names are often short, in the corpus, or near a noun. Few are near `after` or `finally`. */
function resemblesName({ text, candidate }: Misspelling): boolean {
  if (!isCommonInWriting(candidate.text)) {
    return text.length < MIN_LONG_WORD_LENGTH || isCorpusWord(text);
  }
  const { noun, otherWord } = MIN_CAPITALIZED_WORD_LENGTHS;
  const isNearNoun = isPlausibleAs(findLexiconEntry(candidate.text), 'NOUN');
  const isKnownName = isCorpusWord(text) && text.length < MIN_LONG_WORD_LENGTH;
  return isKnownName || text.length < (isNearNoun ? noun : otherWord);
}
