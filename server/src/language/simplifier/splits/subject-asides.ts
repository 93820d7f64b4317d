import { parseClause } from '../clauses';
import { isPluralNoun, referToSubject } from '../references';
import { isAssertion, isReportingVerb } from '../scope';
import { conjugateBe } from '../verbs';
import {
  containsAny,
  embedWords,
  hasCapital,
  hasTag,
  isComma,
  isOneOf,
  isVerbal,
  joinWords,
  type Word,
} from '../words';
import { type Aside, describeAside, findAsides, startsWithVerb } from './asides';

const MIN_ROLE_WORD_COUNT = 4;

/** `The bridge, which opened in May, is closed` becomes `The bridge opened in May. It is closed.` */
export function splitSubjectAside(words: Word[]): string[] | null {
  return findAsides(words, startsWithVerb).map(detachSubjectAside).find(Boolean) ?? null;
}

function detachSubjectAside({ before, content, after }: Aside): string[] | null {
  const clause = parseClause([...before, ...after]);
  if (clause === null || clause.predicate.length !== after.length || !hasOneNoun(clause.subject)) {
    return null;
  }
  const reference = referToSubject(clause.subject);
  const description = reference && describeAside(content, clause, reference);
  if (reference === null || description === null) {
    return null;
  }
  // An opener belongs to the main verb, so the main clause then comes first.
  return clause.opener.length > 0
    ? [`${joinWords(before)} ${joinWords(after)}`, `${reference.text} ${description}`]
    : [`${joinWords(before)} ${description}`, `${reference.text} ${joinWords(after)}`];
}

/** In `the head of the bank, which…` the aside may describe either noun. */
export function hasOneNoun(subject: Word[]): boolean {
  const isName =
    hasCapital(subject.at(-1)) &&
    subject.every((word) => hasCapital(word) || hasTag(word, 'ADP', 'DET', 'PUNCT', 'CCONJ'));
  return (
    isName ||
    (hasTag(subject.at(-1), 'NOUN', 'PROPN', 'PUNCT') &&
      !subject.slice(hasTag(subject[0], 'NUM') ? 2 : 0).some((word) => hasTag(word, 'ADP', 'VERB')))
  );
}

/** `The head of sales, Ada Ray, left` becomes `Ada Ray left. Ada Ray was the head of sales.` */
export function splitNameAside(words: Word[]): string[] | null {
  return findAsides(words, startsWithVerb).map(detachRole).find(Boolean) ?? null;
}

function detachRole({ before, content, after }: Aside): string[] | null {
  const clause = parseClause([...before, ...after]);
  if (clause?.predicate.length !== after.length || !content.every(hasCapital)) {
    return null;
  }
  const { opener, subject, isPast, verb } = clause;
  const isRole =
    subject.length >= MIN_ROLE_WORD_COUNT &&
    !hasCapital(subject.at(-1)) &&
    !isPluralNoun(subject.at(-1)) &&
    !subject.some((word) => isComma(word) || isVerbal(word) || isOneOf(word, ['from'])) &&
    (isOneOf(subject[0], ['the']) || containsAny(subject, ["'s", '’s']));
  const name = joinWords(content);
  const be = conjugateBe(false, isPast && !isReportingVerb(verb));
  return isRole && isAssertion(before)
    ? [`${joinWords(opener)} ${name} ${joinWords(after)}`, `${name} ${be} ${embedWords(subject)}`]
    : null;
}
