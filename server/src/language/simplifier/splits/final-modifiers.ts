import { conjugateVerb } from '../../text/inflection';
import { countFiniteVerbs, findLeadingVerb, hasOpenScope, isAuxiliary, isPastForm, isPlainStatement, parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { conjugateBe, findFinalName, isPluralNoun, type Reference, referToSubject } from '../references';
import { containsAny, hasTag, isComma, isDash, isOneOf, joinWords, startsWithPhrase, type Word } from '../words';
import type { Boundary } from './boundaries';

const QUANTIFIERS = ['all', 'both', 'each', 'many', 'most', 'none', 'one', 'several', 'some', 'two'];

/** True if `right` is set off by punctuation, and the main clause does not resume after it. */
function isFinalModifier({ separator, right }: Boundary): boolean {
  const resumes = right.some(
    (word, index) =>
      isDash(word) ||
      word.text === ';' ||
      (isComma(word) && !hasTag(right[index + 1], 'NOUN', 'PROPN', 'ADJ', 'NUM') && !continuesList(right, index)),
  );
  return (separator === 'comma' || separator === 'dash') && !resumes;
}

function continuesList(words: Word[], commaIndex: number): boolean {
  const rest = words.slice(commaIndex + 1);
  return isOneOf(rest[0], ['and', 'or']) && words.slice(0, commaIndex).some(isComma) && !rest.some((word) => hasTag(word, 'VERB', 'AUX'));
}

/** `A, which helps` becomes `A. This helps.` `This` can stand for a noun or for the whole clause. */
export function splitFinalRelative(boundary: Boundary): string | null {
  const { left, right } = boundary;
  if (!isFinalModifier(boundary) || containsAny(left, GRAMMAR.conditions)) {
    return null;
  }
  const [pronoun, ...predicate] = right;
  if (isOneOf(pronoun, QUANTIFIERS) && isOneOf(right[1], ['of']) && isOneOf(right[2], ['which', 'whom'])) {
    return `${pronoun?.text} of them ${joinWords(right.slice(3))}`;
  }
  const verb = findLeadingVerb(predicate);
  if (verb === undefined || !isOneOf(pronoun, ['which', 'who'])) {
    return null;
  }
  const subject = pronoun?.normal === 'who' ? referToPerson(left, verb) : referToThing(left, verb);
  return subject === null ? null : `${subject} ${joinWords(predicate)}`;
}

function referToPerson(left: Word[], verb: Word): string | null {
  return isOneOf(verb, GRAMMAR.pluralAuxiliaries) || (isPluralNoun(left.at(-1)) && !verb.normal.endsWith('s'))
    ? 'they'
    : findFinalName(left);
}

function referToThing(left: Word[], verb: Word): string | null {
  const isTensedForNumber = !isOneOf(verb, [...GRAMMAR.modals, 'had', 'did']) && (isAuxiliary(verb) || !isPastForm(verb));
  if (isTensedForNumber) {
    return verb.normal.endsWith('s') ? 'this' : 'these';
  }
  const describesClause = GRAMMAR.resultVerbs.includes(verb.lemma);
  return isPluralNoun(left.at(-1)) && !describesClause ? 'these' : 'this';
}

/** `A, making B` becomes `A. This made B.` */
export function splitFinalParticiple(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const participle = findLeadingVerb(right);
  if (!isFinalModifier(boundary) || !participle?.normal.endsWith('ing') || !isPlainStatement(left)) {
    return null;
  }
  const index = right.indexOf(participle);
  const rest = right.slice(index + 1);
  const hasParallelParticiple = rest.some(
    (word, restIndex) => word.normal.endsWith('ing') && (hasTag(rest[restIndex - 1], 'CCONJ', 'ADV') || isComma(rest[restIndex - 1])),
  );
  const reference = referToAgent(participle, boundary);
  const isTenseClear = countFiniteVerbs(left) === 1 && !isOneOf(leftClause.verb, ['has', 'have']) && !containsAny(leftClause.predicate.slice(0, 4), ['to']);
  if (reference === null || hasParallelParticiple || !isTenseClear || containsAny(right.slice(0, index), ['not'])) {
    return null;
  }
  const forms = conjugateVerb(participle.lemma);
  const presentForm = reference.isPlural ? forms.base : forms.thirdPerson;
  const subject = `${reference.text} ${joinWords(right.slice(0, index))}`.trim();
  return `${subject} ${leftClause.isPast ? forms.past : presentForm} ${joinWords(rest)}`;
}

function referToAgent(participle: Word, { leftClause }: Boundary): Reference | null {
  if (GRAMMAR.resultVerbs.includes(participle.lemma)) {
    return { text: 'this', isPlural: false };
  }
  return GRAMMAR.subjectVerbs.includes(participle.lemma) ? referToSubject(leftClause.subject) : null;
}

/** `A, including B and C` becomes `A. These include B and C.` */
export function splitFinalExamples(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const marker = ['including', 'such as'].find((phrase) => startsWithPhrase(right, phrase));
  if (marker === undefined || !isFinalModifier(boundary) || hasOpenScope(left) || containsAny(left, GRAMMAR.negations)) {
    return null;
  }
  const examples = right.slice(marker.split(' ').length);
  if (hasTag(examples[0], 'ADP', 'SCONJ', 'ADV', 'PART') || countFiniteVerbs(examples) > 0) {
    return null;
  }
  const isPlural = isPluralNoun(left.at(-1));
  if (leftClause.isPast) {
    return `${isPlural ? 'these' : 'this'} included ${joinWords(examples)}`;
  }
  return `${isPlural ? 'these include' : 'this includes'} ${joinWords(examples)}`;
}

/** `They met Ada Ray, a chemist` becomes `They met Ada Ray. Ada Ray was a chemist.` */
export function splitFinalAppositive(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const isNounPhrase = isOneOf(right[0], ['a', 'an', 'the']) && parseClause(right) === null;
  const mayBeList = containsAny(right, ['and', 'or']) || right.some(isComma);
  if (!isFinalModifier(boundary) || !isNounPhrase || mayBeList || !isPlainStatement(left)) {
    return null;
  }
  const head = right.find((word, index) => hasTag(word, 'NOUN') && !hasTag(right[index + 1], 'NOUN'));
  const subject = isOneOf(head, GRAMMAR.summaryNouns) ? 'this' : findFinalName(left);
  if (subject === null || head === undefined || isPluralNoun(head)) {
    return null;
  }
  return `${subject} ${conjugateBe(false, leftClause.isPast)} ${joinWords(right)}`;
}
