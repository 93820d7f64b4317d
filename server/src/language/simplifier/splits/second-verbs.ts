import { conjugateVerb } from '../../text/inflection';
import type { Clause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { hasSingleVerbGroup, isReportingVerb } from '../scope';
import { isAuxiliary, isPastForm } from '../verbs';
import { containsAny, hasTag, isComma, isOneOf, isVerbal, type Word } from '../words';

/** Each is the past tense of one verb and the base form of another. */
const PAST_HOMOGRAPHS = ['saw', 'found', 'wound', 'lay', 'fell', 'ground', 'bore'];
/** Each is a verb and a plural noun, and takes a `that` clause as either. */
const PLURAL_HOMOGRAPHS = ['reports', 'claims', 'estimates', 'fears', 'hopes', 'notes'];

/** True if `secondVerb`, after a conjunction, has a tense of its own and the subject of `clause`. */
export function isFiniteSecondVerb(
  secondVerb: Word,
  next: Word | undefined,
  clause: Clause,
): boolean {
  const { predicate, verb } = clause;
  if (isAuxiliary(secondVerb)) {
    const mayBeInfinitive =
      isOneOf(secondVerb, ['have', 'do']) && containsAny(predicate, ['to', ...GRAMMAR.modals]);
    return !mayBeInfinitive;
  }
  if (isPastForm(secondVerb)) {
    return isFinitePast(secondVerb, next, clause);
  }
  if (secondVerb.normal === secondVerb.lemma) {
    const isPluralPresent = verb.normal === verb.lemma && !isAuxiliary(verb);
    const statesAim =
      isOneOf(secondVerb, GRAMMAR.infinitiveVerbs) &&
      isOneOf(next, ['to']) &&
      isOneOf(verb, ['are', 'have']) &&
      !containsAny(predicate, ['to']);
    return (
      statesAim || (isPluralPresent && hasSingleVerbGroup(clause) && hasTag(next, 'DET', 'PRON'))
    );
  }
  if (isReportingVerb(secondVerb) && secondVerb.normal.endsWith('s') && isOneOf(next, ['that'])) {
    return !isOneOf(secondVerb, PLURAL_HOMOGRAPHS);
  }
  // After a passive, `and holds a…` tells what is true now.
  if (isAuxiliary(verb) && clause.isPast) {
    return secondVerb.normal.endsWith('s') && hasTag(next, 'DET', 'NUM');
  }
  const mayBePluralNoun = predicate.some(isComma) && !hasTag(next, 'DET');
  return (
    [verb, secondVerb].every((word) => word.normal.endsWith('s') && !isPastForm(word)) &&
    !mayBePluralNoun
  );
}

/** After a passive, an `-ed` verb is a second participle unless it has an object. */
function isFinitePast(
  secondVerb: Word,
  next: Word | undefined,
  { isPast, predicate, verb }: Clause,
): boolean {
  const hasParticiple = predicate.some(
    (word) => word !== verb && isVerbal(word) && isPastForm(word),
  );
  const mayBeInfinitive = isOneOf(secondVerb, PAST_HOMOGRAPHS) && containsAny(predicate, ['to']);
  if (!isPast || mayBeInfinitive || isOneOf(verb, ['had', 'did']) || isOneOf(next, ['by'])) {
    return false;
  }
  const isPastOnly =
    secondVerb.normal !== conjugateVerb(secondVerb.lemma).participle || secondVerb.lemma === 'die';
  const hasObject =
    hasTag(next, 'DET', 'PRON') ||
    (isOneOf(secondVerb, GRAMMAR.transitivePasts) && hasTag(next, 'NOUN', 'PROPN', 'ADJ', 'NUM'));
  return isPastOnly || hasObject || (!hasParticiple && !hasTag(next, 'NOUN', 'ADJ'));
}
