import { type Clause, countFiniteVerbs, findLeadingVerb, hasOpenScope, isAuxiliary, isPastForm } from '../clauses';
import { GRAMMAR } from '../grammar';
import { referToSubject } from '../references';
import { containsAny, hasTag, isComma, isOneOf, joinWords, type Word } from '../words';
import type { Boundary } from './boundaries';

const MIN_FIRST_PREDICATE_WORD_COUNT = 4;

/** `The firm cut prices and hired staff` becomes `The firm cut prices. The firm hired staff.` */
export function splitSecondPredicate({ left, leftClause, right }: Boundary): string | null {
  const [link, ...predicate] = right;
  const verb = findLeadingVerb(predicate);
  const reference = referToSubject(leftClause.subject);
  if (!isOneOf(link, ['and', 'but']) || verb === undefined || reference === null) {
    return null;
  }
  const isOnlyPredicate = countFiniteVerbs(leftClause.predicate.slice(leftClause.predicate.indexOf(leftClause.verb))) === 0;
  const isFirstComplete =
    leftClause.predicate.length >= MIN_FIRST_PREDICATE_WORD_COUNT &&
    !hasTag(left.at(-1), 'VERB', 'ADP', 'AUX', 'PART');
  const isCorrelative = containsAny(left, ['both', 'only', 'either', ...GRAMMAR.subordinators]);
  if (!isOnlyPredicate || !isFirstComplete || isCorrelative || hasOpenScope(left)) {
    return null;
  }
  if (!isParallelVerb(verb, leftClause, predicate)) {
    return null;
  }
  return `${link?.normal === 'but' ? 'but ' : ''}${reference.text} ${joinWords(predicate)}`;
}

/** True if `verb` is finite like the first verb, and depends on none of its auxiliaries. */
function isParallelVerb(verb: Word, firstClause: Clause, predicate: Word[]): boolean {
  if (isAuxiliary(verb)) {
    return !(isOneOf(verb, ['have', 'do']) && containsAny(firstClause.predicate, ['to', ...GRAMMAR.modals]));
  }
  const [, secondVerb] = firstClause.predicate.filter((word) => hasTag(word, 'VERB', 'AUX'));
  if (isPastForm(verb)) {
    const hasParticiple = secondVerb !== undefined && isPastForm(secondVerb);
    const modifiesNoun = hasTag(predicate[predicate.indexOf(verb) + 1], 'NOUN', 'ADJ');
    return firstClause.isPast && !hasParticiple && !modifiesNoun && !containsAny(predicate.slice(0, 2), ['by']);
  }
  const isThirdPerson = (word: Word): boolean => word.normal.endsWith('s') && !isPastForm(word);
  const mayBePluralNoun = firstClause.predicate.some(isComma) && !hasTag(predicate[1], 'DET');
  return isThirdPerson(verb) && isThirdPerson(firstClause.verb) && !mayBePluralNoun;
}
