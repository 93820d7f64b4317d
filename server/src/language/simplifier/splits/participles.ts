import { conjugateVerb } from '../../text/inflection';
import {
  type Clause,
  countFiniteVerbs,
  findLeadingVerb,
  isPastForm,
  parseClause,
} from '../clauses';
import { GRAMMAR } from '../grammar';
import { conjugateBe, isPluralNoun, type Reference, referToSubject } from '../references';
import { isAssertion, isFact, isReportingVerb } from '../scope';
import {
  containsAny,
  embedWords,
  hasTag,
  isComma,
  isGerund,
  isOneOf,
  isVerbal,
  joinWords,
  type Word,
} from '../words';
import { type Boundary, isFinalAside, runsToEnd } from './boundaries';
import { findLink } from './links';

const CLAUSE_REFERENCE: Reference = { text: 'this', isPlural: false };

/** `A, making B` becomes `A. This made B.` */
export function splitFinalParticiple(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const participle = findLeadingVerb(right);
  if (
    participle === undefined ||
    !isGerund(participle) ||
    !isFinalAside(boundary) ||
    !isAssertion(left)
  ) {
    return null;
  }
  if (GRAMMAR.resultVerbs.includes(participle.lemma)) {
    return makeFinite(CLAUSE_REFERENCE, right, leftClause);
  }
  const reference = GRAMMAR.subjectVerbs.includes(participle.lemma)
    ? referToSubject(leftClause.subject)
    : null;
  return reference && makeFinite(reference, right, leftClause);
}

/** `They met at the mill, built in 1820` becomes `They met at the mill. This was built in 1820.` */
export function splitFinalPastParticiple(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const participle = findLeadingVerb(right);
  const describesThing =
    isOneOf(participle, GRAMMAR.eventParticiples) &&
    !isOneOf(participle, GRAMMAR.personParticiples);
  const hasCircumstance =
    participle !== undefined && isOneOf(right[right.indexOf(participle) + 1], ['in', 'by', 'on']);
  // After a passive, the participle may be the next item of a list: `built in May, opened in June`.
  const mayBeList =
    leftClause.predicate.some((word) => word !== leftClause.verb && isVerbal(word)) ||
    right.some(isComma);
  if (
    !describesThing ||
    !hasCircumstance ||
    mayBeList ||
    !isFinalAside(boundary) ||
    !isFact(left) ||
    hasTag(left.at(-1), 'NUM')
  ) {
    return null;
  }
  return `${isPluralNoun(left.at(-1)) ? 'these were' : 'this was'} ${joinWords(right)}`;
}

/** `A, with prices rising` becomes `A. Prices rose.` */
export function splitAbsolutePhrase(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  if (!isOneOf(right[0], ['with']) || !isFinalAside(boundary) || !isFact(left)) {
    return null;
  }
  const verbIndex = right.findIndex(isVerbal);
  const subject = right.slice(1, verbIndex);
  const hasPastForm = right.some((word) => isVerbal(word) && isPastForm(word));
  const reference = referToSubject(subject);
  const isSimpleSubject =
    hasTag(subject.at(-1), 'NOUN', 'PROPN') &&
    !subject.some((word) => hasTag(word, 'CCONJ', 'PUNCT', 'SYM'));
  // `the gold going to Peru and the silver to Chile` leaves out a second verb.
  if (
    !isGerund(right[verbIndex]) ||
    !isSimpleSubject ||
    reference === null ||
    containsAny(right, ['and', 'being', 'having']) ||
    hasPastForm ||
    isOneOf(leftClause.verb, ['has', 'have'])
  ) {
    return null;
  }
  return makeFinite({ ...reference, text: joinWords(subject) }, right.slice(verbIndex), leftClause);
}

/** `She left before finding work` becomes `She left. Then she found work.` See `participleLinks`. */
export function splitLinkedParticiple(boundary: Boundary): string | null {
  const { separator, left, leftClause, right } = boundary;
  const link = findLink(GRAMMAR.participleLinks, right, leftClause.isPast);
  const reference = referToSubject(leftClause.subject);
  if (
    link === null ||
    reference === null ||
    !isGerund(link.rest[0]) ||
    link.rest[0]?.lemma === 'have'
  ) {
    return null;
  }
  const modifiesMainVerb =
    !leftClause.predicate.some(isGerund) &&
    !hasTag(left.at(-1), 'ADV') &&
    !isOneOf(left.at(-1), GRAMMAR.timeUnits);
  // `She fell while running` gives the background of an event, not a second event.
  const isTenseClear =
    link.phrase === 'while' ? !leftClause.isPast || separator === 'comma' : leftClause.isPast;
  const clause = makeFinite(reference, link.rest, leftClause);
  return clause !== null && isTenseClear && modifiesMainVerb && isFact(left) && runsToEnd(right)
    ? `${link.opener} ${clause}`
    : null;
}

