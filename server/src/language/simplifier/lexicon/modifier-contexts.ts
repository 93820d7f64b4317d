import { GRAMMAR } from '../grammar';
import { isPluralNoun } from '../references';
import { containsAny, hasTag, isOneOf, type Word } from '../words';
import { followsBe, type Match } from './match';
import { modifiesNoun } from './verb-contexts';

/** Shorter adjectives take `-er` and `-est`, so `more` cannot precede them. */
const MIN_LONG_ADJECTIVE_LENGTH = 7;
/** These cannot precede a mass noun: `many information`. */
const COUNT_QUANTIFIER = /(?:many|several|few|different|countless)$/;

/** The contexts of adjectives and adverbs. */
export const MODIFIER_CONTEXTS = {
  adjective: (match) => isAdjective(match) && !hasTag(match.after[0], 'ADP', 'PART'),
  attributiveAdjective: (match) => isAdjective(match) && startsNoun(match.after[0]),
  participleAdjective: (match) =>
    (hasTag(match.first, 'ADJ') || modifiesNoun(match)) &&
    !hasTag(match.before.at(-1), 'ADV') &&
    startsNoun(match.after[0]),
  predicativeAdjective: (match) =>
    isAdjective(match) && followsBe(match) && !hasTag(match.after[0], 'NOUN', 'ADJ'),
  quantifier: isQuantifier,
  adverb: isAdverb,
  degreeAdverb: (match) =>
    acceptsDegree(match) && hasTag(match.after[0], 'ADJ') && !isComparative(match.after[0]),
  comparativeAdverb: ({ after }) => isComparative(after[0]),
  beforeVerb: (match) => isAdverb(match) && hasTag(match.after[0], 'VERB'),
  clauseEnd: (match) => acceptsDegree(match) && endsClause(match),
  filler: isFiller,
} satisfies Record<string, (match: Match) => boolean>;

function startsNoun(word: Word | undefined): boolean {
  return hasTag(word, 'NOUN', 'ADJ', 'PROPN');
}

function isComparative(word: Word | undefined): boolean {
  return hasTag(word, 'ADJ', 'ADV') && /(?:er|^more|^less|^worse)$/.test(word?.normal ?? '');
}

function isAdjective(match: Match): boolean {
  // The tagger takes an adjective that starts the sentence for a name.
  const isMistagged =
    match.before.length === 0 && hasTag(match.first, 'PROPN') && hasTag(match.after[0], 'NOUN');
  return (hasTag(match.first, 'ADJ') || isMistagged) && acceptsDegree(match);
}

function isQuantifier({ before, after, plainText }: Match): boolean {
  const previous = before.at(-1);
  const followsDeterminer =
    hasTag(previous, 'DET', 'ADJ', 'ADV', 'NUM', 'PRON') || isOneOf(previous, ["'s"]);
  const endIndex = after.findIndex((word) => !startsNoun(word));
  const nounPhrase = endIndex === -1 ? after : after.slice(0, endIndex);
  const agrees = !COUNT_QUANTIFIER.test(plainText) || nounPhrase.some(isPluralNoun);
  return nounPhrase.length > 0 && agrees && !followsDeterminer;
}

/** Inside a noun phrase, a plain adverb often reads badly: `the now used method`. */
function isAdverb(match: Match): boolean {
  const previous = match.before.at(-1);
  const [next] = match.after;
  const isInNounPhrase =
    hasTag(previous, 'DET') ||
    isOneOf(previous, GRAMMAR.possessives) ||
    (hasTag(previous, 'ADP', 'SCONJ') && hasTag(next, 'VERB', 'ADJ'));
  return acceptsDegree(match) && !isInNounPhrase && !hasTag(next, 'CCONJ');
}

/** A phrase such as `at the same time` can replace an adverb only after the verb. */
function endsClause({ before, after: [next] }: Match): boolean {
  const isFinal = next === undefined || isOneOf(next, ['.', ';']) || hasTag(next, 'ADP', 'SCONJ');
  return isFinal && hasTag(before.at(-1), 'VERB', 'NOUN', 'PROPN', 'PRON');
}

/** A filler can go from before a verb, but `not actually` and `may indeed` need it. */
function isFiller({ before, after }: Match): boolean {
  return (
    hasTag(before.at(-1), 'AUX', 'NOUN', 'PROPN', 'PRON') &&
    hasTag(after[0], 'VERB', 'DET', 'ADJ', 'ADP') &&
    !containsAny(before, [...GRAMMAR.negations, ...GRAMMAR.modals])
  );
}

/** Rules out `more hard` and `so very important`. */
function acceptsDegree({ before, plainText }: Match): boolean {
  const previous = before.at(-1);
  if (plainText.includes(' ')) {
    return (
      !hasTag(previous, 'ADV') && !isOneOf(previous, ['more', 'most', 'less', 'least', 'as', 'so'])
    );
  }
  return (
    !isOneOf(previous, ['more', 'most', 'highly']) || plainText.length >= MIN_LONG_ADJECTIVE_LENGTH
  );
}
