import { hasTag } from '../words';
import type { Match } from './match';
import { isNoun } from './noun-phrases';

/** The contexts whose entries are singular nouns, and match in the plural too. */
export const COUNT_NOUN_CONTEXTS = {
  countNoun: (match) => isLoneNoun(match) && isCounted(match),
  compoundNoun: (match) => isHeadNoun(match) && isCounted(match),
} satisfies Record<string, (match: Match) => boolean>;

/** A noun inside a compound is often half of a technical term. */
export function isLoneNoun(match: Match): boolean {
  return isHeadNoun(match) && !hasTag(match.before.at(-1), 'NOUN');
}

/** A noun before a number is part of a label: `section 12`. */
function isHeadNoun({ first, after: [next] }: Match): boolean {
  // A bare verb cannot agree with a singular noun, so it is a mistagged noun: `residence permit`.
  const precedesMistaggedNoun =
    hasTag(next, 'VERB') && next?.normal === next?.lemma && first.normal === first.lemma;
  return hasTag(first, 'NOUN') && !isNoun(next) && !hasTag(next, 'NUM') && !precedesMistaggedNoun;
}

/** A singular with no determiner is a mass noun, which the plain word may not be: `human error`. */
function isCounted({ before, first }: Match): boolean {
  const determiner = before.findLast((word) => !hasTag(word, 'ADJ', 'ADV') && !isNoun(word));
  return first.normal !== first.lemma || hasTag(determiner, 'DET', 'PRON', 'NUM', 'PART');
}
