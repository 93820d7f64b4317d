import { findFinalName, findPersonName } from '../antecedents';
import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { isPersonNoun } from '../nouns';
import { isPluralNoun } from '../references';
import { isFact } from '../scope';
import { conjugateBe, hasPresentVerb } from '../verbs';
import {
  containsAny,
  hasCapital,
  hasTag,
  isComma,
  isOneOf,
  isVerbal,
  joinWords,
  type Word,
} from '../words';
import { type Boundary, isFinalAside } from './boundaries';

const MAX_TIME_PHRASE_LENGTH = 4;

/** `They met Ada Ray, a chemist` becomes `They met Ada Ray. Ada Ray was a chemist.` */
export function splitFinalAppositive(boundary: Boundary): string | null {
  const { left, leftClause, right } = boundary;
  const head = findAppositiveHead(right);
  if (head === undefined || mayBeListItem(boundary) || !isFinalAside(boundary) || !isFact(left)) {
    return null;
  }
  // `This` stands for a thing before it, or for the whole clause.
  const isThing =
    !isPersonNoun(head) &&
    !isPluralNoun(left.at(-1)) &&
    !isVerbal(left.at(-1)) &&
    (isOneOf(right[0], ['a', 'an']) || hasCapital(left.at(-1)));
  const name = findFinalName(left) ?? findPersonName(left);
  const subject = isOneOf(head, GRAMMAR.summaryNouns)
    ? 'this'
    : (name ?? (isThing ? 'this' : null));
  // A description holds now if its own verb is present: `a firm that makes toys`.
  const isPast = leftClause.isPast && !hasPresentVerb(right);
  return subject === null ? null : `${subject} ${conjugateBe(false, isPast)} ${joinWords(right)}`;
}

/** Returns the head of a singular noun phrase with an article, and undefined for other `words`. */
function findAppositiveHead(words: Word[]): Word | undefined {
  const head = words.find(
    (word, index) => hasTag(word, 'NOUN') && !hasTag(words[index + 1], 'NOUN'),
  );
  const isNounPhrase =
    isOneOf(words[0], ['a', 'an', 'the']) &&
    !containsAny(words, ['latter', 'being', 'having', 'do']) &&
    parseClause(words) === null;
  return isNounPhrase &&
    !isPluralNoun(head) &&
    !containsAny(words.slice(0, MAX_TIME_PHRASE_LENGTH), [
      ...GRAMMAR.timeUnits,
      'time',
      'few',
      'little',
      'bit',
      'lot',
    ])
    ? head
    : undefined;
}

/** `…Ada Ray, the mayor and a nurse` names three people. A comma between adjectives is no sign. */
function mayBeListItem({ left, leftClause, right }: Boundary): boolean {
  const hasListComma = right.some(
    (word, index) => isComma(word) && !hasTag(right[index - 1], 'ADJ'),
  );
  const hasSecondItem = right.some(
    (word, index) =>
      hasTag(word, 'CCONJ') &&
      (!hasTag(left.at(-1), 'PROPN') ||
        hasTag(right[index + 1], 'DET', 'PROPN', 'PRON', 'VERB', 'AUX')),
  );
  return hasListComma || hasSecondItem || leftClause.predicate.some(isComma);
}
