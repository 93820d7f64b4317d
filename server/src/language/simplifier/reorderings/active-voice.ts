import { parsePassive, type Passive } from './passives';
import { conjugateVerb } from '../../text/inflection';
import { parseClause } from '../clauses';
import { GRAMMAR } from '../grammar';
import { referToSubject } from '../references';
import { isAssertion } from '../scope';
import {
  containsAny,
  embedWords,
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
  const passive = clause && parsePassive(clause.predicate);
  if (clause === null || passive === null || !isAssertion(words) || !isMovable(clause.subject)) {
    return null;
  }
  const { circumstance, agent, tail } = passive;
  const verbGroup = conjugateActive(passive);
  // A pronoun in the agent may refer to the subject, and must not come before it.
  if (
    verbGroup === null ||
    !isTimeOrPlace(circumstance) ||
    !isCircumstance(tail) ||
    containsAny(agent, [...GRAMMAR.anaphoricPronouns, 'this', 'these'])
  ) {
    return null;
  }
  const subject = embedWords(clause.subject);
  const object = OBJECT_FORMS.get(subject.toLowerCase()) ?? subject;
  return startSentence(
    joinParts(
      joinWords(clause.opener),
      joinWords(agent),
      verbGroup,
      object,
      joinWords(circumstance),
      joinWords(tail),
    ),
  );
}

function conjugateActive({ auxiliary, adverb, participle, agent }: Passive): string | null {
  const forms = conjugateVerb(participle.lemma);
  if (isOneOf(auxiliary, ['was', 'were'])) {
    return joinParts(adverb, forms.past);
  }
  if (isOneOf(auxiliary, ['had', 'will'])) {
    return joinParts(
      auxiliary.text,
      adverb,
      auxiliary.text === 'had' ? forms.participle : forms.base,
    );
  }
  const isPlural = referToSubject(agent)?.isPlural;
  if (isPlural === undefined) {
    return null;
  }
  return auxiliary.lemma === 'have'
    ? joinParts(isPlural ? 'have' : 'has', adverb, forms.participle)
    : joinParts(adverb, isPlural ? forms.base : forms.thirdPerson);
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
