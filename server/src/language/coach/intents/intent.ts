import type { DateRange } from '../events/learner-event';
import type { Advice, GrammarTopic } from './intent-content';

export const INTENT_IDS = [
  'accept',
  'addEvent',
  'advice',
  'alternative',
  'another',
  'cancelEvent',
  'casualWording',
  'checkSentence',
  'coins',
  'compareSentences',
  'compareTerms',
  'defineTerm',
  'discouraged',
  'email',
  'essay',
  'eventWentBadly',
  'eventWentWell',
  'exam',
  'example',
  'formalWording',
  'game',
  'greeting',
  'interview',
  'level',
  'listEvents',
  'meeting',
  'mistakes',
  'moveEvent',
  'newPhrase',
  'next',
  'outcomeQuestion',
  'pace',
  'pastEvent',
  'possibleSentence',
  'possibleTerm',
  'presentation',
  'progress',
  'pronounceTerm',
  'reading',
  'sameQuestion',
  'shortTime',
  'smallTalk',
  'speaking',
  'streak',
  'synonyms',
  'topic',
  'unknown',
  'why',
  'words',
  'writing',
  'writingProgress',
] as const;

export type IntentId = (typeof INTENT_IDS)[number];

/** The intents whose subject is a word or a phrase. */
export const TERM_INTENT_IDS: IntentId[] = [
  'compareTerms',
  'defineTerm',
  'example',
  'newPhrase',
  'pronounceTerm',
  'synonyms',
];

/** The intents whose subject is wording to be judged. */
export const SENTENCE_INTENT_IDS: IntentId[] = [
  'casualWording',
  'checkSentence',
  'compareSentences',
  'formalWording',
];

/** What a reply was about. It is stored with the reply, and a follow-up is read against it. */
export interface ReplyContext {
  id: IntentId;
  /** The terms or sentences, as typed. */
  subjects: string[];
  /** How many times in a row the learner has asked for another answer to the same question. */
  repeatCount: number;
  /** One of the names in `content/coach/events.yaml`. */
  eventName?: string;
}

/** One request in a learner's message. */
export interface Intent extends ReplyContext {
  topic?: GrammarTopic;
  advice?: Advice;
  /** Never in the past. */
  dateRange?: DateRange;
}
