import {
  countFiniteVerbs,
  findLeadingVerb,
  isAuxiliary,
  isPastForm,
  parseClause,
} from '../clauses';
import { GRAMMAR } from '../grammar';
import {
  conjugateBe,
  findComplementHead,
  findFinalName,
  isPluralNoun,
  referToClauseSubject,
} from '../references';
import { hasOpenScope, isFact } from '../scope';
import {
  containsAny,
  hasCapital,
  hasTag,
  isVerbal,
  isComma,
  isGerund,
  isOneOf,
  joinWords,
  startsWithPhrase,
  type Word,
} from '../words';
import { type Boundary, isFinalAside, runsToEnd } from './boundaries';
import { describeWithParticiple } from './participles';

const QUANTIFIERS = [
  'all',
  'both',
  'each',
  'many',
  'most',
  'none',
  'one',
  'several',
  'some',
  'two',
];
const MIN_RELATIVE_WORD_COUNT = 4;

/** `A, which helps` becomes `A. This helps.` `This` can stand for a noun or for the whole clause. */
export function splitFinalRelative(boundary: Boundary): string | null {
  const { left, right } = boundary;
  if (!isFinalAside(boundary) || containsAny(left, GRAMMAR.conditions)) {
    return null;
  }
  const [pronoun, ...predicate] = right;
  if (
    isOneOf(pronoun, QUANTIFIERS) &&
    isOneOf(right[1], ['of']) &&
    isOneOf(right[2], ['which', 'whom'])
  ) {
    return `${pronoun?.text} of them ${joinWords(right.slice(3))}`;
  }
  const verb = findLeadingVerb(predicate);
  // A prediction at the end of a report is still the speaker's.
  const isReported = isOneOf(verb, GRAMMAR.modals) && hasOpenScope(left);
  if (verb === undefined || !isOneOf(pronoun, ['which', 'who']) || isReported) {
    return null;
  }
  const subject =
    pronoun?.normal === 'who' ? referToPerson(left, verb) : referToThing(boundary, verb);
  return subject === null ? null : `${subject} ${joinWords(predicate)}`;
}

function referToPerson(left: Word[], verb: Word): string | null {
  const isPlural =
    isOneOf(verb, GRAMMAR.pluralAuxiliaries) ||
    (isPluralNoun(left.at(-1)) && !verb.normal.endsWith('s'));
  return isPlural ? 'they' : findFinalName(left);
}

function showsNumber(verb: Word): boolean {
  return (
    !isOneOf(verb, [...GRAMMAR.modals, 'had', 'did']) && (isAuxiliary(verb) || !isPastForm(verb))
  );
}

