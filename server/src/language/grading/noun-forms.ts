import type { PartOfSpeech, Token } from '../text/tokenize';
import type { ParsedSentence } from './parse-sentence';

const MODIFIER_TAGS: PartOfSpeech[] = ['ADJ', 'ADV', 'NOUN', 'PROPN'];
const DETERMINER_TAGS: PartOfSpeech[] = ['DET', 'NUM'];
/** The tagger gives these other tags. A possessive `’s` is normalized to `is`. */
const OTHER_DETERMINERS = [
  'my',
  'your',
  'his',
  'her',
  'its',
  'our',
  'their',
  'is',
  'that',
  'per',
  'few',
];
const SINGULAR_DETERMINERS = ['a', 'an', 'another', 'each', 'every'];
const SINGULAR_VERBS = ['was', 'has', 'does'];
const PLURAL_VERBS = ['were', 'are'];
/** With fewer uses, the references do not show that a noun always takes a determiner. */
const MIN_USE_COUNT = 3;

interface NounPhrase {
  head: Token;
  isPlural: boolean;
  isCompound: boolean;
  /** The token before the head's modifiers, which is the determiner if there is one. */
  opener: Token | undefined;
  startsSentence: boolean;
  nextWord: string;
}

/** Returns whether a noun lacks its determiner, or disagrees with its determiner or its verb. */
export function hasWrongNounForm(answer: ParsedSentence, references: ParsedSentence[]): boolean {
  const referencePhrases = references.flatMap(listNounPhrases);
  return listNounPhrases(answer).some((phrase) => {
    const uses = referencePhrases.filter(({ head }) => head.normal === phrase.head.normal);
    return (
      lacksDeterminer(phrase, uses) ||
      hasPluralAfterSingular(phrase) ||
      disagreesWithVerb(phrase, uses)
    );
  });
}

function listNounPhrases({ tokens }: ParsedSentence): NounPhrase[] {
  return tokens.flatMap((head, index) => {
    const nextToken = tokens[index + 1];
    if (!isHeadNoun(head, nextToken)) {
      return [];
    }
    const openerIndex = tokens.slice(0, index).findLastIndex((token) => !isModifier(token));
    return {
      head,
      isPlural: head.normal !== head.lemma && head.normal.endsWith('s'),
      isCompound: tokens[index - 1]?.partOfSpeech === 'NOUN',
      opener: tokens[openerIndex],
      startsSentence: openerIndex <= 0,
      nextWord: nextToken?.normal ?? '',
    };
  });
}

/** The tagger may take a noun with no determiner for a verb: `once parcel is delivered`. */
function isHeadNoun({ partOfSpeech }: Token, nextToken: Token | undefined): boolean {
  return partOfSpeech === 'NOUN'
    ? nextToken?.partOfSpeech !== 'NOUN'
    : partOfSpeech === 'VERB' && nextToken?.normal === 'is';
}

function isModifier({ normal, partOfSpeech }: Token): boolean {
  return !OTHER_DETERMINERS.includes(normal) && MODIFIER_TAGS.includes(partOfSpeech);
}

function hasDeterminer({ opener }: NounPhrase): boolean {
  return (
    opener !== undefined &&
    (DETERMINER_TAGS.includes(opener.partOfSpeech) || OTHER_DETERMINERS.includes(opener.normal))
  );
}

function lacksDeterminer(phrase: NounPhrase, uses: NounPhrase[]): boolean {
  return (
    !phrase.isPlural &&
    !hasDeterminer(phrase) &&
    uses.length >= MIN_USE_COUNT &&
    uses.every(hasDeterminer)
  );
}

/** A compound may be two phrases whose comma was normalized away: `as a result prices fell`. */
function hasPluralAfterSingular({ isPlural, isCompound, opener }: NounPhrase): boolean {
  return isPlural && !isCompound && SINGULAR_DETERMINERS.includes(opener?.normal ?? '');
}

function disagreesWithVerb(phrase: NounPhrase, uses: NounPhrase[]): boolean {
  const wrongVerbs = phrase.isPlural ? SINGULAR_VERBS : PLURAL_VERBS;
  return (
    phrase.startsSentence &&
    wrongVerbs.includes(phrase.nextWord) &&
    !uses.some(({ nextWord }) => nextWord === phrase.nextWord)
  );
}
