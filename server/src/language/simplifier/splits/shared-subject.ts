import { conjugateVerb } from '../../text/inflection';
import {
  type Clause,
  countFiniteVerbs,
  findLeadingVerb,
  isAuxiliary,
  isPastForm,
} from '../clauses';
import { GRAMMAR } from '../grammar';
import { referToClauseSubject } from '../references';
import {
  hasOpenScope,
  hasReport,
  hasSingleVerbGroup,
  isAssertion,
  isReportingVerb,
} from '../scope';
import {
  containsAny,
  hasTag,
  isAdverbial,
  isComma,
  isGerund,
  isOneOf,
  isVerbal,
  joinWords,
  startsWithPhrase,
  type Word,
} from '../words';
import type { Boundary } from './boundaries';

const MAX_LIST_ITEM_WORD_COUNT = 2;
const MIN_FIRST_PREDICATE_WORD_COUNT = 3;
/** Each is the past tense of one verb and the base form of another. */
const PAST_HOMOGRAPHS = ['saw', 'found', 'wound', 'lay', 'fell', 'ground', 'bore'];

/** `The staff cut prices and hired help` becomes `The staff cut prices. They hired help.` */
export function splitSecondPredicate(boundary: Boundary): string | null {
  const { leftClause, right } = boundary;
  const [link, ...predicate] = right;
  const verb = findLeadingVerb(predicate);
  if (!isOneOf(link, ['and', 'but']) || verb === undefined || !endsMainPredicate(boundary, verb)) {
    return null;
  }
  const reference = referToClauseSubject(leftClause);
  const next = predicate[predicate.indexOf(verb) + 1];
  const sharedWords =
    findSharedVerbs(verb, next, leftClause) ?? (isFinite(verb, next, leftClause) ? [] : null);
  if (reference === null || sharedWords === null) {
    return null;
  }
  const opener = link?.normal === 'but' ? 'but' : '';
  return [opener, reference.text, joinWords(sharedWords), joinWords(predicate)]
    .filter(Boolean)
    .join(' ');
}

/** `It is likely to rain and to snow` becomes `It is likely to rain. It is likely to snow.` */
export function splitSecondInfinitive({ left, leftClause, right }: Boundary): string | null {
  const { predicate } = leftClause;
  const toIndex = predicate.findIndex((word) => word.normal === 'to');
  const sharedWords = predicate.slice(0, Math.max(0, toIndex));
  const infinitive = predicate.slice(toIndex + 1);
  const isOnlyInfinitive =
    sharedWords.length > 0 &&
    sharedWords.every((word) => hasTag(word, 'VERB', 'AUX', 'ADV', 'ADJ')) &&
    isVerbal(infinitive[0]) &&
    hasSingleVerbGroup({ ...leftClause, predicate: infinitive });
  const isSecondInfinitive = startsWithPhrase(right, 'and to') && isVerbal(right[2]);
  const reference = referToClauseSubject(leftClause);
  return isOnlyInfinitive &&
    isSecondInfinitive &&
    reference !== null &&
    !hasOpenScope(left) &&
    !predicate.some(isComma) &&
    !containsAny(predicate, ['both'])
    ? `${reference.text} ${joinWords(sharedWords)} ${joinWords(right.slice(1))}`
    : null;
}

/** `It reached the coast, closed the port and…` becomes `It reached the coast. It closed…` */
export function splitVerbSeries({ separator, left, leftClause, right }: Boundary): string | null {
  const startsPredicate = (index: number): boolean => {
    const verb = right[index];
    return (
      verb !== undefined &&
      hasTag(verb, 'VERB') &&
      isPastForm(verb) &&
      hasTag(right[index + 1], 'DET', 'PRON', 'NUM')
    );
  };
  const linkIndex = right.findIndex(
    (word, index) => word.normal === 'and' && startsPredicate(index + 1),
  );
  const isSeries =
    separator === 'comma' &&
    startsPredicate(0) &&
    linkIndex !== -1 &&
    !isOneOf(right[0], GRAMMAR.stateParticiples);
  const isFirstItem =
    leftClause.isPast &&
    !isAuxiliary(leftClause.verb) &&
    hasSingleVerbGroup(leftClause) &&
    !leftClause.predicate.some(isComma);
  const reference = referToClauseSubject(leftClause);
  return isSeries && isFirstItem && isAssertion(left) && reference !== null
    ? `${reference.text} ${joinWords(right)}`
    : null;
}