function referToThing({ left, leftClause }: Boundary, verb: Word): string | null {
  // After a negation, `this` would be read as the negated fact, not as the noun.
  if (
    containsAny(leftClause.predicate, GRAMMAR.negations) &&
    !GRAMMAR.resultVerbs.includes(verb.lemma)
  ) {
    return null;
  }
  const name =
    GRAMMAR.resultVerbs.includes(verb.lemma) || isAuxiliary(verb) ? null : findFinalName(left);
  if (name !== null) {
    return name;
  }
  if (showsNumber(verb)) {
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
  const isDefinition =
    isOneOf(leftClause.subject[0], ['a', 'an', 'this', 'there']) ||
    isOneOf(head, [...GRAMMAR.summaryNouns, ...GRAMMAR.emptyNouns]);
  const modifiesHead =
    head === left.at(-1) ||
    (separator === 'comma' &&
      !isOneOf(right[0], ['that', 'which', 'who']) &&
      countFiniteVerbs(left) === 1);
  if (head === undefined || isDefinition || !modifiesHead || !isFact(left) || !runsToEnd(right)) {
    return null;
  }
  const reference = referToClauseSubject(leftClause);
  if (reference === null) {
    return null;
  }
  if (isOneOf(head, GRAMMAR.placeNouns) && isLocation(right) && !leftClause.isPast) {
    return `${reference.text} is ${joinWords(right)}`;
  }
  const predicate = isSubjectRelative(right)
    ? joinWords(right.slice(1))
    : describeWithParticiple(right, leftClause, reference);
  return predicate === null ? null : `${reference.text} ${predicate}`;
}

function isLocation(words: Word[]): boolean {
  return (
    isOneOf(words[0], ['in', 'on', 'near']) &&
    words.length > MIN_RELATIVE_WORD_COUNT &&
    words.some(hasCapital) &&
    !words.some(isVerbal)
  );
}

function isSubjectRelative(words: Word[]): boolean {
  return (
    isOneOf(words[0], ['that', 'which', 'who']) && findLeadingVerb(words.slice(1)) !== undefined
  );
}

/** `They built a dam that holds…` becomes `They built a dam. This dam holds…` */
export function splitIndefiniteModifier({
  separator,
  left,
  leftClause,
  right,
}: Boundary): string | null {
  const head = left.at(-1);
  if (
    separator !== 'none' ||
    head === undefined ||
    !endsWithNewReferent(left) ||
    !isFact(left) ||
    !runsToEnd(right)
  ) {
    return null;
  }
  const isPlural = isPluralNoun(head);

  const verb = findLeadingVerb(right.slice(1));
  if (
    verb === undefined ||
    !isOneOf(right[0], ['that', 'which']) ||
    right.length <= MIN_RELATIVE_WORD_COUNT
  ) {
    return null;
  }
  // Where the verb shows no number, only a direct object is sure to be the antecedent.
  const isAntecedent = showsNumber(verb)
    ? verb.normal.endsWith('s') !== isPlural
    : !leftClause.predicate.some((word) => hasTag(word, 'ADP'));
  return isAntecedent
    ? `${isPlural ? 'these' : 'this'} ${head.text} ${joinWords(right.slice(1))}`
    : null;
}

/** True if `words` end in `a … noun` or in a bare plural that names particular things. */
function endsWithNewReferent(words: Word[]): boolean {
  const beforeIndex = words.findLastIndex((word) => !hasTag(word, 'NOUN', 'ADJ', 'PROPN'));
  const head = words.at(-1);
  const isIndefinite = isPluralNoun(head)
    ? (hasTag(words[beforeIndex], 'VERB') && !isGerund(words[beforeIndex])) ||
      isOneOf(words[beforeIndex], ['of', 'with', 'into'])
    : isOneOf(words[beforeIndex], ['a', 'an']);
  const isIntensional = words.some(
    (word) =>
      GRAMMAR.intensionalWords.includes(word.lemma) || isOneOf(word, GRAMMAR.intensionalWords),
  );
  return (
    hasTag(head, 'NOUN') &&
    isIndefinite &&
    !isIntensional &&
    !hasTag(words[beforeIndex - 1], 'AUX') &&
    !isOneOf(head, [...GRAMMAR.summaryNouns, ...GRAMMAR.emptyNouns])
  );
}

/** `A, including B and C` becomes `A. These include B and C.` */
export function splitFinalExamples(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const marker = GRAMMAR.exampleMarkers.find((phrase) => startsWithPhrase(right, phrase));
  const isAside =
    isFinalAside(boundary) ||
    (marker === 'including' &&
      runsToEnd(right) &&
      countFiniteVerbs(right) === 0 &&
      isPluralNoun(left.at(-1)));
  if (
    marker === undefined ||
    !isAside ||
    hasOpenScope(left) ||
    containsAny(left, GRAMMAR.negations)
  ) {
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
  const mayBeList =
    right.some(isComma) ||
    (containsAny(right, ['and', 'or']) && !hasTag(left.at(-1), 'PROPN')) ||
    leftClause.predicate.some(isComma);
  if (
    !isOneOf(right[0], ['a', 'an', 'the']) ||
    mayBeList ||
    !isFinalAside(boundary) ||
    !isFact(left)
  ) {
    return null;
  }
  const head = right.find(
    (word, index) => hasTag(word, 'NOUN') && !hasTag(right[index + 1], 'NOUN'),
  );
  if (head === undefined || isPluralNoun(head) || parseClause(right) !== null) {
    return null;
  }
  const describesThing = isOneOf(head, GRAMMAR.inanimateNouns) && hasTag(left.at(-1), 'PROPN');
  const subject =
    describesThing || isOneOf(head, GRAMMAR.summaryNouns) ? 'this' : findFinalName(left);
  return subject === null
    ? null
    : `${subject} ${conjugateBe(false, leftClause.isPast)} ${joinWords(right)}`;
}
