import { GRAMMAR } from './grammar';
import { containsAny, hasTag, parseWords } from './words';

/** Follows a common word, and holds no name and no figure: no capital, digit or quotation mark. */
const PLAIN_PARENTHESIS = /(?<= \p{Ll}+) \((\p{Ll}[\p{Ll} ,.'’-]{3,})\)/gu;
const RESTATEMENT_MARKER = /^(?:i\. ?e\.|e\. ?g\.|that is,|such as|for example|for instance|see) /;
const MAX_SYNONYM_WORD_COUNT = 3;

/** Removes the brackets that only give an example or another term for what precedes them. */
export function removeRestatements(statement: string): string {
  return statement.replace(PLAIN_PARENTHESIS, (parenthesis, remark: string) =>
    isRestatement(remark) ? '' : parenthesis,
  );
}

function isRestatement(remark: string): boolean {
  const words = parseWords(remark);
  const isSynonym =
    words.length <= MAX_SYNONYM_WORD_COUNT &&
    hasTag(words.at(-1), 'NOUN') &&
    words.every((word) => hasTag(word, 'NOUN', 'ADJ'));
  const mustBeKept =
    containsAny(words, [...GRAMMAR.negations, ...GRAMMAR.hedges]) ||
    words.some((word) => hasTag(word, 'NUM'));
  return (isSynonym || RESTATEMENT_MARKER.test(remark)) && !mustBeKept;
}
