import { countFiniteVerbs, isPastForm, parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { containsAny, hasCapital, hasTag, isComma, isGerund, isOneOf, isVerbal } from '../words';
import { followsBe, hasObject, isMainVerb, type Match } from './match';
import { MODIFIER_CONTEXTS } from './modifier-contexts';
import { VERB_CONTEXTS } from './verb-contexts';

/** Each group of the lexicon names one of these, and gives an example and a counter-example of it. */
const CONTEXTS = {
  ...VERB_CONTEXTS,
  ...MODIFIER_CONTEXTS,
  countNoun: (match) => isHeadNoun(match) && isCounted(match),
  fixedNoun: isHeadNoun,
  beforeNumber: ({ after }) => hasTag(after[0], 'NUM', 'SYM') || isOneOf(after[0], ['half']),
  beforeName: ({ after }) => after.slice(0, 2).some((word) => hasCapital(word) || word.isQuoted),
  afterBe: followsBe,
  mainVerb: isMainVerbWithComplement,
  betweenNouns: isBetweenNouns,
  inObjectList: isInObjectList,
  restrictivePronoun: ({ before, after }) =>
    hasTag(before.at(-1), 'NOUN') && isVerbal(after[0]) && !containsAny(before, ['that']),
  passiveRelative: isPassiveRelative,
  opener: ({ before }) => before.length === 0,
  conjunction: ({ after }) => parseClause(after)?.opener.length === 0,
  preposition: (match) =>
    hasObject(match) && !followsBe(match) && !hasTag(match.before.at(-1), 'DET'),
  phrase: () => true,
} satisfies Record<string, (match: Match) => boolean>;

export type ContextName = keyof typeof CONTEXTS;

export const CONTEXT_NAMES = Object.keys(CONTEXTS) as ContextName[];

export function fitsContext(context: ContextName, match: Match): boolean {
  return CONTEXTS[context](match);
}

/** A noun inside a compound is often half of a technical term. */
function isHeadNoun({ before, first, after: [next] }: Match): boolean {
  // A bare verb cannot agree with a singular noun, so it is a mistagged noun: `residence permit`.
  const precedesMistaggedNoun =
    hasTag(next, 'VERB') && next?.normal === next?.lemma && first.normal === first.lemma;
  const isInCompound =
    hasTag(next, 'NOUN', 'PROPN') || precedesMistaggedNoun || hasTag(before.at(-1), 'NOUN');
  return hasTag(first, 'NOUN') && !isInCompound;
}

/** A singular with no determiner is a mass noun, which the plain word may not be: `human error`. */
function isCounted({ before, first }: Match): boolean {
  const determiner = before.findLast((word) => !hasTag(word, 'ADJ', 'ADV', 'PROPN'));
  return first.normal !== first.lemma || hasTag(determiner, 'DET', 'PRON', 'NUM', 'PART');
}

function isMainVerbWithComplement(match: Match): boolean {
  const [next] = match.after;
  const hasComplement = next !== undefined && next.normal !== 'to';
  return hasComplement && !hasTag(match.before.at(-1), 'ADJ', 'DET') && isMainVerb(match);
}

function isBetweenNouns(match: Match): boolean {
  const previous = match.before.at(-1);
  return (
    (hasTag(previous, 'NOUN', 'PROPN') || isComma(previous)) &&
    hasObject(match) &&
    !isGerund(match.after[0])
  );
}

/** Only after the main verb: in a subject, the bare participle would be read as that verb. */
function isPassiveRelative({ before, after: [participle, ...rest] }: Match): boolean {
  const isPassive =
    participle !== undefined && hasTag(participle, 'VERB') && isPastForm(participle);
  const hasSecondPredicate = rest.some(
    (word, index) => hasTag(word, 'CCONJ') && hasTag(rest[index + 1], 'VERB', 'AUX', 'ADV'),
  );
  return (
    isPassive &&
    hasTag(before.at(-1), 'NOUN') &&
    hasTag(rest[0], 'ADP', 'PART') &&
    parseClause(before) !== null &&
    countFiniteVerbs(rest) === 0 &&
    !hasSecondPredicate
  );
}

/** In a subject, `and` would change the verb's number. After a negation, it would change the sense. */
function isInObjectList(match: Match): boolean {
  const { before, after } = match;
  const followsClause = parseClause(before) !== null && countFiniteVerbs(after) === 0;
  return isBetweenNouns(match) && followsClause && !containsAny(before, GRAMMAR.negations);
}
