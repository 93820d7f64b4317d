import { GRADING_WORDS, OPPOSITES } from './grading-words';
import { type Concept, hasConcept, type ParsedSentence } from './parse-sentence';

/** The cost of losing a concept. One that some reference does without is cheap to lose. */
const LOSS_WEIGHTS = { sharedNoun: 1, shared: 0.7, optional: 0.3 };
const ADDITION_WEIGHT = 0.25;
const MAX_MEANING_DISTANCE = 0.99;

/** `references` are the prompt and the accepted answers, which all mean the same. */
export function isMeaningKept(answer: ParsedSentence, references: ParsedSentence[]): boolean {
  return (
    hasSameFacts(answer, references) &&
    references.some((reference) => isNegative(reference) === isNegative(answer)) &&
    !hasOpposite(answer, references) &&
    measureMeaningDistance(answer, references) <= MAX_MEANING_DISTANCE
  );
}

/** Numbers and times that every reference has must stay, and no other may replace them. */
function hasSameFacts(answer: ParsedSentence, references: ParsedSentence[]): boolean {
  const referenceFacts = references.map(listFacts);
  const answerFacts = listFacts(answer);
  const requiredFacts = referenceFacts
    .flat()
    .filter((fact) => referenceFacts.every((facts) => facts.includes(fact)));
  return requiredFacts.every((fact) => answerFacts.includes(fact));
}

function listFacts({ tokens }: ParsedSentence): string[] {
  return tokens
    .filter(
      ({ lemma, partOfSpeech }) =>
        GRADING_WORDS.times.has(lemma) || (partOfSpeech === 'NUM' && lemma !== 'one'),
    )
    .map(({ lemma }) => lemma);
}

function isNegative({ lemmas }: ParsedSentence): boolean {
  return [...lemmas].some((lemma) => GRADING_WORDS.negations.has(lemma));
}

function hasOpposite(answer: ParsedSentence, references: ParsedSentence[]): boolean {
  const hasAny = ({ lemmas }: ParsedSentence, words: string[]): boolean =>
    words.some((word) => lemmas.has(word));
  const isSwapped = (words: string[], opposites: string[]): boolean =>
    references.some((reference) => hasAny(reference, words)) &&
    !references.some((reference) => hasAny(reference, opposites)) &&
    hasAny(answer, opposites) &&
    !hasAny(answer, words);
  return OPPOSITES.some(([first, second]) => isSwapped(first, second) || isSwapped(second, first));
}

/** Adds what `answer` loses from its closest reference to what it has that no reference has. */
function measureMeaningDistance(answer: ParsedSentence, references: ParsedSentence[]): number {
  const getLossWeight = (concept: Concept): number => {
    if (!references.every((reference) => hasConcept(reference, concept))) {
      return LOSS_WEIGHTS.optional;
    }
    return concept.isNoun ? LOSS_WEIGHTS.sharedNoun : LOSS_WEIGHTS.shared;
  };
  const losses = references.map(({ concepts }) =>
    concepts
      .filter((concept) => !hasConcept(answer, concept))
      .reduce((loss, concept) => loss + getLossWeight(concept), 0),
  );
  const additions = answer.concepts.filter(
    (concept) => !references.some((reference) => hasConcept(reference, concept)),
  );
  return Math.min(...losses) + additions.length * ADDITION_WEIGHT;
}
