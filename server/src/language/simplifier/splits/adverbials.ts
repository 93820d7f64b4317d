import {
  type Clause,
  countFiniteVerbs,
  isAuxiliary,
  isPastForm,
  parseClause,
  startsWithInterval,
} from '../clauses';
import { GRAMMAR } from '../grammar';
import { conjugateBe, referToSubject } from '../references';
import { hasSingleVerbGroup, isAssertion, isFact } from '../scope';
import {
  containsAny,
  embedWords,
  hasTag,
  isComma,
  isGerund,
  isOneOf,
  isVerbal,
  joinWords,
  startsWithPhrase,
  type Word,
} from '../words';
import { type Boundary, isFinalAside, runsToEnd } from './boundaries';
import { findLink } from './links';

/** Returns the sentence that says what `phrase` said about `clause`, or null. */
type AdverbialRule = (phrase: Word[], clause: Clause) => string | null;

const MIN_ADVERBIAL_WORD_COUNT = 5;
const MIN_MAIN_WORD_COUNT = 6;
const MIN_LEADING_SPLIT_WORD_COUNT = 16;
const DURATION_VERBS = ['spend', 'take', 'last', 'wait', 'stay', 'live'];
const REQUIREMENT_WORDS = ['must', 'need', 'needs', 'should', 'can', 'require', 'requires'];

const ADVERBIAL_RULES: AdverbialRule[] = [
  stateCircumstance,
  stateInterval,
  stateMeans,
  statePurpose,
];

/** Gives a long last phrase a sentence of its own, if it can only modify the main verb. */
export function splitFinalAdverbial(boundary: Boundary): string | null {
  const { separator, left, leftClause, right } = boundary;
  const modifiesMainVerb =
    (separator === 'comma' ? countFiniteVerbs(left) === 1 : hasSingleVerbGroup(leftClause)) &&
    !hasTag(left.at(-1), 'ADV', 'ADP', 'ADJ') &&
    !isOneOf(left.at(-1), GRAMMAR.timeUnits);
  // In `has rules, set by law, to protect us`, the infinitive describes the noun before the aside.
  const followsAside = separator === 'comma' && leftClause.predicate.some(isComma);
  // In `met people using the app`, it may be the people who use it.
  const isComplement =
    (isOneOf(right[0], ['to']) && (takesInfinitive(left) || followsAside)) ||
    (isOneOf(right[0], ['using', 'during', 'following']) &&
      separator === 'none' &&
      hasTag(left.at(-1), 'NOUN'));
  return left.length >= MIN_MAIN_WORD_COUNT && modifiesMainVerb && !isComplement && runsToEnd(right)
    ? stateAdverbial(right, leftClause)
    : null;
}

/** `To help…, A` becomes `A. The aim is to help…`, and likewise for the other adverbials. */
export function splitLeadingAdverbial(words: Word[]): string[] | null {
  const clause = parseClause(words);
  const phrase = clause?.opener.slice(0, -1) ?? [];
  if (clause === null || !isComma(clause.opener.at(-1)) || phrase.some(isComma)) {
    return null;
  }
  const mainWords = [...clause.subject, ...clause.predicate];
  // A pronoun may refer to a noun of the opener, and must not come before it.
  // The subject cannot refer to a noun of a `to` or `by` phrase, since it is that phrase's agent.
  const isControlled = isOneOf(phrase[0], ['to', 'by']) && isVerbal(phrase[1]);
  const mayReferToOpener = containsAny(isControlled ? clause.predicate : mainWords, [
    ...GRAMMAR.anaphoricPronouns,
    'this',
    'these',
  ]);
  const isShort = words.length < MIN_LEADING_SPLIT_WORD_COUNT;
  // `Like ants leaving a nest` is a simile, not a claim about ants.
  const comparison =
    isAssertion(mainWords) && !phrase.some(isVerbal)
      ? findLink(GRAMMAR.comparisonLinks, phrase, clause.isPast)
      : null;
  const sentence =
    mayReferToOpener || isShort ? null : (comparison?.sentence ?? stateAdverbial(phrase, clause));
  return sentence === null ? null : [joinWords(mainWords), sentence];
}

