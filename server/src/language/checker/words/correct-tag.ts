import { isCapitalized } from '../../text/letter-case';
import type { PartOfSpeech, Token } from '../../text/tokenize';
import type { Word } from './analyze-sentence';
import { getClassShare, isPlausibleAs, type OpenClass } from './lexicon';

const OPEN_CLASSES: OpenClass[] = ['NOUN', 'VERB', 'ADJ', 'ADV'];
/** Rarer words at the start of a sentence are left as names. */
const MIN_COMMON_WORD_WEIGHT = 3;
/** The tagger calls these conjunctions before an -ing form, but they never open a finite clause. */
const PREPOSITION = /^(?:of|in|on|at|for|with|from|by|about|without)$/;
const SUBJECT_PRONOUN = /^(?:i|he|she|they)$/;
const MIN_VERB_SHARE = 0.1;
const NOUN_PHRASE_OPENER = /^(?:an?|the|my|your|our|their)$/;

/** The tagger was trained on correct text, so the lexicon and the neighbors overrule its tag. */
export function correctTag(word: Word, previousToken?: Token, nextToken?: Token): PartOfSpeech {
  if (word.partOfSpeech === 'SCONJ' && PREPOSITION.test(word.normal)) {
    return 'ADP';
  }
  if (isOpeningPlural(word, previousToken, nextToken)) {
    return 'NOUN';
  }
  const partOfSpeech = choosePlausibleTag(word, nextToken);
  if (partOfSpeech === 'NOUN' && isVerbAfterSubject(word, previousToken)) {
    return 'VERB';
  }
  if (partOfSpeech !== 'VERB' || !NOUN_PHRASE_OPENER.test(previousToken?.normal ?? '')) {
    return partOfSpeech;
  }
  const isParticiple = /(?:ed|en|ing)$/.test(word.lowercase);
  if (isParticiple) {
    return nextToken?.partOfSpeech === 'NOUN' ? 'ADJ' : partOfSpeech;
  }
  return isPlausibleAs(word.entry, 'NOUN') ? 'NOUN' : partOfSpeech;
}

/** The tagger reads `Nurses` in `Nurses has …` as a verb or a name. */
function isOpeningPlural({ entry }: Word, previousToken?: Token, nextToken?: Token): boolean {
  const isBeforeVerb = nextToken?.partOfSpeech === 'AUX' || nextToken?.partOfSpeech === 'VERB';
  const isPluralNoun = Boolean(entry?.singular) && isPlausibleAs(entry, 'NOUN');
  return !previousToken && isBeforeVerb && isPluralNoun;
}

function isVerbAfterSubject({ entry }: Word, previousToken?: Token): boolean {
  return (
    SUBJECT_PRONOUN.test(previousToken?.normal ?? '') &&
    getClassShare(entry, 'VERB') >= MIN_VERB_SHARE
  );
}

function choosePlausibleTag(word: Word, nextToken: Token | undefined): PartOfSpeech {
  const { entry, partOfSpeech } = word;
  if (!entry || word.isName) {
    return partOfSpeech;
  }
  const commonestClass = OPEN_CLASSES.reduce((best, candidate) =>
    entry.weights[candidate] > entry.weights[best] ? candidate : best,
  );
  if (partOfSpeech === 'PROPN') {
    const isCommonWord =
      !isCapitalized(word.text) ||
      (entry.weights[commonestClass] >= MIN_COMMON_WORD_WEIGHT &&
        !isCapitalized(nextToken?.text ?? ''));
    return isCommonWord ? commonestClass : partOfSpeech;
  }
  const isImplausible =
    (partOfSpeech === 'VERB' && !isPlausibleAs(entry, 'VERB')) ||
    (partOfSpeech === 'NOUN' && entry.weights.NOUN === 0 && !word.lowercase.endsWith('ing'));
  return isImplausible ? commonestClass : partOfSpeech;
}
