import { parseClause } from '../clauses';
import { hasSingleVerbGroup, isAssertion } from '../scope';
import { isTimePhrase, isTimeWord } from '../time-phrases';
import {
  embedWords,
  hasTag,
  isComma,
  isOneOf,
  joinWords,
  startSentence,
  type Word,
} from '../words';

/** After a longer clause, the phrase would seem to modify its last noun. */
const MAX_MAIN_WORD_COUNT = 18;

/** `During the long winter of 1963, ice closed the port` becomes `Ice closed the port during…` */
export function moveTimeOpener(words: Word[]): string | null {
  const clause = parseClause(words);
  const opener =
    (isComma(clause?.opener.at(-1)) ? clause?.opener.slice(0, -1) : clause?.opener) ?? [];
  if (clause === null || !isTimePhrase(opener) || !isAssertion(words)) {
    return null;
  }
  const mainWords = [...clause.subject, ...clause.predicate];
  const isSimpleClause =
    mainWords.length <= MAX_MAIN_WORD_COUNT &&
    hasSingleVerbGroup(clause) &&
    !mainWords.some((word) => isComma(word) || isTimeWord(word));
  // `at the age of 12 in 1881` would join two numbers.
  const endsInNumber = /\d/.test(mainWords.at(-1)?.text ?? '');
  return isSimpleClause && !endsInNumber && !refersToOpener(mainWords, opener)
    ? startSentence(`${joinWords(mainWords)} ${embedWords(opener)}`)
    : null;
}

/** A pronoun may refer to a noun of the opener, and must not come before it. */
function refersToOpener(mainWords: Word[], opener: Word[]): boolean {
  const hasNoun = opener.some((word) => hasTag(word, 'NOUN', 'PROPN') && !isTimeWord(word));
  return (
    hasNoun && mainWords.some((word) => hasTag(word, 'PRON') || isOneOf(word, ['this', 'these']))
  );
}
