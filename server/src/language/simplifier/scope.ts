import type { Clause } from './clauses';
import { GRAMMAR } from './grammar';
import { countFiniteVerbs } from './verbs';
import { containsAny, hasTag, isAdverbial, isComma, isOneOf, isVerbal, type Word } from './words';

const MAX_ATTRIBUTION_WORD_COUNT = 8;

export function isReportingVerb(word: Word | undefined): boolean {
  return word !== undefined && hasTag(word, 'VERB') && GRAMMAR.reportingVerbs.includes(word.lemma);
}

/** True if `words` hold a claim that may go on after them: `she said A`, `the idea that A`. */
export function hasReport(words: Word[]): boolean {
  const outerWords = words.filter((word) => !word.isNested);
  return outerWords.some((word, index) => {
    const rest = outerWords.slice(index + 1);
    const opensComplement =
      word.normal === 'that' &&
      !hasTag(rest[0], 'VERB', 'AUX', 'ADV') &&
      rest[0]?.normal !== 'of' &&
      !GRAMMAR.knowledgeVerbs.includes(outerWords[index - 1]?.lemma ?? '');
    return (opensComplement || isReportingVerb(word)) && countFiniteVerbs(rest) > 0;
  });
}

/** True if `words` end in `, she said` or `, according to…`, which covers every clause before it. */
export function hasFinalAttribution(words: Word[]): boolean {
  const commaIndex = words.findLastIndex(isComma);
  const ending = words.slice(commaIndex + 1);
  const isTag =
    ending.length <= MAX_ATTRIBUTION_WORD_COUNT && [ending[0], ending.at(-1)].some(isReportingVerb);
  // In `…, said the group, which…` a description of the speaker follows the tag.
  const hasInvertedTag = words.some(
    (word, index) =>
      isOneOf(word, ['said', 'says']) &&
      isComma(words[index - 1]) &&
      hasTag(words[index + 1], 'DET', 'PROPN') &&
      !containsAny(words.slice(index), ['that']) &&
      countFiniteVerbs(words.slice(0, index - 1)) > 1,
  );
  return commaIndex > 0 && (isTag || hasInvertedTag || ending[0]?.normal === 'according');
}

/** True if what follows `words` may still be reported or conditional. */
export function hasOpenScope(words: Word[]): boolean {
  return hasReport(words) || containsAny(words, GRAMMAR.conditions);
}

/** True if `words` have no report, condition, negation or hedge that could cover what follows. */
export function isAssertion(words: Word[]): boolean {
  return !hasOpenScope(words) && !containsAny(words, [...GRAMMAR.negations, ...GRAMMAR.hedges]);
}

/** True if `words` are an assertion about what is or was, not about what may or will be. */
export function isFact(words: Word[]): boolean {
  const hasModal = words.some((word) => isOneOf(word, GRAMMAR.modals) && word.text !== 'May');
  return isAssertion(words) && !hasModal;
}

/** True if the predicate has one verb group, so that a phrase after it can modify no other. */
export function hasSingleVerbGroup({ predicate }: Clause): boolean {
  const endIndex = predicate.findIndex((word) => !isVerbal(word) && !isAdverbial(word));
  return (
    endIndex === -1 ||
    !predicate.some(
      (word, index) =>
        index > endIndex && isVerbal(word) && !word.isNested && !isAttributive(predicate, index),
    )
  );
}

/** Detects the participle in `the revised plan`. */
function isAttributive(words: Word[], index: number): boolean {
  const previous = words[index - 1];
  return (
    (hasTag(previous, 'DET', 'ADJ') || isOneOf(previous, GRAMMAR.possessives)) &&
    hasTag(words[index + 1], 'NOUN', 'ADJ')
  );
}

/** True if a noun after `words` may stand for a whole kind, or for something that does not exist. */
export function hasIntensionalWord(words: Word[]): boolean {
  return words.some((word) =>
    [word.lemma, word.normal].some((form) => GRAMMAR.intensionalWords.includes(form)),
  );
}

/** `Presumably, A` and `According to the police, A` qualify the whole sentence. */
export function hasHedgedOpener({ opener }: Clause): boolean {
  return containsAny(opener, [...GRAMMAR.hedges, 'according']);
}

/** True if `words` end in `, she said`, after which the report may resume. */
export function endsInTag(words: Word[]): boolean {
  return isReportingVerb(words.at(-1)) && words.some(isComma);
}
