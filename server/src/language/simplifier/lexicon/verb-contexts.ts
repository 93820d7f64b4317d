import { isPastForm } from '../clauses';
import { GRAMMAR } from '../grammar';
import { containsAny, hasTag, isGerund, isOneOf, isVerbal } from '../words';
import { getPreviousWord, hasObject, isPassive, type Match } from './match';

const MAX_OBJECT_WORD_COUNT = 7;
const COMPLEMENT_PREPOSITIONS = ['to', 'with', 'into', 'from', 'as'];

/** The contexts whose entries are base forms of verbs, and match in every inflection. */
export const VERB_CONTEXTS = {
  verb: isVerb,
  transitiveVerb: (match) => isVerb(match) && (hasObject(match) || isPassive(match)),
  passiveVerb: (match) => isVerb(match) && isPassive(match),
  activeVerb: (match) => isActiveVerb(match) && hasObject(match),
  simpleObjectVerb: (match) =>
    isActiveVerb(match) && hasObject(match) && !hasSecondComplement(match),
  intransitiveVerb: (match) =>
    isActiveVerb(match) && !hasObject(match) && !isOneOf(match.after[0], ['to']),
  prepositionalVerb: (match) => isActiveVerb(match) && !isVerbal(match.after[0]),
  infinitiveVerb: (match) => isActiveVerb(match) && isVerbal(match.after[0]),
} satisfies Record<string, (match: Match) => boolean>;

function isVerb(match: Match): boolean {
  return hasTag(match.first, 'VERB') && !modifiesNoun(match) && !strandsPronoun(match);
}

function isActiveVerb(match: Match): boolean {
  return isVerb(match) && !isPassive(match);
}

/** Detects a participle used as an adjective: `the reduced price`, `in reduced numbers`. */
function modifiesNoun(match: Match): boolean {
  const { first, after } = match;
  const previous = getPreviousWord(match);
  if (isOneOf(previous, ['a', 'an', 'the', "'s", ...GRAMMAR.possessives])) {
    return true;
  }
  if (
    isPastForm(first) &&
    (hasTag(previous, 'ADP', 'SCONJ', 'VERB', 'PART', 'NUM') ||
      isOneOf(match.before.at(-1), ['more', 'most']))
  ) {
    return hasTag(after[0], 'NOUN', 'ADJ');
  }
  return (isPastForm(first) || isGerund(first)) && hasTag(previous, 'ADJ');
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
