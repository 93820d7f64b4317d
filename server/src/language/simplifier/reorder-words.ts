import { conjugateVerb } from '../text/inflection';
import { parseClause } from './clauses';
import { GRAMMAR } from './grammar';
import { isAssertion } from './scope';
import {
  embedWords,
  hasCapital,
  hasTag,
  isComma,
  isOneOf,
  isVerbal,
  joinWords,
  parseWords,
  startSentence,
  type Word,
} from './words';

const MAX_MOVED_SUBJECT_WORD_COUNT = 6;
const AGENT_FOLLOWERS = ['in', 'on', 'during', 'between', 'as', 'to'];
const OBJECT_FORMS = new Map([
  ['i', 'me'],
  ['we', 'us'],
  ['he', 'him'],
  ['she', 'her'],
  ['they', 'them'],
]);

/** Puts one statement into the order of plain speech: the link first, and the agent before the verb. */
export function reorderWords(statement: string): string {
  const linkedStatement = moveHowever(parseWords(statement)) ?? statement;
  return makeActive(parseWords(linkedStatement)) ?? linkedStatement;
}

/** `Prices, however, fell` becomes `But prices fell`. */
function moveHowever(words: Word[]): string | null {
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

/** `It was built in 1990 by Ada Ray` becomes `Ada Ray built it in 1990`. */
function makeActive(words: Word[]): string | null {
  const clause = parseClause(words);
  if (clause === null || !isAssertion(words)) {
    return null;
  }
  const [auxiliary, participle, ...rest] = clause.predicate;
  const isPassive =
    isOneOf(auxiliary, ['was', 'were']) &&
    participle !== undefined &&
    GRAMMAR.actionVerbs.includes(participle.lemma) &&
    !participle.normal.endsWith('ing');
  const byIndex = rest.findIndex((word) => word.text === 'by');
  const circumstance = rest.slice(0, byIndex);
  const agent = findAgent(rest.slice(byIndex + 1));
  const tail = rest.slice(byIndex + 1 + agent.length);
  if (
    !isPassive ||
    byIndex === -1 ||
    agent.length === 0 ||
    !isMovable(clause.subject) ||
    ![circumstance, tail].every(isCircumstance)
  ) {
    return null;
  }
  const subject = embedWords(clause.subject);
  const object = OBJECT_FORMS.get(subject.toLowerCase()) ?? subject;
  const parts = [
    joinWords(clause.opener),
    joinWords(agent),
    conjugateVerb(participle.lemma).past,
    object,
    joinWords(circumstance),
    joinWords(tail),
  ];
  return startSentence(parts.filter(Boolean).join(' '));
}

/** Returns the agent if it has a name, which rules out `by hand`, `by 1990` and `by the river`. */
function findAgent(words: Word[]): Word[] {
  const endIndex = words.findIndex((word) => isOneOf(word, AGENT_FOLLOWERS));
  const agent = endIndex === -1 ? words : words.slice(0, endIndex);
  const isNounPhrase = !agent.some(
    (word) => isVerbal(word) || isComma(word) || /\d/.test(word.text),
  );
  return isNounPhrase && agent.some(hasCapital) && !isOneOf(agent.at(-1), GRAMMAR.monthsAndDays)
    ? agent
    : [];
}

function isMovable(subject: Word[]): boolean {
  return (
    subject.length <= MAX_MOVED_SUBJECT_WORD_COUNT &&
    !subject.some((word) => isComma(word) || isVerbal(word))
  );
}

/** True if `words` are empty, or a phrase with no second verb that depends on the passive. */
function isCircumstance(words: Word[]): boolean {
  return (
    words.length === 0 ||
    (hasTag(words[0], 'ADP', 'PART') &&
      !words.some((word) => hasTag(word, 'CCONJ', 'AUX')) &&
      !words.some((word, index) => isComma(word) && !hasTag(words[index + 1], 'NUM', 'PROPN')))
  );
}
