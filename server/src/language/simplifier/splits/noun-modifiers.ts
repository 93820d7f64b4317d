import { countFiniteVerbs, findLeadingVerb, isAuxiliary, isPastForm, parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { conjugateBe, findComplementHead, findFinalName, isPluralNoun, referToClauseSubject } from '../references';
import { hasOpenScope, isFact } from '../scope';
import { containsAny, hasTag, isComma, isOneOf, joinWords, startsWithPhrase, type Word } from '../words';
import { type Boundary, isFinalAside, runsToEnd } from './boundaries';
import { describeWithParticiple } from './participles';

const QUANTIFIERS = ['all', 'both', 'each', 'many', 'most', 'none', 'one', 'several', 'some', 'two'];
const MIN_RELATIVE_WORD_COUNT = 5;

/** `A, which helps` becomes `A. This helps.` `This` can stand for a noun or for the whole clause. */
export function splitFinalRelative(boundary: Boundary): string | null {
  const { left, right } = boundary;
  if (!isFinalAside(boundary) || containsAny(left, GRAMMAR.conditions)) {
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
  const subject = pronoun?.normal === 'who' ? referToPerson(left, verb) : referToThing(boundary, verb);
  return subject === null ? null : `${subject} ${joinWords(predicate)}`;
}

function referToPerson(left: Word[], verb: Word): string | null {
  const isPlural = isOneOf(verb, GRAMMAR.pluralAuxiliaries) || (isPluralNoun(left.at(-1)) && !verb.normal.endsWith('s'));
  return isPlural ? 'they' : findFinalName(left);
}

function referToThing({ left, leftClause }: Boundary, verb: Word): string | null {
  const showsNumber = !isOneOf(verb, [...GRAMMAR.modals, 'had', 'did']) && (isAuxiliary(verb) || !isPastForm(verb));
  if (showsNumber) {
    return verb.normal.endsWith('s') ? 'this' : 'these';
  }
  if (!isPluralNoun(left.at(-1)) || GRAMMAR.resultVerbs.includes(verb.lemma)) {
    return 'this';
  }
  return leftClause.predicate.some((word) => hasTag(word, 'ADP')) ? null : 'these';
}

/** `Avon is a town that lies…` and `Avon is a town built…` become `Avon is a town. It…` */
export function splitClassification(boundary: Boundary): string | null {
  const { separator, left, leftClause, right } = boundary;
  const head = findComplementHead(leftClause);
  // The rest of `A kiln is an oven that…` or `It is a problem that…` is the point of the sentence.
  const isDefinition = isOneOf(leftClause.subject[0], ['a', 'an', 'this', 'there']) || isOneOf(head, GRAMMAR.summaryNouns);
  const modifiesHead = head === left.at(-1) || (separator === 'comma' && !isOneOf(right[0], ['that', 'which', 'who']) && countFiniteVerbs(left) === 1);
  if (head === undefined || isDefinition || !modifiesHead || !isFact(left) || !runsToEnd(right)) {
    return null;
  }
  const reference = referToClauseSubject(leftClause);
  if (reference === null) {
    return null;
  }
  const predicate = isSubjectRelative(right) ? joinWords(right.slice(1)) : describeWithParticiple(right, leftClause, reference);
  return predicate === null ? null : `${reference.text} ${predicate}`;
}

function isSubjectRelative(words: Word[]): boolean {
  return isOneOf(words[0], ['that', 'which', 'who']) && findLeadingVerb(words.slice(1)) !== undefined;
}

/** `They built a dam that holds…` becomes `They built a dam. This dam holds…` */
export function splitIndefiniteRelative({ separator, left, leftClause, right }: Boundary): string | null {
  const articleIndex = left.findLastIndex((word) => !hasTag(word, 'NOUN', 'ADJ', 'PROPN'));
  const head = left.at(-1);
  const isIndefiniteObject = isOneOf(left[articleIndex], ['a', 'an']) && hasTag(left[articleIndex - 1], 'VERB') && hasTag(head, 'NOUN');
  // `They need a tool that…` names no particular tool, so the sentence must report a past event.
  const isPastEvent = (leftClause.isPast || isOneOf(leftClause.verb, ['has', 'have'])) && !containsAny(left, ['to', 'needed', 'wanted', 'sought', 'required']);
  if (separator !== 'none' || !isIndefiniteObject || !isPastEvent || !isSubjectRelative(right) || right.length <= MIN_RELATIVE_WORD_COUNT) {
    return null;
  }
  return isFact(left) && runsToEnd(right) ? `this ${head?.text} ${joinWords(right.slice(1))}` : null;
}

/** `A, including B and C` becomes `A. These include B and C.` */
export function splitFinalExamples(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const marker = ['including', 'such as'].find((phrase) => startsWithPhrase(right, phrase));
  if (marker === undefined || !isFinalAside(boundary) || hasOpenScope(left) || containsAny(left, GRAMMAR.negations)) {
    return null;
  }
  const examples = right.slice(marker.split(' ').length);
  if (hasTag(examples[0], 'ADP', 'SCONJ', 'ADV', 'PART')) {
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
  const mayBeList = right.some(isComma) || (containsAny(right, ['and', 'or']) && !hasTag(left.at(-1), 'PROPN')) || leftClause.predicate.some(isComma);
  if (!isOneOf(right[0], ['a', 'an', 'the']) || mayBeList || !isFinalAside(boundary) || !isFact(left)) {
    return null;
  }
  const head = right.find((word, index) => hasTag(word, 'NOUN') && !hasTag(right[index + 1], 'NOUN'));
  if (head === undefined || isPluralNoun(head) || parseClause(right) !== null) {
    return null;
  }
  const describesThing = isOneOf(head, GRAMMAR.inanimateNouns) && hasTag(left.at(-1), 'PROPN');
  const subject = describesThing || isOneOf(head, GRAMMAR.summaryNouns) ? 'this' : findFinalName(left);
  return subject === null ? null : `${subject} ${conjugateBe(false, leftClause.isPast)} ${joinWords(right)}`;
}
