import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { findNameAfterTitle } from '../references';
import { isReportingVerb } from '../scope';
import {
  containsAny,
  hasCapital,
  isComma,
  isOneOf,
  isVerbal,
  joinWords,
  type Word,
} from '../words';

const MIN_AFFILIATION_WORD_COUNT = 4;

/** `Dr Ada Ray of the University of Leeds says A` gains `Ada Ray is from the University of Leeds.` */
export function splitAffiliation(words: Word[]): string[] | null {
  const clause = parseClause(words);
  const linkIndex = clause?.subject.findIndex((word) => isOneOf(word, ['of', 'from'])) ?? -1;
  if (clause === null || linkIndex === -1 || !isReportingVerb(clause.verb)) {
    return null;
  }
  const speaker = clause.subject.slice(0, linkIndex);
  const affiliation = clause.subject.slice(linkIndex);
  // Only a title shows that `Ada Ray of Leeds` is not one name, as `Royal Bank of Scotland` is.
  const name = findNameAfterTitle(speaker);
  const isOneSpeaker =
    !containsAny(clause.subject, ['colleagues', 'team', 'others']) &&
    !containsAny(affiliation.slice(1), ['from', ...GRAMMAR.personTitles]);
  return name !== null &&
    isOneSpeaker &&
    affiliation.length >= MIN_AFFILIATION_WORD_COUNT &&
    isAffiliation(affiliation)
    ? [
        joinWords([...clause.opener, ...speaker, ...clause.predicate]),
        `${name} is from ${joinWords(affiliation.slice(1))}`,
      ]
    : null;
}

/** `of the University of Leeds`, `from Avon College` */
export function isAffiliation(words: Word[]): boolean {
  return (
    isOneOf(words[0], ['of', 'from']) &&
    words.some(hasCapital) &&
    !words.some((word) => isVerbal(word) || isComma(word))
  );
}
