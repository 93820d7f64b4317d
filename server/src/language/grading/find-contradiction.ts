import { GRADING_WORDS, OPPOSITES, SYNONYM_GROUPS } from './grading-words';
import { type Concept, isNegation, listWordPairs, type ParsedSentence } from './parse-sentence';

/** Each applies to a pair of words. After the excluded words, both pronouns are common. */
const PRONOUN_SWAPS: [pattern: RegExp, replacement: string][] = [
  [/(?<!^(?:if|to|for|with|can|could|will|would|do|are|that)) you$/, ' me'],
  [/(?<!^(?:to|for|with)) me$/, ' you'],
  [/^my /, 'your '],
  [/^your /, 'my '],
];

/** Returns whether `answer` says something that all of `references` together rule out. */
export function hasContradiction(answer: ParsedSentence, references: ParsedSentence[]): boolean {
  return [
    hasLostFact,
    hasNewOpposite,
    hasNewReversal,
    hasLostNegation,
    hasSwappedRoles,
    hasSwappedPronoun,
  ].some((hasConflict) => hasConflict(answer, references));
}

/** A negation and an opposite cancel out: `is not well`, `is ill`. A negated copy never does. */
export function hasSamePolarity(answer: ParsedSentence, reference: ParsedSentence): boolean {
  const isAnswerNegated = answer.tokens.some(isNegation);
  const usesOpposite = hasOpposite(answer, [reference]);
  if (isAnswerNegated === reference.tokens.some(isNegation)) {
    return !usesOpposite;
  }
  const [negated, affirmed] = isAnswerNegated ? [answer, reference] : [reference, answer];
  if (
    negated.concepts.some(
      (concept) => concept.isNegated && listUses(concept, [affirmed]).length > 0,
    )
  ) {
    return false;
  }
  return (
    usesOpposite ||
    GRADING_WORDS.implicitNegations.some(
      (word) => affirmed.lemmas.has(word) && !negated.lemmas.has(word),
    )
  );
}

/** The numbers and times that every reference has must stay. */
function hasLostFact(answer: ParsedSentence, references: ParsedSentence[]): boolean {
  const referenceFacts = references.map(listFacts);
  const answerFacts = listFacts(answer);
  return referenceFacts
    .flat()
    .filter((fact) => referenceFacts.every((facts) => facts.includes(fact)))
    .some((fact) => !answerFacts.includes(fact));
}

function listFacts({ tokens }: ParsedSentence): string[] {
  return tokens
    .filter(
      ({ lemma, partOfSpeech }) =>
        GRADING_WORDS.times.has(lemma) || (partOfSpeech === 'NUM' && lemma !== 'one'),
    )
    .map(({ lemma }) => lemma);
}

function hasNewOpposite(answer: ParsedSentence, references: ParsedSentence[]): boolean {
  return !answer.tokens.some(isNegation) && hasOpposite(answer, references);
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
    .filter((word) => hasAnyLemma([answer], [word]))
    .some((word) => {
      const synonyms = SYNONYM_GROUPS.filter((group) => group.includes(word)).flat();
      return !hasAnyLemma(references, [word, ...synonyms]);
    });
}

/** Returns whether an answer with no negation uses a word that the references always negate. */
function hasLostNegation(answer: ParsedSentence, references: ParsedSentence[]): boolean {
  const isAlwaysNegated = (concept: Concept): boolean => {
    const uses = listUses(concept, references);
    return uses.length > 0 && uses.every(({ isNegated }) => isNegated);
  };
  const hasNegation =
    answer.tokens.some(isNegation) || hasAnyLemma([answer], GRADING_WORDS.implicitNegations);
  return !hasNegation && answer.concepts.some(isAlwaysNegated);
}

/** Returns whether the speaker and the listener trade places: `you owe me`, `I owe you`. */
function hasSwappedRoles(answer: ParsedSentence, references: ParsedSentence[]): boolean {
  return answer.concepts.some((concept) => {
    const persons = listUses(concept, references).flatMap(({ person }) => person ?? []);
    return concept.person !== undefined && persons.length > 0 && !persons.includes(concept.person);
  });
}

/** Returns whether a pronoun changes its person beside the same word: `call me`, `call you`. */
function hasSwappedPronoun(answer: ParsedSentence, references: ParsedSentence[]): boolean {
  const referencePairs = references.flatMap(listWordPairs);
  return listWordPairs(answer)
    .filter((pair) => !referencePairs.includes(pair))
    .some((pair) =>
      PRONOUN_SWAPS.some(([pattern, replacement]) =>
        referencePairs.includes(pair.replace(pattern, replacement)),
      ),
    );
}

/** Returns the verbs and adjectives of `references` that are the same word as `concept`. */
function listUses({ stems, isPredicate }: Concept, references: ParsedSentence[]): Concept[] {
  return references
    .flatMap(({ concepts }) => concepts)
    .filter((use) => isPredicate && use.isPredicate)
    .filter((use) => use.stems.some((stem) => stems.includes(stem)));
}

function hasAnyLemma(sentences: ParsedSentence[], terms: string[]): boolean {
  return sentences.some(({ lemmas }) => terms.some((term) => lemmas.has(term)));
}
