import { parseClause } from '../clauses';
import { embedWords, hasTag, isComma, joinWords, type Word } from '../words';

/** `Prices, however, fell` becomes `But prices fell`. */
export function moveHowever(words: Word[]): string | null {
  const index = words.findIndex((word) => word.text === 'however');
  const before = words.slice(0, index - 1);
  const after = words.slice(index + 2);
  if (
    index < 2 ||
    !isComma(words[index - 1]) ||
    !isComma(words[index + 1]) ||
    before.some(isComma) ||
    hasTag(words[0], 'CCONJ')
  ) {
    return null;
  }
  const clause = parseClause([...before, ...after]);
  const endsOpener = hasTag(words[0], 'ADP', 'ADV', 'SCONJ');
  const joinsClauses = parseClause(before) !== null && parseClause(after) !== null;
  if ((clause === null && !endsOpener) || joinsClauses) {
    return null;
  }
  return `But ${embedWords(before)}${endsOpener ? ',' : ''} ${joinWords(after)}`;
}
