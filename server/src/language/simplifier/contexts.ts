import { countFiniteVerbs, isPastForm, parseClause } from './clauses';
import { GRAMMAR } from './grammar';
import {
  containsAny,
  findPreviousIndex,
  hasCapital,
  hasTag,
  isComma,
  isGerund,
  isOneOf,
  type Word,
} from './words';

/** The surroundings of the words that a lexicon entry matches. */
export interface Match {
  before: Word[];
  first: Word;
  after: Word[];
  plainText: string;
}

const MAX_OBJECT_WORD_COUNT = 7;
const DEGREE_WORDS = ['more', 'most'];
/** Shorter adjectives take `-er` and `-est`, so `more` cannot precede them. */
const MIN_LONG_ADJECTIVE_LENGTH = 7;

const CONTEXT_TESTS = {
  verb: isVerb,
  transitiveVerb: (match) => isVerb(match) && (hasObject(match) || isPassive(match)),
  activeVerb: (match) => isVerb(match) && hasObject(match) && !isPassive(match),
  simpleObjectVerb: (match) =>
    isVerb(match) &&
    hasObject(match) &&
    !isPassive(match) &&
    !containsAny(match.after.slice(0, MAX_OBJECT_WORD_COUNT), ['to', 'with', 'into', 'from']),
  prepositionalVerb: (match) =>
    isVerb(match) && !isPassive(match) && !hasTag(match.after[0], 'VERB'),
  passiveVerb: (match) => isVerb(match) && isPassive(match),
  intransitiveVerb: (match) =>
    isVerb(match) && !hasObject(match) && !isPassive(match) && !isOneOf(match.after[0], ['to']),
  infinitiveVerb: (match) =>
    isVerb(match) && !isPassive(match) && hasTag(match.after[0], 'VERB', 'AUX'),
  countNoun: isHeadNoun,
  fixedNoun: isHeadNoun,
  adjective: (match) => isAdjective(match) && !hasTag(match.after[0], 'ADP', 'PART'),
  attributiveAdjective: (match) =>
    isAdjective(match) && hasTag(match.after[0], 'NOUN', 'ADJ', 'PROPN'),
  predicativeAdjective: (match) =>
    isAdjective(match) && followsBe(match) && !hasTag(match.after[0], 'NOUN', 'ADJ'),
  quantifier: ({ before, after }) =>
    hasTag(after[0], 'NOUN', 'ADJ', 'PROPN') &&
    !hasTag(before.at(-1), 'DET', 'ADJ', 'ADV', 'NUM', 'PRON') &&
    !isOneOf(before.at(-1), ["'s", '’s']),
  adverb: (match) =>
    acceptsDegree(match) &&
    !hasTag(match.after[0], 'CCONJ') &&
    !hasTag(match.before.at(-1), 'DET') &&
    !(hasTag(match.before.at(-1), 'ADP') && hasTag(match.after[0], 'VERB')) &&
    !isOneOf(match.before.at(-1), ['than', ...GRAMMAR.possessives]),
  degreeAdverb: (match) =>
    acceptsDegree(match) &&
    hasTag(match.after[0], 'ADJ') &&
    !/(?:er|^more|^less)$/.test(match.after[0]?.normal ?? ''),
  comparativeAdverb: ({ after }) =>
    hasTag(after[0], 'ADJ', 'ADV') && /(?:er|^more|^less|^worse)$/.test(after[0]?.normal ?? ''),
  beforeNumber: ({ after }) => hasTag(after[0], 'NUM', 'SYM') || isOneOf(after[0], ['half']),
  beforeName: ({ after }) => after.slice(0, 2).some((word) => hasCapital(word) || word.isQuoted),
  beforeMainWord: (match) =>
    hasTag(match.after[0], 'VERB') && acceptsDegree(match) && !hasTag(match.before.at(-1), 'DET'),
  afterSubject: (match) =>
    hasTag(match.first, 'VERB', 'AUX') &&
    !hasTag(match.before.at(-1), 'ADJ', 'DET') &&
    parseClause([...match.before, match.first, ...match.after])?.verb === match.first &&
    match.after.length > 0 &&
    !isOneOf(match.after[0], ['to']),
  betweenNouns: (match) =>
    (hasTag(match.before.at(-1), 'NOUN', 'PROPN') || isComma(match.before.at(-1))) &&
    hasObject(match) &&
    !isGerund(match.after[0]),
  inObjectList: (match) =>
    hasTag(match.before.at(-1), 'NOUN', 'PROPN', 'PUNCT') &&
    hasObject(match) &&
    parseClause(match.before) !== null &&
    countFiniteVerbs(match.after) === 0 &&
    !containsAny(match.before, GRAMMAR.negations),
  filler: isFiller,
  afterBe: followsBe,
  opener: ({ before }) => before.length === 0,
  conjunction: ({ after }) =>
    parseClause(after)?.opener.length === 0 &&
    countFiniteVerbs(after.slice(0, findComma(after))) > 0,
  preposition: (match) =>
    hasObject(match) && !followsBe(match) && !hasTag(match.before.at(-1), 'DET'),
  phrase: () => true,
} satisfies Record<string, (match: Match) => boolean>;

