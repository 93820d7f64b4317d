import type { Clause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { startsWithInterval } from '../openers';
import { referToClauseSubject } from '../references';
import { conjugateBe, isAuxiliary, isPastForm } from '../verbs';
import {
  containsAny,
  embedWords,
  hasTag,
  isGerund,
  isOneOf,
  isVerbal,
  startsWithPhrase,
  type Word,
} from '../words';
import { findLink } from './links';

type AdverbialRule = (phrase: Word[], clause: Clause) => string | null;

const MIN_ADVERBIAL_WORD_COUNT = 5;
const MAX_VERB_GROUP_LENGTH = 4;
const DURATION_VERBS = ['spend', 'take', 'last', 'wait', 'stay', 'live'];
const REQUIREMENT_WORDS = ['must', 'need', 'needs', 'should', 'can', 'require', 'requires'];

const ADVERBIAL_RULES: AdverbialRule[] = [
  stateCircumstance,
  stateInterval,
  stateMeans,
  statePurpose,
];

/** Returns the sentence that says what `phrase` said about `clause`, or null. */
export function stateAdverbial(phrase: Word[], clause: Clause): string | null {
  const { subject, predicate, verb } = clause;
  const isHedged = containsAny(
    [...subject, ...predicate.slice(0, predicate.indexOf(verb) + MAX_VERB_GROUP_LENGTH)],
    GRAMMAR.hedges,
  );
  return phrase.length >= MIN_ADVERBIAL_WORD_COUNT && !isHedged
    ? (ADVERBIAL_RULES.map((rule) => rule(phrase, clause)).find(Boolean) ?? null)
    : null;
}

/** `because of B` becomes `This was because of B`, and likewise for every entry of `phraseLinks`. */
function stateCircumstance(phrase: Word[], { verb, isPast }: Clause): string | null {
  const link = findLink(GRAMMAR.phraseLinks, phrase, isPast);
  const needsPast = isOneOf(phrase[0], ['after', 'as', 'following']);
  // `after closing` and `despite being` would lose their subject, and `due to open` gives a schedule.
  const needsSubject = isVerbal(link?.rest[0]);
  return link !== null && !needsSubject && !isOneOf(verb, GRAMMAR.modals) && (isPast || !needsPast)
    ? link.sentence
    : null;
}

/** `two days after B` becomes `This was two days after B`. */
function stateInterval(phrase: Word[], { predicate, isPast }: Clause): string | null {
  // In `spent two days after the war`, the interval is the object.
  const hasDurationVerb = predicate.some((word) => DURATION_VERBS.includes(word.lemma));
  return startsWithInterval(phrase) && isPast && !hasDurationVerb
    ? `this was ${embedWords(phrase)}`
    : null;
}

/** `by sharing…` becomes `They did this by sharing…` */
function stateMeans(phrase: Word[], clause: Clause): string | null {
  const { predicate, verb, isPast } = clause;
  const reference = referToClauseSubject(clause);
  const isMeans =
    (isOneOf(phrase[0], ['by']) && isGerund(phrase[1])) || isOneOf(phrase[0], ['using']);
  if (!isMeans || reference === null || containsAny(predicate, GRAMMAR.negations)) {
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
