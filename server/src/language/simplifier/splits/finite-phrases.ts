import { conjugateVerb } from '../../text/inflection';
import type { Clause } from '../clauses';
import { GRAMMAR } from '../grammar';
import type { Reference } from '../references';
import { isReportingVerb } from '../scope';
import { conjugateBe, countFiniteVerbs, hasInfinitive } from '../verbs';
import {
  containsAny,
  hasTag,
  isComma,
  isGerund,
  isOneOf,
  isVerbal,
  joinParts,
  joinWords,
  type Word,
} from '../words';

/** Turns the `-ing` phrase into a clause with the tense of `mainClause`, if that tense is clear. */
export function makeFinite(subject: Reference, phrase: Word[], mainClause: Clause): string | null {
  const index = phrase.findIndex(isGerund);
  const participle = phrase[index];
  const rest = phrase.slice(index + 1);
  const hasSecondParticiple = rest.some(
    (word, restIndex) =>
      word.normal.endsWith('ing') &&
      (hasTag(rest[restIndex - 1], 'CCONJ', 'ADV') || isComma(rest[restIndex - 1])),
  );
  // In `writing letters is rare`, the `-ing` phrase is the subject of a clause.
  const isSubject =
    countFiniteVerbs(rest) > 0 &&
    !containsAny(rest, [...GRAMMAR.subordinators, ...GRAMMAR.clausePrepositions]) &&
    !isReportingVerb(participle);
  // What someone was helped to do has happened, but what someone plans to do has no tense yet.
  const hasOpenInfinitive =
    !GRAMMAR.implicativeVerbs.includes(mainClause.verb.lemma) &&
    hasInfinitive(mainClause.predicate);
  const hasOtherVerb = countFiniteVerbs(mainClause.predicate) > 0 || hasOpenInfinitive;
  if (
    participle === undefined ||
    hasSecondParticiple ||
    isSubject ||
    hasOtherVerb ||
    containsAny(phrase.slice(0, index), ['not', 'thereby'])
  ) {
    return null;
  }
  const verb = conjugateLike(participle.lemma, subject.isPlural, mainClause);
  return joinParts(subject.text, joinWords(phrase.slice(0, index)), verb, joinWords(rest));
}

function conjugateLike(
  lemma: string,
  isPlural: boolean,
  { verb, isPast, predicate }: Clause,
): string {
  // In `It can fly, suggesting…`, the suggestion is not a mere possibility.
  if (isOneOf(verb, GRAMMAR.modals) && !GRAMMAR.reportingVerbs.includes(lemma)) {
    return `${verb.normal} ${lemma}`;
  }
  if (lemma === 'be') {
    return conjugateBe(isPlural, isPast);
  }
  const forms = conjugateVerb(lemma);
  const secondVerb = predicate
    .slice(predicate.indexOf(verb) + 1)
    .find((word) => !hasTag(word, 'ADV', 'ADJ', 'ADP', 'SCONJ'));
  if (isOneOf(verb, ['has', 'have']) && isVerbal(secondVerb)) {
    return `${isPlural ? 'have' : 'has'} ${forms.participle}`;
  }
  if (isPast) {
    return forms.past;
  }
  if (verb.lemma === 'be' && isGerund(secondVerb)) {
    return `${conjugateBe(isPlural, false)} ${forms.gerund}`;
  }
  return isPlural ? forms.base : forms.thirdPerson;
}
