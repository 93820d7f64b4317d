import { GRAMMAR } from '../grammar';
import { embedPart, isComma, isOneOf, joinWords, type Word } from '../words';
import type { StatementSplitter } from './boundaries';
import { splitLeadingAdverbial } from './leading-adverbials';
import { splitSource } from './sources';

/** Splits the opener of `However, by doing B, A`, and keeps `However,` in front of `A`. */
export function splitAfterConnective(
  words: Word[],
  splitStatement: StatementSplitter,
): string[] | null {
  const connective = words.slice(0, isComma(words[1]) ? 2 : 1);
  const rest = words.slice(connective.length);
  const parts = isOneOf(words[0], GRAMMAR.connectives)
    ? (splitSource(rest, splitStatement) ?? splitLeadingAdverbial(rest, splitStatement))
    : null;
  const [firstPart, ...otherParts] = parts ?? [];
  return firstPart === undefined
    ? null
    : [`${joinWords(connective)} ${embedPart(firstPart, words)}`, ...otherParts];
}
