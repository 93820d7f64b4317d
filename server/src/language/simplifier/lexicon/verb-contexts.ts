import { isPluralNoun } from '../references';
import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { isPastForm } from '../verbs';
import { containsAny, hasTag, isGerund, isOneOf, isVerbal } from '../words';
import { getPreviousWord, hasObject, isPassive, type Match } from './match';
import { isNoun, takeNounPhrase } from './noun-phrases';

const MAX_OBJECT_WORD_COUNT = 7;
const COMPLEMENT_PREPOSITIONS = ['to', 'with', 'into', 'from', 'as'];

/** The contexts whose entries are base forms of verbs, and match in every inflection. */
export const VERB_CONTEXTS = {
  verb: isVerb,
  transitiveVerb: isTransitiveVerb,
  singleComplementVerb: (match) => isTransitiveVerb(match) && !hasAsOrWithComplement(match),
  passiveVerb: (match) => isVerb(match) && isPassive(match),
  passiveObjectVerb: (match) => isVerb(match) && isPassive(match) && hasObject(match),
  activeVerb: (match) => isActiveVerb(match) && hasObject(match),
  simpleObjectVerb: (match) =>
    isActiveVerb(match) && hasObject(match) && !hasSecondComplement(match),
  intransitiveVerb: (match) => isActiveVerb(match) && !hasObject(match) && !precedesVerb(match),
  clauseVerb: (match) => isActiveVerb(match) && precedesClause(match),
  linkingVerb: (match) => isActiveVerb(match) && precedesPredicate(match),
  prepositionalVerb: (match) => isActiveVerb(match) && !isVerbal(match.after[0]),
  infinitiveVerb: (match) => isActiveVerb(match) && isVerbal(match.after[0]),
} satisfies Record<string, (match: Match) => boolean>;

function isVerb(match: Match): boolean {
  return (
    hasTag(match.first, 'VERB') &&
    !isInCompound(match) &&
    !modifiesNoun(match) &&
    !strandsPronoun(match) &&
    !putsHavingAfterNoun(match)
  );
}

function isTransitiveVerb(match: Match): boolean {
  return isVerb(match) && (hasObject(match) || isPassive(match));
}

/** `cells having a wall` is stilted. */
function putsHavingAfterNoun({ plainText, before }: Match): boolean {
  return plainText === 'having' && isNoun(before.at(-1));
}

function isActiveVerb(match: Match): boolean {
  return isVerb(match) && !isPassive(match);
}

/** A base form cannot agree with a singular noun, so it is a mistagged noun: `the January transfer window`. */
function isInCompound({ before, first, after }: Match): boolean {
  const previous = before.at(-1);
  const followsSingularNoun = isNoun(previous) && previous?.normal.endsWith('s') === false;
  return followsSingularNoun && first.normal === first.lemma && hasTag(after[0], 'NOUN');
}

/** Without `that`, only a short subject shows that a clause follows, and not an object. */
function precedesClause({ after }: Match): boolean {
  const clause = parseClause(after);
  const hasShortSubject =
    clause?.opener.length === 0 &&
    clause.subject.length <= Math.max(1, takeNounPhrase(after).length);
  return isOneOf(after[0], ['that']) || hasShortSubject;
}

/** A verb here is an infinitive or a mistagged object: `ceased to exist`, `improved play`. */
function precedesVerb({ after: [next] }: Match): boolean {
  return isOneOf(next, ['to']) || hasTag(next, 'VERB');
}

function precedesPredicate({ after: [next, afterNext] }: Match): boolean {
  return hasTag(next, 'ADJ') && !isNoun(afterNext);
}

/** Detects a participle used as an adjective: `the reduced price`, `in reduced numbers`. */
export function modifiesNoun(match: Match): boolean {
  const { first, after } = match;
  const previous = getPreviousWord(match);
  if (isOneOf(previous, ['a', 'an', 'the', "'s", ...GRAMMAR.possessives])) {
    return true;
  }
  // `three preceding years`, and the plural noun in `old quarrels`.
  const isCounted = isGerund(first) && hasTag(previous, 'NUM') && isPluralNoun(after[0]);
  if (isCounted || (first.normal.endsWith('s') && hasTag(previous, 'ADJ'))) {
    return true;
  }
  if (
    isPastForm(first) &&
    (hasTag(previous, 'ADP', 'SCONJ', 'VERB', 'PART', 'NUM') ||
      isOneOf(match.before.at(-1), ['more', 'most']))
  ) {
    return hasTag(after[0], 'NOUN', 'ADJ');
  }
  // In `a healthy and thriving town`, the conjunction joins two adjectives.
  const modifier = hasTag(previous, 'CCONJ') ? match.before.at(-2) : previous;
  return (isPastForm(first) || isGerund(first)) && hasTag(modifier, 'ADJ');
}

/** `set up it` is ungrammatical: a pronoun has to precede the particle. */
function strandsPronoun({ plainText, after }: Match): boolean {
  return (
    isOneOf(after[0], GRAMMAR.objectPronouns) &&
    GRAMMAR.separableParticles.some((particle) => plainText.endsWith(` ${particle}`))
  );
}

/** The plain verb may not take it: `require us to`, `reduce it to`. */
function hasSecondComplement({ after }: Match): boolean {
  return containsAny(after.slice(0, MAX_OBJECT_WORD_COUNT), COMPLEMENT_PREPOSITIONS);
}

/** It may come after a long object: `identified the site, near the canal, as ideal`. */
function hasAsOrWithComplement({ after }: Match): boolean {
  return after.some(
    (word, index) => isOneOf(word, ['as', 'with']) && !isOneOf(after[index - 1], ['such']),
  );
}
