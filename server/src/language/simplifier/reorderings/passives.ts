import { conjugateVerb } from '../../text/inflection';
import { GRAMMAR } from '../grammar';
import { getHeadPhrase, isPersonNoun } from '../nouns';
import { isPluralNoun } from '../references';
import { isTimeWord } from '../time-phrases';
import { hasCapital, hasTag, isOneOf, isVerbal, joinWords, type Word } from '../words';

/** The parts of `was later sold in May by Ada Ray to a bank`. */
export interface Passive {
  auxiliary: Word;
  /** Often empty. */
  adverb: string;
  participle: Word;
  /** The words between the participle and `by`. */
  circumstance: Word[];
  agent: Word[];
  /** The words after the agent. */
  tail: Word[];
}

const PASSIVE_AUXILIARIES = /^(?:is|are|was|were|(?:has|have|had) been|will be)$/;
const AGENT_FOLLOWERS = ['in', 'on', 'during', 'between', 'as', 'to', 'after', 'until'];
const MAX_AGENT_WORD_COUNT = 10;

/** Returns the parts of `predicate`, or null unless it is a passive with a clear agent. */
export function parsePassive(predicate: Word[]): Passive | null {
  const participleIndex = predicate.findIndex(
    (word) => !hasTag(word, 'AUX') && !isOneOf(word, GRAMMAR.movableAdverbs),
  );
  const verbGroup = predicate.slice(0, participleIndex);
  const auxiliaries = verbGroup.filter((word) => hasTag(word, 'AUX'));
  const [auxiliary] = auxiliaries;
  const [participle, ...rest] = predicate.slice(participleIndex);
  const byIndex = rest.findIndex((word) => word.text === 'by');
  if (
    auxiliary === undefined ||
    participle === undefined ||
    byIndex === -1 ||
    !PASSIVE_AUXILIARIES.test(joinWords(auxiliaries)) ||
    participle.normal !== conjugateVerb(participle.lemma).participle
  ) {
    return null;
  }
  const following = rest.slice(byIndex + 1);
  const endIndex = following.findIndex((word) => isOneOf(word, AGENT_FOLLOWERS));
  const agent = endIndex === -1 ? following : following.slice(0, endIndex);
  const adverb = joinWords(verbGroup.filter((word) => !hasTag(word, 'AUX')));
  return isAgent(agent, participle)
    ? {
        auxiliary,
        adverb,
        participle,
        circumstance: rest.slice(0, byIndex),
        agent,
        tail: following.slice(agent.length),
      }
    : null;
}

/** Rules out `by hand`, `by the river` and `by May`. Only a verb of cause takes a thing as its agent. */
function isAgent(words: Word[], { lemma }: Word): boolean {
  const isNounPhrase =
    words.length <= MAX_AGENT_WORD_COUNT &&
    hasTag(words.at(-1), 'NOUN', 'PROPN') &&
    !words.some(
      (word) =>
        isVerbal(word) ||
        isTimeWord(word) ||
        hasTag(word, 'PUNCT', 'NUM', 'SCONJ') ||
        (hasTag(word, 'ADP') && word.normal !== 'of'),
    );
  return (
    isNounPhrase &&
    (GRAMMAR.causeVerbs.includes(lemma) || (GRAMMAR.actionVerbs.includes(lemma) && isActor(words)))
  );
}

function isActor(words: Word[]): boolean {
  const head = getHeadPhrase(words).at(-1);
  const isPerson =
    head !== undefined &&
    (isPluralNoun(head) || hasTag(words[0], 'DET')) &&
    isPersonNoun({ ...head, normal: head.lemma });
  return isPerson || words.some((word) => hasCapital(word) || isOneOf(word, GRAMMAR.agentNouns));
}
