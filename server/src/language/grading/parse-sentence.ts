import numberToWords from 'number-to-words';

import { listBaseForms } from '../dictionary/base-forms';
import { type PartOfSpeech, type Token, tokenizeText } from '../text/tokenize';
import { GRADING_WORDS } from './grading-words';
import { normalizeAnswer } from './normalize-answer';
import { getStem, type Thesaurus } from './thesaurus';

const CONTENT_TAGS: PartOfSpeech[] = ['NOUN', 'PROPN', 'VERB', 'ADJ', 'ADV'];
const NOUN_TAGS: PartOfSpeech[] = ['NOUN', 'PROPN'];
/** How far a particle may be from its verb: `put the meeting off`. */
const MAX_PARTICLE_DISTANCE = 3;
const SMALL_NUMBER = /\b\d{1,2}\b/g;

export interface Concept {
  lemma: string;
  isNoun: boolean;
  /** The stems of the words that can stand for it, its own included. */
  relatedStems: string[];
}

export interface ParsedSentence {
  tokens: Token[];
  /** Every base form that a word could have, since tags are unreliable in a faulty sentence. */
  lemmas: Set<string>;
  /** The stems of `lemmas`, and of each verb with a word that could be its particle. */
  stems: Set<string>;
  concepts: Concept[];
}

export function parseSentence(thesaurus: Thesaurus, text: string): ParsedSentence {
  const words = normalizeAnswer(text.replaceAll('%', ' percent')).replace(SMALL_NUMBER, (digits) =>
    numberToWords.toWords(Number(digits)).replace('-', ' '),
  );
  const tokens = tokenizeText(words).filter(({ text: word }) => /^[\p{L}\p{N}]/u.test(word));
  const lemmas = new Set(tokens.flatMap(listLemmas));
  return {
    tokens,
    lemmas,
    stems: new Set([...lemmas, ...listWordPairs(tokens)].map(getStem)),
    concepts: tokens.filter(isContentWord).map((token) => ({
      lemma: token.lemma,
      isNoun: NOUN_TAGS.includes(token.partOfSpeech),
      relatedStems: listLemmas(token).flatMap((lemma) => thesaurus.listRelatedStems(lemma)),
    })),
  };
}

/** Returns whether `sentence` holds `concept` or a word that can stand for it. */
export function hasConcept(sentence: ParsedSentence, concept: Concept): boolean {
  const stem = getStem(concept.lemma);
  return (
    concept.relatedStems.some((relatedStem) => sentence.stems.has(relatedStem)) ||
    sentence.concepts.some(({ relatedStems }) => relatedStems.includes(stem))
  );
}

export function listLemmas({ lemma, normal }: Token): string[] {
  return [...new Set([lemma, normal, ...listBaseForms(normal).map((form) => form.lemma)])];
}

function isContentWord({ lemma, normal, partOfSpeech }: Token): boolean {
  const { framing } = GRADING_WORDS;
  return CONTENT_TAGS.includes(partOfSpeech) && !framing.has(lemma) && !framing.has(normal);
}

function listWordPairs(tokens: Token[]): string[] {
  return tokens.flatMap((token, index) =>
    tokens
      .slice(index + 1, index + 1 + MAX_PARTICLE_DISTANCE)
      .flatMap((particle) => listLemmas(token).map((lemma) => `${lemma} ${particle.lemma}`)),
  );
}
