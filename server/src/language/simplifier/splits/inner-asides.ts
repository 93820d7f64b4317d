import { countFiniteVerbs, findLeadingVerb, parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import {
  conjugateBe,
  findFinalName,
  isPluralNoun,
  referToFinalNoun,
  referToSubject,
} from '../references';
import { isAssertion, isReportingVerb } from '../scope';
import {
  containsAny,
  embedWords,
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

const MIN_ROLE_WORD_COUNT = 4;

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
    subject.every((word) => hasCapital(word) || hasTag(word, 'ADP', 'DET', 'PUNCT', 'CCONJ'));
  return (
    isName ||
    (hasTag(subject.at(-1), 'NOUN', 'PROPN', 'PUNCT') &&
      !subject.some((word) => hasTag(word, 'ADP', 'VERB')))
  );
}

/** `They met Ada Ray, a chemist, in May` becomes `They met Ada Ray in May. Ada Ray was a chemist.` */
export function splitNounAside(words: Word[]): string[] | null {
  return (
    findAsides(words, () => true)
      .map(detachNounAside)
      .find(Boolean) ?? null
  );
}

function detachNounAside({ before, content, after }: Aside): string[] | null {
  const clause = parseClause([...before, ...after]);
  const continuesClause =
    hasTag(after[0], 'ADP', 'PART') &&
    !containsAny(after.slice(0, 2), ['including', 'such', 'which', 'whom']);
  const isDescription = isOneOf(content[0], ['which', 'who', ...GRAMMAR.stateParticiples]);
  const text = findFinalName(before) ?? (isDescription ? referToFinalNoun(before) : null);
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
    !subject.some((word) => isComma(word) || isVerbal(word)) &&
    (isOneOf(subject[0], ['the']) || containsAny(subject, ["'s", '’s']));
  const name = joinWords(content);
  const be = conjugateBe(false, isPast && !isReportingVerb(verb));
  return isRole && isAssertion(before)
    ? [`${joinWords(opener)} ${name} ${joinWords(after)}`, `${name} ${be} ${embedWords(subject)}`]
    : null;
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

/** `The suits – they cost £900 – are heavy` becomes `The suits are heavy. They cost £900.` */
export function splitInnerClause(words: Word[]): string[] | null {
  const aside = findAsides(words, () => true).find(
    ({ before, content, after }) =>
      !isComma(words[before.length]) &&
      isOneOf(content[0], GRAMMAR.subjectPronouns) &&
      parseClause(content) !== null &&
      !content.some(isReportingVerb) &&
      !hasTag(after[0], 'PUNCT') &&
      parseClause([...before, ...after]) !== null,
  );
  return aside === undefined
    ? null
    : [joinWords([...aside.before, ...aside.after]), joinWords(aside.content)];
}

/** `Two firms (Avon and Ray) closed` becomes `Two firms closed. They were Avon and Ray.` */
export function splitInnerList(words: Word[]): string[] | null {
  return findAsides(words, startsWithVerb).map(detachList).find(Boolean) ?? null;
}

function detachList({ before, content, after }: Aside): string[] | null {
  const clause = parseClause([...before, ...after]);
  const isNameList =
    content.some((word) => isOneOf(word, [',', 'and'])) &&
    content.every((word) => hasCapital(word) || hasTag(word, 'PUNCT', 'CCONJ'));
  if (
    clause?.predicate.length !== after.length ||
    !isNameList ||
    !hasTag(clause.subject[0], 'NUM')
  ) {
    return null;
  }
  return referToSubject(clause.subject)?.isPlural === true
    ? [
        joinWords([...before, ...after]),
        `they ${conjugateBe(true, clause.isPast)} ${joinWords(content)}`,
      ]
    : null;
}
