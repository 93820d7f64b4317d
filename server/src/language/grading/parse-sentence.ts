import numberToWords from 'number-to-words';

import { listBaseForms } from '../dictionary/base-forms';
import { type PartOfSpeech, type Token, tokenizeText } from '../text/tokenize';
import { GRADING_WORDS, SYNONYM_GROUPS } from './grading-words';
import { normalizeAnswer } from './normalize-answer';
import { getStem, type Thesaurus } from './thesaurus';

const CONTENT_TAGS: PartOfSpeech[] = ['NOUN', 'PROPN', 'VERB', 'ADJ', 'ADV'];
/** The tagger takes many verbs before a particle for nouns: `the report rules out`. */
const VERB_TAGS: PartOfSpeech[] = ['VERB', 'NOUN'];
/** How far a particle may be from its verb: `put the meeting off`. */
const MAX_PARTICLE_DISTANCE = 3;
/** How far a negation or a subject may be from its word. */
const SCOPE_LENGTH = 3;
const PERSONS = new Map(Object.entries({ i: 1, me: 1, we: 1, us: 1, you: 2 }));
const FORMULA = new RegExp(`\\b(?:${GRADING_WORDS.formulas.join('|')})\\b`, 'g');
const SMALL_NUMBER = /\b\d{1,2}\b/g;

export interface Concept {
  /** The stems of the word, and of the two-word verb that it begins, if any. */
  stems: string[];
  /** The stems of the words that can stand for it, its own included. */
  relatedStems: string[];
  /** Whether it is a verb or an adjective. */
  isPredicate: boolean;
  /** Whether a negation comes shortly before it. */
  isNegated: boolean;
  /** The grammatical person of the pronoun shortly before it, if there is one. */
  person: number | undefined;
}

export interface ParsedSentence {
  tokens: Token[];
  /** Every base form that a word or two-word verb could have, since tags are unreliable in a faulty sentence. */
  lemmas: Set<string>;
  /** The stems of `lemmas`. */
  stems: Set<string>;
  concepts: Concept[];
}

export function parseSentence(thesaurus: Thesaurus, text: string): ParsedSentence {
  const words = normalizeAnswer(text.replaceAll('%', ' percent')).replace(SMALL_NUMBER, (digits) =>
    numberToWords.toWords(Number(digits)).replace('-', ' '),
  );
  const tokens = tokenizeText(words.replace(FORMULA, ''));
  const lemmas = new Set(
    tokens.flatMap((token, index) => [
      ...listLemmas(token),
      ...listTwoWordVerbs(token, tokens.slice(index + 1)),
    ]),
  );
  const concepts = tokens.flatMap((_, index) => createConcept(thesaurus, tokens, index) ?? []);
  const stems = new Set([...lemmas].map(getStem));
  return { tokens, lemmas, stems, concepts };
}

/** Returns whether `sentence` holds a form of the word of `concept`. */
export function hasStem(sentence: ParsedSentence, { stems }: Concept): boolean {
  return stems.some((stem) => sentence.stems.has(stem));
}

/** Returns whether `concepts` hold `concept` or a word that can stand for it. */
export function hasConcept(concepts: Concept[], { stems, relatedStems }: Concept): boolean {
  return concepts.some(
    (other) =>
      other.stems.some((stem) => relatedStems.includes(stem)) ||
      stems.some((stem) => other.relatedStems.includes(stem)),
  );
}

export function isNegation(token: Token): boolean {
  return listLemmas(token).some((lemma) => GRADING_WORDS.negations.has(lemma));
}

export function listLemmas({ lemma, normal }: Token): string[] {
  return [...new Set([lemma, normal, ...listBaseForms(normal).map((form) => form.lemma)])];
}

export function listWordPairs({ tokens }: ParsedSentence): string[] {
  return tokens.slice(1).map(({ text }, index) => `${tokens[index]?.text} ${text}`);
}

function createConcept(thesaurus: Thesaurus, tokens: Token[], index: number): Concept | null {
  const [token, ...followingTokens] = tokens.slice(index);
  const terms = token ? listTerms(token, followingTokens) : [];
  if (!token || terms.length === 0) {
    return null;
  }
  const precedingTokens = tokens.slice(0, index).slice(-SCOPE_LENGTH);
  return {
    stems: terms.map(getStem),
    relatedStems: terms.flatMap((term) => thesaurus.listRelatedStems(term)),
    isPredicate: token.partOfSpeech === 'VERB' || token.partOfSpeech === 'ADJ',
    isNegated: precedingTokens.some(isNegation),
    person: precedingTokens.flatMap(({ normal }) => PERSONS.get(normal) ?? []).at(-1),
  };
}

function listTerms(token: Token, followingTokens: Token[]): string[] {
  const twoWordVerbs = listTwoWordVerbs(token, followingTokens);
  return isContentWord(token) ? [...twoWordVerbs, ...listLemmas(token)] : twoWordVerbs;
}

function isContentWord({ lemma, normal, partOfSpeech }: Token): boolean {
  const { framing, particles } = GRADING_WORDS;
  return (
    CONTENT_TAGS.includes(partOfSpeech) &&
    !particles.has(normal) &&
    !framing.has(lemma) &&
    !framing.has(normal)
  );
}

function listTwoWordVerbs(verb: Token, followingTokens: Token[]): string[] {
  return followingTokens.slice(0, MAX_PARTICLE_DISTANCE).flatMap(({ text }, index) => {
    const isPhrasalVerb =
      index === 0 && VERB_TAGS.includes(verb.partOfSpeech) && GRADING_WORDS.particles.has(text);
    return listLemmas(verb)
      .map((lemma) => `${lemma} ${text}`)
      .filter((term) => isPhrasalVerb || SYNONYM_GROUPS.some((group) => group.includes(term)));
  });
}
