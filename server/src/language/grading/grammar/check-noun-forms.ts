import type { PartOfSpeech, Token } from '../../text/tokenize';
import type { Comparison } from '../comparison';
import { GRADING_WORDS } from '../grading-words';
import type { ParsedSentence } from '../sentence/parse-sentence';

const MODIFIER_TAGS: PartOfSpeech[] = ['ADJ', 'ADV', 'NOUN', 'PROPN'];
const DETERMINER_TAGS: PartOfSpeech[] = ['DET', 'NUM'];
/** The tagger gives these other tags. */
const OTHER_DETERMINERS = ['her', 'that', 'per', 'few', 'more'];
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

/** Refuses a noun that lacks its determiner, or disagrees with its determiner or its verb. */
export function checkNounForms({ answer, acceptedAnswers }: Comparison): string | null {
  const referencePhrases = acceptedAnswers.flatMap(listNounPhrases);
  const hasWrongForm = listNounPhrases(answer).some((phrase) => {
    const lemmaUses = referencePhrases.filter(({ head }) => head.lemma === phrase.head.lemma);
    const uses = lemmaUses.filter(({ head }) => head.normal === phrase.head.normal);
    return (
      lacksDeterminer(phrase, uses) ||
      hasPluralAfterSingular(phrase) ||
      hasSingularAfterNumber(phrase, lemmaUses) ||
      disagreesWithVerb(phrase, uses)
    );
  });
  return hasWrongForm ? 'Check your nouns: an article or a plural seems to be wrong.' : null;
}

function listNounPhrases({ words }: ParsedSentence): NounPhrase[] {
  return words.flatMap((head, index) => {
    const followingWord = words[index + 1];
    if (!isHeadNoun(head, followingWord)) {
      return [];
    }
    const openerIndex = words.slice(0, index).findLastIndex((word) => !isModifier(word));
    return {
      head,
      isPlural: head.normal !== head.lemma && head.normal.endsWith('s'),
      isCompound: words[index - 1]?.partOfSpeech === 'NOUN',
      opener: words[openerIndex],
      startsSentence: openerIndex <= 0,
      nextWord: followingWord?.normal ?? '',
    };
  });
}

/** The tagger may take a noun with no determiner for a verb: `once parcel is delivered`. */
function isHeadNoun({ partOfSpeech }: Token, followingWord: Token | undefined): boolean {
  return partOfSpeech === 'NOUN'
    ? followingWord?.partOfSpeech !== 'NOUN'
    : partOfSpeech === 'VERB' && followingWord?.normal === 'is';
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
  const isCountable =
    uses.length >= MIN_USE_COUNT ||
    uses.some(({ opener }) => SINGULAR_DETERMINERS.includes(opener?.normal ?? ''));
  // A time may be an adverbial, which takes no determiner: `tomorrow`, `last night`.
  const isTime = GRADING_WORDS.times.has(phrase.head.lemma) || phrase.head.lemma === 'night';
  return (
    !phrase.isPlural &&
    !isTime &&
    !hasDeterminer(phrase) &&
    isCountable &&
    uses.every(hasDeterminer)
  );
}

/** A compound may be two phrases whose comma was normalized away: `as a result prices fell`. */
function hasPluralAfterSingular({ isPlural, isCompound, opener }: NounPhrase): boolean {
  return isPlural && !isCompound && SINGULAR_DETERMINERS.includes(opener?.normal ?? '');
}

/** A measure is singular before another word (`a two day delay`), so a reference must be plural. */
function hasSingularAfterNumber({ isPlural, opener }: NounPhrase, uses: NounPhrase[]): boolean {
  return (
    !isPlural &&
    GRADING_WORDS.numbers.has(opener?.normal ?? '') &&
    uses.length > 0 &&
    uses.every((use) => use.isPlural)
  );
}

function disagreesWithVerb(phrase: NounPhrase, uses: NounPhrase[]): boolean {
  const wrongVerbs = phrase.isPlural ? SINGULAR_VERBS : PLURAL_VERBS;
  return (
    phrase.startsSentence &&
    wrongVerbs.includes(phrase.nextWord) &&
    !uses.some(({ nextWord }) => nextWord === phrase.nextWord)
  );
}
