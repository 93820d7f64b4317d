import { hasContradiction, hasSamePolarity } from './find-contradiction';
import { hasConcept, hasStem, type ParsedSentence } from './parse-sentence';

/** The cost of losing a concept. An essential one is in nearly every reference. */
const LOSS_COSTS = { essential: 4, other: 2 };
const MIN_ESSENTIAL_SHARE = 0.9;
/** The cost of a concept that no reference has. A new verb or adjective changes the most. */
const ADDITION_COSTS = { predicate: 2, other: 1 };
/** Reached by replacing one concept with an unknown verb or adjective, for example. */
const CHANGED_MEANING_COST = 4;
/** A reference is close if its similarity to the answer is within this of the highest. */
const SIMILARITY_MARGIN = 0.15;
const MIN_SIMILARITY = 0.3;

/** `references` are the prompt and the accepted answers, which all mean the same. */
export function isMeaningKept(answer: ParsedSentence, references: ParsedSentence[]): boolean {
  return (
    !hasContradiction(answer, references) &&
    listClosestReferences(answer, references).some(
      (reference) =>
        hasSamePolarity(answer, reference) &&
        calculateCost(answer, reference, references) < CHANGED_MEANING_COST,
    )
  );
}

/** A distant reference is left out, because a short or idiomatic one would match any answer. */
function listClosestReferences(
  answer: ParsedSentence,
  references: ParsedSentence[],
): ParsedSentence[] {
  const highestSimilarity = Math.max(
    ...references.map((reference) => calculateSimilarity(answer, reference)),
  );
  const threshold = Math.max(highestSimilarity - SIMILARITY_MARGIN, MIN_SIMILARITY);
  return references.filter((reference) => calculateSimilarity(answer, reference) >= threshold);
}

/** Returns the share of the words of both sentences that the other one has too. */
function calculateSimilarity(first: ParsedSentence, second: ParsedSentence): number {
  const sharedTokens = [
    ...first.tokens.filter(({ lemma }) => second.lemmas.has(lemma)),
    ...second.tokens.filter(({ lemma }) => first.lemmas.has(lemma)),
  ];
  return sharedTokens.length / (first.tokens.length + second.tokens.length);
}

/** Adds what `answer` loses from `reference` to what it has that none of `references` has. */
function calculateCost(
  answer: ParsedSentence,
  reference: ParsedSentence,
  references: ParsedSentence[],
): number {
  const removedConcepts = reference.concepts.filter((concept) => !hasStem(answer, concept));
  const addedConcepts = answer.concepts.filter((concept) => !hasStem(reference, concept));
  const lossCosts = removedConcepts
    .filter((concept) => !hasConcept(addedConcepts, concept))
    .map((concept) => {
      const useCount = references.filter(({ concepts }) => hasConcept(concepts, concept)).length;
      const isEssential = useCount >= references.length * MIN_ESSENTIAL_SHARE;
      return isEssential ? LOSS_COSTS.essential : LOSS_COSTS.other;
    });
  const additionCosts = addedConcepts
    .filter((concept) => !hasConcept(removedConcepts, concept))
    .filter((concept) => !references.some((other) => hasStem(other, concept)))
    .map(({ isPredicate }) => (isPredicate ? ADDITION_COSTS.predicate : ADDITION_COSTS.other));
  return [...lossCosts, ...additionCosts].reduce((total, cost) => total + cost, 0);
}
