import { type Intent, type IntentId, SENTENCE_INTENT_IDS, TERM_INTENT_IDS } from './intent';
import type { IntentContent } from './intent-content';
import { type ChatState, matchIntent } from './match-intent';
import { resolveFollowUp } from './resolve-follow-up';

const CLAUSE_BOUNDARY = /[.?!,;\n]\s+|\s(?=(?:and|also|but) )/gi;
const MAX_BOUNDARY_COUNT = 4;

/** The requests that can share a message with another one. */
const COMBINABLE_INTENT_IDS: IntentId[] = [
  'addEvent',
  'cancelEvent',
  'coins',
  'defineTerm',
  'eventWentBadly',
  'eventWentWell',
  'level',
  'mistakes',
  'moveEvent',
  'next',
  'pace',
  'pastEvent',
  'progress',
  'pronounceTerm',
  'streak',
  'synonyms',
  'words',
  'writingProgress',
];

/** Returns the one or two requests in `message`. */
export function detectIntents(content: IntentContent, message: string, chat: ChatState): Intent[] {
  const intent = resolveFollowUp(matchIntent(content, message, chat), message, chat);
  // A sentence to be judged can hold any words, so its clauses are not requests.
  if (SENTENCE_INTENT_IDS.includes(intent.id)) {
    return [intent];
  }
  const newChat = { ...chat, previousReplies: [] };
  const clausePairs = splitClauses(message).map(([first, second]): [Intent, Intent] => [
    matchIntent(content, first, newChat),
    matchIntent(content, second, newChat),
  ]);
  // As in `Quick one from my report. Is it correct to say…`
  const finalQuestion = hasSubject(intent)
    ? undefined
    : clausePairs.map(([, second]) => second).find(hasSubject);
  return clausePairs.find(areSeparateRequests) ?? [finalQuestion ?? intent];
}

/** Returns each way to cut `message` in two. */
function splitClauses(message: string): [string, string][] {
  return [...message.matchAll(CLAUSE_BOUNDARY)]
    .slice(0, MAX_BOUNDARY_COUNT)
    .map(({ index, 0: boundary }) => [
      message.slice(0, index),
      message.slice(index + boundary.length),
    ]);
}

function areSeparateRequests([first, second]: [Intent, Intent]): boolean {
  const isRepeated = first.id === second.id && first.eventName === second.eventName;
  // The reply about an event already says what to practise.
  const isAnswered = first.eventName !== undefined && second.id === 'next';
  return (
    isCombinable(first) &&
    isCombinable(second) &&
    !isAnswered &&
    (!isRepeated || hasSubject(second))
  );
}

function isCombinable(intent: Intent): boolean {
  const { id, eventName, dateRange } = intent;
  const lacksSubject = TERM_INTENT_IDS.includes(id) && !hasSubject(intent);
  const lacksEvent =
    (id === 'cancelEvent' && !eventName) || (id === 'moveEvent' && !(eventName && dateRange));
  const isAboutNerves = intent.advice?.area === 'nerves';
  return (COMBINABLE_INTENT_IDS.includes(id) || isAboutNerves) && !lacksSubject && !lacksEvent;
}

function hasSubject({ id, subjects }: Intent): boolean {
  return [...TERM_INTENT_IDS, ...SENTENCE_INTENT_IDS].includes(id) && subjects.length > 0;
}