function endsMainPredicate({ separator, left, leftClause }: Boundary, secondVerb: Word): boolean {
  const { opener, predicate, verb } = leftClause;
  // `and` after `slow, costly` closes that list as well.
  const endsInList =
    left.slice(-MAX_LIST_ITEM_WORD_COUNT - 1).some(isComma) &&
    hasTag(left.at(-1), 'ADJ', 'NOUN') &&
    separator === 'none';
  const isOnlyPredicate =
    !hasTag(left.at(-1), 'VERB', 'ADP') &&
    !isOneOf(left.at(-2), ['help']) &&
    countFiniteVerbs(predicate.slice(predicate.indexOf(verb))) === 0 &&
    !containsAny(predicate, GRAMMAR.subordinators) &&
    !hasOpenScope(left);
  // The only comma of a predicate closes its subordinate clauses.
  const closesSubordinateClauses =
    separator === 'comma' &&
    !predicate.some(isComma) &&
    !containsAny(left, GRAMMAR.conditions) &&
    (!hasReport(left) || isReportingVerb(secondVerb));
  // In `had been tested by A, a lab, and had been sold`, the repeated verb marks the main clause.
  const repeatsMainVerb =
    separator === 'comma' &&
    secondVerb.normal === verb.normal &&
    predicate.filter((word) => word.normal === verb.normal).length === 1;
  return (
    !endsInList &&
    predicate.length >= MIN_FIRST_PREDICATE_WORD_COUNT &&
    !containsAny(predicate, ['both', 'either', 'only']) &&
    !containsAny(opener, GRAMMAR.hedges) &&
    (isOnlyPredicate || closesSubordinateClauses || repeatsMainVerb)
  );
}

/** Returns `plans to` for `plans to cut prices and hire help`, if `secondVerb` depends on it. */
function findSharedVerbs(secondVerb: Word, next: Word | undefined, clause: Clause): Word[] | null {
  const { predicate } = clause;
  const endIndex = predicate.findIndex(
    (word, index) =>
      !isVerbal(word) &&
      !isAdverbial(word) &&
      !(word.normal === 'to' && isVerbal(predicate[index + 1])),
  );
  const verbIndex = predicate.slice(0, endIndex).findLastIndex(isVerbal);
  const firstVerb = predicate[verbIndex];
  const sharedWords = predicate.slice(0, verbIndex).filter((word) => !hasTag(word, 'ADV'));
  const isOnlyChain =
    hasSingleVerbGroup({ ...clause, predicate: predicate.slice(verbIndex) }) &&
    !predicate.some(isComma) &&
    !containsAny(predicate, [...GRAMMAR.negations, 'perhaps', 'possibly', 'probably']);
  if (firstVerb === undefined || sharedWords.length === 0 || !isOnlyChain) {
    return null;
  }
  const hasObject = hasTag(next, 'DET', 'PRON', 'NOUN', 'ADJ');
  if (isGerund(firstVerb)) {
    return isGerund(secondVerb) && hasTag(next, 'DET', 'PRON') ? sharedWords : null;
  }
  if (!isPastForm(firstVerb)) {
    const areBaseForms = [firstVerb, secondVerb].every((verb) => verb.normal === verb.lemma);
    return areBaseForms && hasObject && !isAuxiliary(secondVerb) ? sharedWords : null;
  }
  // A passive has no object, and a perfect with none may be a passive of another kind.
  const isSameVoice =
    sharedWords.at(-1)?.lemma === 'be'
      ? isOneOf(next, ['by']) ||
        (isOneOf(secondVerb, GRAMMAR.eventParticiples) && hasTag(next, 'ADP'))
      : hasTag(next, 'DET', 'PRON');
  return isSameVoice && secondVerb.normal === conjugateVerb(secondVerb.lemma).participle
    ? sharedWords
    : null;
}

function isFinite(secondVerb: Word, next: Word | undefined, clause: Clause): boolean {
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
    return isPluralPresent && hasSingleVerbGroup(clause) && hasTag(next, 'DET', 'PRON');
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
  return (
    isPastOnly || hasTag(next, 'DET', 'PRON') || (!hasParticiple && !hasTag(next, 'NOUN', 'ADJ'))
  );
}