/** `A, up from 5%` becomes `A. This is up from 5%.`, and likewise for every entry of `asideLinks`. */
export function splitFinalComment(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const link = findLink(GRAMMAR.asideLinks, right, leftClause.isPast);
  // In the present tense, `followed by` ranks things and tells no sequence.
  const isRanking = link?.phrase === 'followed by' && !leftClause.isPast;
  return link !== null &&
    !isRanking &&
    isFinalAside(boundary) &&
    isFact(left) &&
    !left.slice(-3).some(isComma)
    ? link.sentence
    : null;
}

function stateAdverbial(phrase: Word[], clause: Clause): string | null {
  const isDetachable =
    phrase.length >= MIN_ADVERBIAL_WORD_COUNT &&
    isAssertion([...clause.subject, ...clause.predicate]);
  return isDetachable
    ? (ADVERBIAL_RULES.map((rule) => rule(phrase, clause)).find(Boolean) ?? null)
    : null;
}

/** `because of B` becomes `This was because of B`, and likewise for every entry of `phraseLinks`. */
function stateCircumstance(phrase: Word[], { predicate, isPast }: Clause): string | null {
  const link = findLink(GRAMMAR.phraseLinks, phrase, isPast);
  const needsPast = isOneOf(phrase[0], ['after', 'as', 'following', 'during']);
  return link !== null && isFact(predicate) && (isPast || !needsPast) ? link.sentence : null;
}

/** `two days after B` becomes `This was two days after B`. */
function stateInterval(phrase: Word[], { predicate, isPast }: Clause): string | null {
  // In `spent two days after the war`, the interval is the object.
  const hasDurationVerb = predicate.some((word) => DURATION_VERBS.includes(word.lemma));
  return startsWithInterval(phrase) && isPast && isFact(predicate) && !hasDurationVerb
    ? `this was ${embedWords(phrase)}`
    : null;
}

/** `by sharing…` becomes `They did this by sharing…` */
function stateMeans(phrase: Word[], { subject, predicate, verb, isPast }: Clause): string | null {
  const reference = referToSubject(subject);
  const isMeans =
    (isOneOf(phrase[0], ['by']) && isGerund(phrase[1])) || isOneOf(phrase[0], ['using']);
  if (!isMeans || reference === null) {
    return null;
  }
  const means = embedWords(phrase);
  const secondVerb = predicate
    .slice(predicate.indexOf(verb) + 1)
    .find((word) => !hasTag(word, 'ADV'));
  if (!isAuxiliary(verb)) {
    const presentDo = reference.isPlural ? 'do' : 'does';
    return `${reference.text} ${isPast ? 'did' : presentDo} this ${means}`;
  }
  if (secondVerb === undefined || !isVerbal(secondVerb) || secondVerb.lemma === 'be') {
    return null;
  }
  if (isGerund(secondVerb)) {
    return `${reference.text} ${verb.normal} doing this ${means}`;
  }
  if (verb.lemma === 'be') {
    return isPastForm(secondVerb) ? `this ${conjugateBe(false, isPast)} done ${means}` : null;
  }
  return `${reference.text} ${verb.normal} ${verb.lemma === 'have' ? 'done' : 'do'} this ${means}`;
}

/** `in order to help…` and `to help…` become `The aim is to help…` */
function statePurpose(phrase: Word[], { predicate, isPast }: Clause): string | null {
  if (containsAny(predicate, REQUIREMENT_WORDS)) {
    return null;
  }
  const isBarePurpose = GRAMMAR.purposeVerbs.some((verb) => startsWithPhrase(phrase, `to ${verb}`));
  return isBarePurpose
    ? `the aim ${conjugateBe(false, isPast)} ${embedWords(phrase)}`
    : (findLink(GRAMMAR.purposeLinks, phrase, isPast)?.sentence ?? null);
}

/** An infinitive after a verb or noun that takes one (`asked them to`) is not a purpose. */
function takesInfinitive(words: Word[]): boolean {
  return (
    !hasTag(words.at(-1), 'NOUN', 'PROPN', 'NUM') ||
    words.some((word, index) => {
      const isAuxiliaryUse =
        hasTag(word, 'AUX') && words.slice(index + 1, index + 3).some(isVerbal);
      return (
        !isAuxiliaryUse &&
        [word.lemma, word.normal].some((form) => GRAMMAR.infinitiveHeads.includes(form))
      );
    })
  );
}
