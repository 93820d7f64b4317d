import { countFiniteVerbs, findLeadingVerb, parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { findFinalName, isPluralNoun, referToSubject } from '../references';
import { isAssertion, isReportingVerb } from '../scope';
import {
  containsAny,
  hasCapital,
  hasTag,
  isComma,
  isOneOf,
  isVerbal,
  joinWords,
  startsWithPhrase,
  type Word,
} from '../words';
import { type Aside, describeAside, findAsides } from './asides';

/** `The bridge, which opened in May, is closed` becomes `The bridge opened in May. It is closed.` */
export function splitSubjectAside(words: Word[]): string[] | null {
  return findAsides(words, startsWithVerb).map(detachSubjectAside).find(Boolean) ?? null;
}

function startsWithVerb(words: Word[]): boolean {
  return findLeadingVerb(words) !== undefined;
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
function hasOneNoun(subject: Word[]): boolean {
  const isName =
    hasCapital(subject.at(-1)) &&
    subject.every((word) => hasCapital(word) || hasTag(word, 'ADP', 'DET', 'PUNCT'));
  return (
    isName ||
    (hasTag(subject.at(-1), 'NOUN', 'PROPN', 'PUNCT') &&
      !subject.some((word) => hasTag(word, 'ADP', 'VERB')))
  );
}

/** `They met Ada Ray, a chemist, in May` becomes `They met Ada Ray in May. Ada Ray was a chemist.` */
export function splitObjectAside(words: Word[]): string[] | null {
  return (
    findAsides(words, () => true)
      .map(detachObjectAside)
      .find(Boolean) ?? null
  );
}

function detachObjectAside({ before, content, after }: Aside): string[] | null {
  const clause = parseClause([...before, ...after]);
  const continuesClause =
    hasTag(after[0], 'ADP', 'PART') &&
    !containsAny(after.slice(0, 2), ['including', 'such', 'which', 'whom']);
  const text =
    findFinalName(before) ?? (isOneOf(content[0], ['which', 'who']) ? repeatObject(before) : null);
  if (clause === null || text === null || !continuesClause || hasCapital(content[0])) {
    return null;
  }
  const description = describeAside(content, clause, {
    text,
    isPlural: isPluralNoun(before.at(-1)),
  });
  return description === null
    ? null
    : [`${joinWords(before)} ${joinWords(after)}`, `${text} ${description}`];
}

/** Returns `the site` for `They chose the old site`, where no other noun competes with it. */
function repeatObject(words: Word[]): string | null {
  const determinerIndex = words.findLastIndex((word) => !hasTag(word, 'NOUN', 'ADJ'));
  const head = words.at(-1);
  const isObject =
    isOneOf(words[determinerIndex], ['the', 'this', 'these']) &&
    hasTag(words[determinerIndex - 1], 'VERB');
  return isObject && hasTag(head, 'NOUN') ? `the ${head?.text}` : null;
}

/** `Some birds, such as owls, hunt at night` gains `These birds include owls.` */
export function splitInnerExamples(words: Word[]): string[] | null {
  return findAsides(words, startsWithVerb).map(detachExamples).find(Boolean) ?? null;
}

function detachExamples({ before, content, after }: Aside): string[] | null {
  const marker = GRAMMAR.exampleMarkers.find((phrase) => startsWithPhrase(content, phrase));
  const clause = parseClause([...before, ...after]);
  const head = before.at(-1);
  if (marker === undefined || clause === null || !isPluralNoun(head) || after.length === 0) {
    return null;
  }
  const examples = content.slice(marker.split(' ').length);
  const isNounList =
    !hasTag(examples[0], 'ADP', 'SCONJ', 'ADV', 'PART') &&
    !isVerbal(examples[0]) &&
    (countFiniteVerbs(examples) === 0 || containsAny(examples, ['that', 'who']));
  if (
    !isNounList ||
    !isAssertion(before) ||
    before.some(isReportingVerb) ||
    isComma(after[0]) ||
    !hasOneNoun(clause.subject)
  ) {
    return null;
  }
  const verb = clause.isPast ? 'included' : 'include';
  return [
    `${joinWords(before)} ${joinWords(after)}`,
    `these ${head?.text.toLowerCase()} ${verb} ${joinWords(examples)}`,
  ];
}