/** Turns the `-ing` phrase into a clause with the tense of `mainClause`, if that tense is clear. */
function makeFinite(subject: Reference, phrase: Word[], mainClause: Clause): string | null {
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
    !containsAny(rest, GRAMMAR.subordinators) &&
    !isReportingVerb(participle);
  // What someone was helped to do has happened, but what someone plans to do has no tense yet.
  const hasOpenInfinitive =
    !GRAMMAR.implicativeVerbs.includes(mainClause.verb.lemma) &&
    mainClause.predicate.some(
      (word, wordIndex) => word.normal === 'to' && isVerbal(mainClause.predicate[wordIndex + 1]),
    );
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
  return [subject.text, joinWords(phrase.slice(0, index)), verb, joinWords(rest)]
    .filter(Boolean)
    .join(' ');
}

function conjugateLike(
  lemma: string,
  isPlural: boolean,
  { verb, isPast, predicate }: Clause,
): string {
  if (isOneOf(verb, GRAMMAR.modals)) {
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
  return isPlural ? forms.base : forms.thirdPerson;
}

/** Returns `built in May` as `was built in May`, or null unless the participle's tense is known. */
export function describeWithParticiple(
  phrase: Word[],
  clause: Clause,
  subject: Reference,
): string | null {
  const participle = findLeadingVerb(phrase);
  const isEvent = isOneOf(participle, GRAMMAR.eventParticiples);
  if (
    (!isEvent && !isOneOf(participle, GRAMMAR.stateParticiples)) ||
    containsAny(phrase, ['since'])
  ) {
    return null;
  }
  const isPast =
    (isEvent || clause.isPast || isOneOf(phrase[0], GRAMMAR.pastAdverbs)) &&
    !containsAny(phrase, ['now', 'today']);
  return `${conjugateBe(subject.isPlural, isPast)} ${embedWords(phrase)}`;
}

/** `Founded in 1990, the firm makes toys` becomes `The firm was founded in 1990. It makes toys.` */
export function splitLeadingParticiple(words: Word[]): string[] | null {
  const clause = parseClause(words);
  const phrase = clause?.opener.slice(0, -1) ?? [];
  const reference = clause && referToSubject(clause.subject);
  // These often dangle: in `Born in Rome, her career began…` the career was not born.
  const mayDangle =
    isOneOf(phrase[0], ['based']) || isOneOf(clause?.subject[0], ['i', ...GRAMMAR.possessives]);
  if (clause === null || reference === null || mayDangle || phrase.some(isComma)) {
    return null;
  }
  const description = describeWithParticiple(phrase, clause, reference);
  return description === null
    ? null
    : [
        `${joinWords(clause.subject)} ${description}`,
        `${reference.text} ${joinWords(clause.predicate)}`,
      ];
}

/** `After leaving school, he sold cars` becomes `He left school. Then he sold cars.` */
export function splitEarlierAction(words: Word[]): string[] | null {
  const clause = parseClause(words);
  const [link, ...phrase] = clause?.opener.slice(0, -1) ?? [];
  if (
    clause === null ||
    !isOneOf(link, ['after']) ||
    !isGerund(phrase[0]) ||
    phrase.some(isComma)
  ) {
    return null;
  }
  const reference = referToSubject(clause.subject);
  if (
    reference === null ||
    !clause.isPast ||
    isOneOf(phrase[0], ['having']) ||
    isOneOf(clause.subject[0], GRAMMAR.possessives)
  ) {
    return null;
  }
  const firstSentence = makeFinite(
    { ...reference, text: joinWords(clause.subject) },
    phrase,
    clause,
  );
  return firstSentence === null
    ? null
    : [firstSentence, `then ${reference.text} ${joinWords(clause.predicate)}`];
}
