import { isYear } from '../openers';
import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { isPluralNoun } from '../references';
import { countFiniteVerbs } from '../verbs';
import { containsAny, hasCapital, hasTag, isComma, isGerund, isOneOf } from '../words';
import { followsBe, hasObject, isMainVerb, type Match } from './match';
import { MODIFIER_CONTEXTS } from './modifier-contexts';
import { COUNT_NOUN_CONTEXTS, isLoneNoun } from './noun-contexts';
import { findSubjectPhrase, takeNounPhrase } from './noun-phrases';
import { RELATIVE_CONTEXTS } from './relative-contexts';
import { VERB_CONTEXTS } from './verb-contexts';

/** Each group of the lexicon names one of these, and gives examples and counter-examples of it. */
const CONTEXTS = {
  ...VERB_CONTEXTS,
  ...MODIFIER_CONTEXTS,
  ...COUNT_NOUN_CONTEXTS,
  fixedNoun: isLoneNoun,
  beforeGerund: ({ after }) => isGerund(after[0]),
  beforeNumber: ({ after }) => hasTag(after[0], 'NUM', 'SYM') || isOneOf(after[0], ['half']),
  beforeName: ({ after }) => after.slice(0, 2).some((word) => hasCapital(word) || word.isQuoted),
  beforePlaceName: precedesWholeName,
  beforeYear: ({ after }) => isYear(after[0]) && !hasTag(after[1], 'NOUN', 'PROPN', 'ADJ'),
  finalConjunction: startsFinalClause,
  afterBe: followsBe,
  mainVerb: isMainVerbWithComplement,
  afterSubject: (match) => findSubjectPhrase(match).length > 0,
  singularMainVerb: (match) => isMainVerbWithComplement(match) && hasSingularSubject(match),
  betweenNouns: isBetweenNouns,
  inObjectList: isInObjectList,
  ...RELATIVE_CONTEXTS,
  afterNumber: ({ before }) => before.slice(-2).some((word) => hasTag(word, 'NUM')),
  correlative: isCorrelative,
  opener: (match) => match.before.length === 0 && !formsDegreePhrase(match),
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

function isMainVerbWithComplement(match: Match): boolean {
  const [next] = match.after;
  const hasComplement = next !== undefined && next.normal !== 'to';
  return hasComplement && !hasTag(match.before.at(-1), 'ADJ', 'DET') && isMainVerb(match);
}

/** `was` can replace a past tense only after a singular subject: `the camps served as bases`. */
function hasSingularSubject({ before, first, after }: Match): boolean {
  const subject = parseClause([...before, first, ...after])?.subject ?? [];
  const head = takeNounPhrase(subject).at(-1);
  const isSingularNoun =
    hasTag(head, 'NOUN', 'PROPN') && !isPluralNoun(head) && head?.normal.endsWith('s') === false;
  return (
    isOneOf(subject[0], ['he', 'she', 'it']) || (isSingularNoun && !containsAny(subject, ['and']))
  );
}

/** In `both sides and the judge`, `both` counts a plural and does not pair with `and`. */
function isCorrelative({ before, after }: Match): boolean {
  const firstItem = takeNounPhrase(after);
  const isPaired = firstItem.length > 0 && isOneOf(after[firstItem.length], ['and']);
  return hasTag(before.at(-1), 'ADP', 'VERB') && isPaired && !isPluralNoun(firstItem.at(-1));
}

function isBetweenNouns(match: Match): boolean {
  const previous = match.before.at(-1);
  return (
    (hasTag(previous, 'NOUN', 'PROPN') || isComma(previous)) &&
    hasObject(match) &&
    !isGerund(match.after[0])
  );
}

/** In a subject, `and` would change the verb's number. After a negation, it would change the sense. */
function isInObjectList(match: Match): boolean {
  const { before, after } = match;
  const followsClause = parseClause(before) !== null && countFiniteVerbs(after) === 0;
  return isBetweenNouns(match) && followsClause && !containsAny(before, GRAMMAR.negations);
}

/** `So` before `much` or an adjective would be read as `so much`. */
function formsDegreePhrase({ plainText, after: [next] }: Match): boolean {
  return (
    plainText === 'so' &&
    (isOneOf(next, ['that', 'much', 'many', 'few', 'little', 'far']) || hasTag(next, 'ADJ'))
  );
}

/** True if the name after the match ends its noun phrase, unlike that in `northern French towns`. */
function precedesWholeName({ after }: Match): boolean {
  const endIndex = after.findIndex((word) => !hasCapital(word));
  const next = endIndex === -1 ? undefined : after[endIndex];
  return (
    hasTag(after[0], 'PROPN') && !hasTag(next, 'NOUN', 'ADJ', 'CCONJ') && !isOneOf(next, ["'s"])
  );
}

/** True if the match joins two whole clauses, and no main clause resumes after the second. */
function startsFinalClause({ before, after }: Match): boolean {
  return (
    parseClause(before) !== null &&
    parseClause(after)?.opener.length === 0 &&
    !after.some(isComma) &&
    !containsAny([...before, ...after], ['but'])
  );
}
