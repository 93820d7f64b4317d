import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { hasTag, isOneOf, type Word } from '../words';
import type { Match } from './match';

/** Returns the noun phrase that starts `words`, up to its head: `some of the firm's old debts`. */
export function takeNounPhrase(words: Word[]): Word[] {
  const end = words.findIndex((word, index) => !continuesNounPhrase(words[index - 1], word));
  return end === -1 ? words : words.slice(0, end);
}

/** Returns the subject of the matched predicate, up to its head. Empty if that is unclear. */
export function findSubjectPhrase({ before, first, after }: Match): Word[] {
  const preceding = before.slice(0, before.findLastIndex((word) => !isInVerbGroup(word)) + 1);
  if (hasTag(preceding.at(-1), 'PRON', 'DET')) {
    return preceding.slice(-1);
  }
  const start = preceding.findLastIndex((word) => !isNoun(word) && !isModifier(word)) + 1;
  if (!hasTag(preceding[start - 1], 'ADP')) {
    return preceding.slice(start);
  }
  // In `the price of oil rose`, the nearest noun is not the subject.
  const subject = parseClause([...before, first, ...after])?.subject ?? [];
  return subject.at(-1) === preceding.at(-1) ? takeNounPhrase(subject) : [];
}

export function isNoun(word: Word | undefined): boolean {
  return hasTag(word, 'NOUN', 'PROPN');
}

function isInVerbGroup(word: Word): boolean {
  return hasTag(word, 'AUX', 'ADV') || word.normal === 'not';
}

function continuesNounPhrase(previous: Word | undefined, word: Word): boolean {
  if (isNoun(previous)) {
    return isNoun(word) || word.normal === "'s";
  }
  if (word.normal === 'of') {
    return isOneOf(previous, GRAMMAR.quantifiers) || hasTag(previous, 'NUM');
  }
  return isNoun(word) || isModifier(word) || (hasTag(previous, 'ADJ') && hasTag(word, 'CCONJ'));
}

function isModifier(word: Word): boolean {
  return (
    hasTag(word, 'DET', 'ADJ', 'ADV', 'NUM', 'SYM') || isOneOf(word, ["'s", ...GRAMMAR.possessives])
  );
}
