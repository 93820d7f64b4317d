import { GRADING_WORDS, OPPOSITES, SYNONYM_GROUPS } from './grading-words';
import { type Concept, hasConcept, isNegation, type ParsedSentence } from './parse-sentence';

/** The cost of losing a concept. A shared one is in every reference, and a usual one in most. */
const LOSS_COSTS = { sharedNoun: 100, usual: 75, optional: 30 };
const ADDITION_COST = 25;
/** Reached by losing a shared noun, or by replacing a usual concept. */
const CHANGED_MEANING_COST = 100;

/** `references` are the prompt and the accepted answers, which all mean the same. */
export function isMeaningKept(answer: ParsedSentence, references: ParsedSentence[]): boolean {
  return (
    hasSameFacts(answer, references) &&
    !hasOpposite(answer, references) &&
    !hasNewReversal(answer, references) &&
    !hasLostNegation(answer, references) &&
    !hasSwappedRoles(answer, references) &&
    references.some(
      (reference) =>
        hasSamePolarity(answer, reference) &&
        calculateCost(answer, reference, references) < CHANGED_MEANING_COST,
    )
  );
}

/** The numbers and times that every reference has must stay. */
function hasSameFacts(answer: ParsedSentence, references: ParsedSentence[]): boolean {
  const referenceFacts = references.map(listFacts);
  const answerFacts = listFacts(answer);
  return referenceFacts
    .flat()
    .filter((fact) => referenceFacts.every((facts) => facts.includes(fact)))
    .every((fact) => answerFacts.includes(fact));
}

function listFacts({ tokens }: ParsedSentence): string[] {
  return tokens
    .filter(
      ({ lemma, partOfSpeech }) =>
        GRADING_WORDS.times.has(lemma) || (partOfSpeech === 'NUM' && lemma !== 'one'),
    )
    .map(({ lemma }) => lemma);
}

function hasSamePolarity(first: ParsedSentence, second: ParsedSentence): boolean {
  const isFirstNegated = first.tokens.some(isNegation);
  if (isFirstNegated === second.tokens.some(isNegation)) {
    return true;
  }
  const [negated, affirmed] = isFirstNegated ? [first, second] : [second, first];
  return GRADING_WORDS.implicitNegations.some(
    (word) => affirmed.lemmas.has(word) && !negated.lemmas.has(word),
  );
}

function hasOpposite(answer: ParsedSentence, references: ParsedSentence[]): boolean {
  const isSwapped = (words: string[], opposites: string[]): boolean =>
    hasAnyLemma(references, words) &&
    !hasAnyLemma(references, opposites) &&
    hasAnyLemma([answer], opposites) &&
    !hasAnyLemma([answer], words);
  return OPPOSITES.some(([first, second]) => isSwapped(first, second) || isSwapped(second, first));
}

function hasNewReversal(answer: ParsedSentence, references: ParsedSentence[]): boolean {
  return GRADING_WORDS.reversals
    .filter((word) => answer.lemmas.has(word))
    .some((word) => {
      const synonyms = SYNONYM_GROUPS.filter((group) => group.includes(word)).flat();
      return !hasAnyLemma(references, [word, ...synonyms]);
    });
}

/** Returns whether an answer with no negation uses a word that the references always negate. */
function hasLostNegation(answer: ParsedSentence, references: ParsedSentence[]): boolean {
  const isAlwaysNegated = (concept: Concept): boolean => {
    const uses = listUses(concept, references);
    return concept.partOfSpeech !== 'NOUN' && uses.length > 0 && uses.every((use) => use.isNegated);
  };
  const hasNegation =
    answer.tokens.some(isNegation) || hasAnyLemma([answer], GRADING_WORDS.implicitNegations);
  return !hasNegation && answer.concepts.some(isAlwaysNegated);
}

/** Returns whether the speaker and the listener trade places: `you owe me`, `I owe you`. */
function hasSwappedRoles(answer: ParsedSentence, references: ParsedSentence[]): boolean {
  return answer.concepts
    .filter((concept) => isPredicate(concept) && concept.person !== undefined)
    .some((verb) => {
      const uses = listUses(verb, references).filter(isPredicate);
      return uses.length > 0 && uses.every(({ person }) => person && person !== verb.person);
    });
}

function isPredicate({ partOfSpeech }: Concept): boolean {
  return partOfSpeech === 'VERB' || partOfSpeech === 'ADJ';
}

function listUses({ stems }: Concept, references: ParsedSentence[]): Concept[] {
  return references
    .flatMap(({ concepts }) => concepts)
    .filter((use) => use.stems.some((stem) => stems.includes(stem)));
}

/** Adds what `answer` loses from `reference` to what it has that none of `references` has. */
function calculateCost(
  answer: ParsedSentence,
  reference: ParsedSentence,
  references: ParsedSentence[],
): number {
  const getLossCost = (concept: Concept): number => {
    const useCount = references.filter((other) => hasConcept(other, concept)).length;
    if (concept.partOfSpeech === 'NOUN' && useCount === references.length) {
      return LOSS_COSTS.sharedNoun;
    }
    return useCount > references.length / 2 ? LOSS_COSTS.usual : LOSS_COSTS.optional;
  };
  // A word that is copied from the reference cannot also stand for another of its words.
  const newWording = {
    stems: new Set([...answer.stems].filter((stem) => !reference.stems.has(stem))),
    concepts: answer.concepts.filter(
      ({ stems }) => !stems.every((stem) => reference.stems.has(stem)),
    ),
  };
  const lossCost = reference.concepts
    .filter((concept) => !concept.stems.some((stem) => answer.stems.has(stem)))
    .filter((concept) => !hasConcept(newWording, concept))
    .reduce((cost, concept) => cost + getLossCost(concept), 0);
  const additions = answer.concepts.filter(
    (concept) => !references.some((other) => hasConcept(other, concept)),
  );
  return lossCost + additions.length * ADDITION_COST;
}

function hasAnyLemma(sentences: ParsedSentence[], terms: string[]): boolean {
  return sentences.some(({ lemmas, stems }) =>
    terms.some((term) => lemmas.has(term) || stems.has(term)),
  );
}
