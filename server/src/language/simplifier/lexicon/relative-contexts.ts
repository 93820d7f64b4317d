import { GRAMMAR } from '../grammar';
import { parseClause } from '../clauses';
import { countFiniteVerbs, isPastForm } from '../verbs';
import { containsAny, hasTag, isOneOf, isVerbal, type Word } from '../words';
import type { Match } from './match';

/** The contexts of the words that start a restrictive relative clause. */
export const RELATIVE_CONTEXTS = {
  restrictivePronoun: ({ before, after }) =>
    endsInIndefiniteNoun(before) && isVerbal(after[0]) && !containsAny(before, ['that']),
  prepositionalRelative: ({ before, after }) =>
    hasTag(before.at(-1), 'NOUN') && parseClause(after) !== null && !isVerbal(after[0]),
  passiveRelative: (match) => isFinalRelative(match) && startsWithPassive(match.after),
  possessiveRelative: (match) =>
    isFinalRelative(match) && hasTag(match.after[0], 'DET', 'NUM') && !match.after.some(isVerbal),
} satisfies Record<string, (match: Match) => boolean>;

/** Only after the main verb: in a subject, a bare participle would be read as that verb. */
function isFinalRelative({ before, after }: Match): boolean {
  const hasSecondPredicate = after.some(
    (word, index) => hasTag(word, 'CCONJ') && hasTag(after[index + 1], 'VERB', 'AUX', 'ADV'),
  );
  return hasTag(before.at(-1), 'NOUN') && parseClause(before) !== null && !hasSecondPredicate;
}

function startsWithPassive([participle, ...rest]: Word[]): boolean {
  return (
    participle !== undefined &&
    hasTag(participle, 'VERB') &&
    isPastForm(participle) &&
    hasTag(rest[0], 'ADP', 'PART') &&
    countFiniteVerbs(rest) === 0
  );
}

/** After `the` or a possessive, a clause may be an aside that lacks its comma: `her last film which…` */
function endsInIndefiniteNoun(words: Word[]): boolean {
  const determiner = words.findLast((word) => !hasTag(word, 'NOUN', 'PROPN', 'ADJ'));
  return (
    hasTag(words.at(-1), 'NOUN') && !isOneOf(determiner, ['the', "'s", ...GRAMMAR.possessives])
  );
}
