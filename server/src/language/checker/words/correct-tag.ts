import { isCapitalized } from '../../text/letter-case';
import type { PartOfSpeech, Token } from '../../text/tokenize';
import type { Word } from './analyze-sentence';
import { isPlausibleAs, type OpenClass } from './lexicon';

const OPEN_CLASSES: OpenClass[] = ['NOUN', 'VERB', 'ADJ', 'ADV'];
/** Rarer words at the start of a sentence are left as names. */
const MIN_COMMON_WORD_WEIGHT = 3;
/** The tagger calls these conjunctions before an -ing form, but they never open a finite clause. */
const PREPOSITION = /^(?:of|in|on|at|for|with|from|by|about|without)$/;
const NOUN_PHRASE_OPENER = /^(?:an?|the|my|your|our|their)$/;

/** The tagger was trained on correct text, so the lexicon and the neighbors overrule its tag. */
export function correctTag(word: Word, previousToken?: Token, nextToken?: Token): PartOfSpeech {
  if (word.partOfSpeech === 'SCONJ' && PREPOSITION.test(word.normal)) {
    return 'ADP';
  }
  const partOfSpeech = choosePlausibleTag(word, nextToken);
  const isOpeningPlural = !previousToken && Boolean(word.entry?.singular);
  if (partOfSpeech === 'VERB' && isOpeningPlural && nextToken?.partOfSpeech === 'AUX') {
    return 'NOUN';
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
