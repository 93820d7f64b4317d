import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { hasSingleVerbGroup, isAssertion } from '../scope';
import {
  embedWords,
  hasTag,
  isComma,
  isOneOf,
  isVerbal,
  joinWords,
  startSentence,
  type Word,
} from '../words';

const MIN_MOVED_OPENER_WORD_COUNT = 4;

/** `During the long winter of 1963, ice closed the port` becomes `Ice closed the port during…` */
export function moveLongOpener(words: Word[]): string | null {
  const clause = parseClause(words);
  const opener = clause?.opener.filter((word) => !isComma(word)) ?? [];
  const isTimePhrase =
    isOneOf(opener[0], GRAMMAR.movablePrepositions) &&
    !opener.some(isVerbal) &&
    opener.some(
      (word) =>
        /^\d{4}$/.test(word.text) ||
        isOneOf(word, [...GRAMMAR.timeUnits, ...GRAMMAR.monthsAndDays]) ||
        isOneOf(word, ['during', 'after', 'before']),
    );
  if (clause === null || !isTimePhrase || opener.length < MIN_MOVED_OPENER_WORD_COUNT) {
    return null;
  }
  const mainWords = [...clause.subject, ...clause.predicate];
  // A pronoun may refer to a noun of the opener, and must not come before it.
  const refersToOpener = mainWords.some(
    (word) => hasTag(word, 'PRON') || isOneOf(word, ['this', 'these']),
  );
  const hasOneComma = words.filter(isComma).length <= 1;
  return hasOneComma && !refersToOpener && hasSingleVerbGroup(clause) && isAssertion(words)
    ? startSentence(`${joinWords(mainWords)} ${embedWords(opener)}`)
    : null;
}