export type ContextName = keyof typeof CONTEXT_TESTS;

export const CONTEXT_NAMES = Object.keys(CONTEXT_TESTS) as ContextName[];
export const VERB_CONTEXTS: ContextName[] = [
  'verb',
  'transitiveVerb',
  'activeVerb',
  'simpleObjectVerb',
  'prepositionalVerb',
  'passiveVerb',
  'intransitiveVerb',
  'infinitiveVerb',
];
export const NOUN_CONTEXTS: ContextName[] = ['countNoun'];

export function fitsContext(context: ContextName, match: Match): boolean {
  return CONTEXT_TESTS[context](match);
}

function findComma(words: Word[]): number {
  return words.some(isComma) ? words.findIndex(isComma) : words.length;
}

function getPreviousWord({ before }: Match): Word | undefined {
  return before[findPreviousIndex(before, before.length)];
}

function isVerb(match: Match): boolean {
  const { first, after, plainText } = match;
  const previous = getPreviousWord(match);
  const isParticiple = isPastForm(first) || first.normal.endsWith('ing');
  const isModifier =
    isOneOf(previous, ['a', 'an', 'the', "'s", '’s', ...GRAMMAR.possessives]) ||
    (isParticiple && hasTag(previous, 'ADJ')) ||
    (isPastForm(first) &&
      hasTag(previous, 'ADP', 'VERB', 'PART') &&
      hasTag(after[0], 'NOUN', 'ADJ'));
  // `set up it` is ungrammatical: a pronoun has to precede the particle.
  const strandsPronoun =
    GRAMMAR.separableParticles.some((particle) => plainText.endsWith(` ${particle}`)) &&
    isOneOf(after[0], GRAMMAR.objectPronouns);
  return hasTag(first, 'VERB') && !isModifier && !strandsPronoun;
}

function hasObject({ after: [next] }: Match): boolean {
  return (
    hasTag(next, 'DET', 'NOUN', 'PROPN', 'PRON', 'ADJ', 'NUM', 'SYM') &&
    !isOneOf(next, ['that', 'which', 'who'])
  );
}

function followsBe(match: Match): boolean {
  return isOneOf(getPreviousWord(match), ['am', 'is', 'are', 'was', 'were', 'be', 'been', 'being']);
}

function isPassive(match: Match): boolean {
  return isPastForm(match.first) && (followsBe(match) || isOneOf(match.after[0], ['by']));
}

/** A noun inside a compound is often half of a technical term. */
function isHeadNoun({ before, first, after }: Match): boolean {
  const [next] = after;
  // A bare verb cannot agree with a singular noun, so it is a mistagged noun: `residence permit`.
  const precedesNoun =
    hasTag(next, 'NOUN', 'PROPN') ||
    (hasTag(next, 'VERB') && next?.normal === next?.lemma && first.normal === first.lemma);
  return hasTag(first, 'NOUN') && !precedesNoun && !hasTag(before.at(-1), 'NOUN');
}

/** A filler can go from before a verb, but `not actually` and `more successfully` need it. */
function isFiller({ before, after }: Match): boolean {
  const previous = before.at(-1);
  return (
    hasTag(previous, 'AUX', 'NOUN', 'PROPN', 'PRON') &&
    hasTag(after[0], 'VERB', 'DET', 'ADJ', 'ADP') &&
    !containsAny(before, [...GRAMMAR.negations, ...GRAMMAR.modals])
  );
}

function isAdjective(match: Match): boolean {
  // The tagger takes an adjective that starts the sentence for a name.
  const isMistagged =
    match.before.length === 0 && hasTag(match.first, 'PROPN') && hasTag(match.after[0], 'NOUN');
  return (hasTag(match.first, 'ADJ') || isMistagged) && acceptsDegree(match);
}

function acceptsDegree({ before, plainText }: Match): boolean {
  const previous = before.at(-1);
  if (plainText.includes(' ')) {
    return (
      !hasTag(previous, 'ADV') && !isOneOf(previous, [...DEGREE_WORDS, 'less', 'least', 'as', 'so'])
    );
  }
  const isGraded = isOneOf(previous, [...DEGREE_WORDS, 'highly']);
  return !isGraded || (plainText.length >= MIN_LONG_ADJECTIVE_LENGTH && plainText !== 'strange');
}

/** Returns whether an `-ed` verb is a participle or a past tense, or null if that is unclear. */
export function classifyPastForm(match: Match): 'past' | 'participle' | null {
  const previous = getPreviousWord(match);
  if (
    isPassive(match) ||
    isOneOf(previous, ['has', 'have', 'had', 'having']) ||
    hasTag(previous, 'AUX')
  ) {
    return 'participle';
  }
  const isInverted = hasTag(match.before[0], 'AUX');
  const followsSubject =
    isOneOf(previous, [...GRAMMAR.subjectPronouns, 'who', 'which', 'that', 'this']) ||
    (hasTag(previous, 'NOUN', 'PROPN') &&
      (hasObject(match) ||
        parseClause([...match.before, match.first, ...match.after])?.verb === match.first));
  return followsSubject && !isInverted ? 'past' : null;
}
