import { conjugateVerb } from '../../text/inflection';
import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { isPluralNoun, referToSubject } from '../references';
import { isAssertion } from '../scope';
import {
  embedWords,
  hasCapital,
  hasTag,
  isComma,
  isOneOf,
  isVerbal,
  joinParts,
  joinWords,
  startSentence,
  type Word,
} from '../words';

const MAX_MOVED_WORD_COUNT = 8;
const AGENT_FOLLOWERS = ['in', 'on', 'during', 'between', 'as', 'to'];
const OBJECT_FORMS = new Map([
  ['i', 'me'],
  ['we', 'us'],
  ['he', 'him'],
  ['she', 'her'],
  ['they', 'them'],
]);

/** `It was built in 1990 by Ada Ray` becomes `Ada Ray built it in 1990`. */
export function makeActive(words: Word[]): string | null {
  const clause = parseClause(words);
  const [auxiliary, participle, ...rest] =
    clause?.predicate.filter((word, index) => index !== 1 || word.normal !== 'been') ?? [];
  const isActivePerfect = auxiliary?.lemma === 'have' && !isOneOf(clause?.predicate[1], ['been']);
  const byIndex = rest.findIndex((word) => word.text === 'by');
  if (clause === null || auxiliary === undefined || participle === undefined || byIndex === -1) {
    return null;
  }
  const circumstance = rest.slice(0, byIndex);
  const agent = findAgent(rest.slice(byIndex + 1));
  const tail = rest.slice(byIndex + 1 + agent.length);
  const verb = agent.length === 0 ? null : conjugateActive(auxiliary, participle, agent);
  if (
    verb === null ||
    isActivePerfect ||
    !isAssertion(words) ||
    !isMovable(clause.subject) ||
    !isTimeOrPlace(circumstance) ||
    !isCircumstance(tail)
  ) {
    return null;
  }
  const subject = embedWords(clause.subject);
  const object = OBJECT_FORMS.get(subject.toLowerCase()) ?? subject;
  return startSentence(
    joinParts(
      joinWords(clause.opener),
      joinWords(agent),
      verb,
      object,
      joinWords(circumstance),
      joinWords(tail),
    ),
  );
}

function conjugateActive(auxiliary: Word, participle: Word, agent: Word[]): string | null {
  const forms = conjugateVerb(participle.lemma);
  if (!GRAMMAR.actionVerbs.includes(participle.lemma) || participle.normal !== forms.participle) {
    return null;
  }
  if (isOneOf(auxiliary, ['was', 'were'])) {
    return forms.past;
  }
  const isPlural = referToSubject(agent)?.isPlural;
  if (isPlural === undefined || !isOneOf(auxiliary, ['is', 'are', 'has', 'have'])) {
    return null;
  }
  if (auxiliary.lemma === 'have') {
    return `${isPlural ? 'have' : 'has'} ${forms.participle}`;
  }
  return isPlural ? forms.base : forms.thirdPerson;
}

/** Returns the agent if it is a name or a group of people, which rules out `by hand` and `by the river`. */
function findAgent(words: Word[]): Word[] {
  const endIndex = words.findIndex((word) => isOneOf(word, AGENT_FOLLOWERS));
  const agent = endIndex === -1 ? words : words.slice(0, endIndex);
  const isNounPhrase = !agent.some(
    (word) =>
      isVerbal(word) ||
      hasTag(word, 'PUNCT', 'NUM') ||
      (hasTag(word, 'ADP') && word.normal !== 'of'),
  );
  const isActor =
    agent.some((word) => hasCapital(word) || isOneOf(word, GRAMMAR.agentNouns)) ||
    (isPluralNoun(agent.at(-1)) && /(?:er|or|ist|ian)s$/.test(agent.at(-1)?.normal ?? ''));
  return isNounPhrase && isActor && !isOneOf(agent.at(-1), GRAMMAR.monthsAndDays) ? agent : [];
}

function isMovable(subject: Word[]): boolean {
  return (
    subject.length <= MAX_MOVED_WORD_COUNT &&
    !hasTag(subject[0], 'NUM') &&
    !isOneOf(subject.at(-1), ['this', 'these']) &&
    !subject.some((word) => isComma(word) || isVerbal(word))
  );
}

function isTimeOrPlace(words: Word[]): boolean {
  const isShortPhrase =
    isOneOf(words[0], GRAMMAR.movablePrepositions) && words.length <= MAX_MOVED_WORD_COUNT;
  return words.length === 0 || (isShortPhrase && isCircumstance(words) && !words.some(isVerbal));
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
