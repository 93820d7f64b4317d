import { isAbstractNoun, isThingNoun } from './nouns';
import { GRAMMAR } from './grammar';
import { hasCapital, hasTag, isOneOf, isVerbal, joinWords, type Word } from './words';

/**
 * Returns the name that ends `words`, or null if a following aside could describe something else:
 * in `the mayor of Leeds, who…` it describes the mayor.
 */
export function findFinalName(words: Word[]): string | null {
  const beforeIndex = words.findLastIndex((word) => !hasCapital(word) || word.isNested);
  const name = words.slice(beforeIndex + 1);
  const before = words[beforeIndex];
  const isVerbComplement =
    isVerbal(before) ||
    (hasTag(before, 'ADP') && hasTag(words[beforeIndex - 1], 'VERB')) ||
    isOneOf(before, ['by']);
  return name.length > 0 && isVerbComplement ? joinWords(name) : null;
}

/** Returns `the site` for `They chose an old site`, or null if another noun competes with it. */
export function referToFinalNoun(words: Word[]): string | null {
  const head = words.at(-1);
  const nounIndex = words.findLastIndex((word) => !hasTag(word, 'NOUN', 'ADJ', 'PROPN'));
  const hasDeterminer = isOneOf(words[nounIndex], ['a', 'an', 'the', ...GRAMMAR.possessives]);
  const beforeIndex = nounIndex - Number(hasDeterminer);
  const isVerbComplement =
    hasTag(words[beforeIndex], 'VERB') ||
    (hasTag(words[beforeIndex], 'ADP') && hasTag(words[beforeIndex - 1], 'VERB'));
  const isHead = hasTag(head, 'NOUN') && !hasCapital(head) && !isOneOf(head, GRAMMAR.timeUnits);
  return isHead && isVerbComplement && hasDeterminer ? `the ${head?.text}` : null;
}

/** Before `who`, a name is in doubt only if a person precedes it: `the mayor of New York, who…` */
export function findPersonName(words: Word[]): string | null {
  const beforeIndex = words.findLastIndex((word) => !hasCapital(word));
  const name = words.slice(beforeIndex + 1);
  const governor = words[beforeIndex - 1];
  const followsThing =
    isOneOf(words[beforeIndex], ['of', 'with', 'to', 'for', 'from']) &&
    (isThingNoun(governor) || isAbstractNoun(governor)) &&
    !hasCapital(governor);
  return name.length > 1 && (hasTag(words[beforeIndex], 'NOUN', 'AUX') || followsThing)
    ? joinWords(name)
    : null;
}
