import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { isFact } from '../scope';
import { containsAny, isAdverbial, isVerbal, joinWords, type Word } from '../words';

const MIN_FINDING_WORD_COUNT = 20;
/** The length of `However,`. */
const MAX_LINK_WORD_COUNT = 2;
/** `and` may start a clause outside the finding, and `would` takes its tense from the source. */
const DEPENDENT_WORDS = [...GRAMMAR.anaphoricPronouns, 'would', 'and', 'but'];

/** `The trial showed that A` becomes `A. The trial showed this.` A mere claim is never detached. */
export function splitFinding(words: Word[]): string[] | null {
  const clause = parseClause(words);
  const thatIndex = clause?.predicate.findIndex((word) => word.normal === 'that') ?? -1;
  if (clause === null || thatIndex === -1 || words.length < MIN_FINDING_WORD_COUNT) {
    return null;
  }
  const { opener, subject, predicate } = clause;
  const verbGroup = predicate.slice(0, thatIndex);
  const finding = predicate.slice(thatIndex + 1);
  const isFinding =
    GRAMMAR.factiveVerbs.includes(verbGroup.at(-1)?.lemma ?? '') &&
    verbGroup.every((word) => isVerbal(word) || isAdverbial(word)) &&
    !containsAny(verbGroup, ['is', 'was', 'been']) &&
    isFact([...opener, ...subject, ...verbGroup]);
  const standsAlone = parseClause(finding) !== null && !containsAny(finding, DEPENDENT_WORDS);
  return isFinding && standsAlone && opener.length <= MAX_LINK_WORD_COUNT && subject.length > 1
    ? [
        `${joinWords(opener)} ${joinWords(finding)}`,
        `${joinWords([...subject, ...verbGroup])} this`,
      ]
    : null;
}
