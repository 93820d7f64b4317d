import type { Clause } from '../clauses';
import { GRAMMAR } from '../grammar';
import type { Reference } from '../references';
import { conjugateBe, findLeadingVerb } from '../verbs';
import { containsAny, embedWords, isGerund, isOneOf, type Word } from '../words';

/** With one of these, an event goes on into the present. */
const RECURRENCE_WORDS = ['since', 'annually', 'every', 'each'];

/** Returns `built in May` as `was built in May`, or null unless the participle's tense is known. */
export function describeWithParticiple(
  phrase: Word[],
  clause: Clause,
  subject: Reference,
): string | null {
  const participle = findLeadingVerb(phrase);
  const isEvent = isOneOf(participle, GRAMMAR.eventParticiples);
  const isState = isOneOf(participle, GRAMMAR.stateParticiples);
  if (
    !(isEvent || isState) ||
    containsAny(phrase, RECURRENCE_WORDS) ||
    hasSecondDescription(phrase)
  ) {
    return null;
  }
  const isPast =
    (isEvent || clause.isPast || isOneOf(phrase[0], GRAMMAR.pastAdverbs)) &&
    !containsAny(phrase, ['now', 'today']);
  return `${conjugateBe(subject.isPlural, isPast)} ${embedWords(phrase)}`;
}

/** The parts of `built in May and now standing empty` need different tenses. */
function hasSecondDescription(phrase: Word[]): boolean {
  return phrase.some(
    (word, index) =>
      word.normal === 'and' &&
      (isOneOf(phrase[index + 1], ['under', 'now', 'today', 'still']) ||
        isGerund(phrase[index + 1])),
  );
}
