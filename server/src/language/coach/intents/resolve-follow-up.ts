import { countWords } from '@offcuff/domain';

import {
  type Intent,
  type IntentId,
  type ReplyContext,
  SENTENCE_INTENT_IDS,
  TERM_INTENT_IDS,
} from './intent';
import { type ChatState, listQuotations } from './match-intent';

/** The questions that have a different answer each time that the learner asks for another. */
const REPEATABLE_INTENT_IDS: IntentId[] = [
  'game',
  'mistakes',
  'newPhrase',
  'reading',
  'shortTime',
  'speaking',
  'writing',
];
/** With no subject of their own, these are about the subject of the last reply. */
const SUBJECT_INHERITING_INTENT_IDS: IntentId[] = [
  'casualWording',
  'example',
  'formalWording',
  'pronounceTerm',
  'synonyms',
];
const EVENT_INHERITING_INTENT_IDS: IntentId[] = [
  'cancelEvent',
  'eventWentBadly',
  'eventWentWell',
  'moveEvent',
  'pastEvent',
];
const SUBJECT_INTENT_IDS = [...TERM_INTENT_IDS, ...SENTENCE_INTENT_IDS];
/** A shorter message, such as `thanks`, is a request of its own if a rule matches it. */
const MIN_SENTENCE_WORD_COUNT = 4;
const UNCLEAR_INTENT_IDS: IntentId[] = ['possibleSentence', 'possibleTerm', 'unknown'];

/** Completes `intent` with what it leaves out, from the Coach's last reply. */
export function resolveFollowUp(intent: Intent, message: string, chat: ChatState): Intent {
  const previous = chat.previousReplies[0]?.context;
  if (!previous) {
    return intent;
  }
  if (isAwaitedSubject(intent, message, previous)) {
    return { ...previous, subjects: [listQuotations(message)[0] ?? message] };
  }
  if (intent.id === 'another') {
    return resolveAnother(intent, previous);
  }
  if (intent.id === 'why' && SENTENCE_INTENT_IDS.includes(previous.id)) {
    return { ...intent, subjects: previous.subjects };
  }
  if (intent.id === 'why' && TERM_INTENT_IDS.includes(previous.id)) {
    return { ...intent, id: 'example', subjects: previous.subjects };
  }
  if (intent.id === 'sameQuestion') {
    return { ...intent, id: getSingleSubjectIntentId(previous.id) };
  }
  if (SUBJECT_INHERITING_INTENT_IDS.includes(intent.id) && intent.subjects.length === 0) {
    return { ...intent, subjects: previous.subjects.slice(0, 1) };
  }
  if (EVENT_INHERITING_INTENT_IDS.includes(intent.id)) {
    return { ...intent, eventName: intent.eventName ?? previous.eventName };
  }
  return intent;
}

/** The Coach asked for a term or a sentence, and `message` is no new question. */
function isAwaitedSubject(intent: Intent, message: string, previous: ReplyContext): boolean {
  const isStatement = !message.endsWith('?') && countWords(message) >= MIN_SENTENCE_WORD_COUNT;
  const isNewQuestion =
    SUBJECT_INTENT_IDS.includes(intent.id) ||
    (!isStatement && !UNCLEAR_INTENT_IDS.includes(intent.id));
  return (
    SUBJECT_INTENT_IDS.includes(previous.id) && previous.subjects.length === 0 && !isNewQuestion
  );
}

function resolveAnother(intent: Intent, previous: ReplyContext): Intent {
  if (REPEATABLE_INTENT_IDS.includes(previous.id)) {
    return { ...previous, repeatCount: previous.repeatCount + 1 };
  }
  if (TERM_INTENT_IDS.includes(previous.id)) {
    return { ...previous, id: 'example', repeatCount: previous.repeatCount + 1 };
  }
  // After a checked sentence, the learner has another one to be checked.
  return { ...intent, id: SENTENCE_INTENT_IDS.includes(previous.id) ? 'checkSentence' : 'another' };
}

function getSingleSubjectIntentId(id: IntentId): IntentId {
  if (id === 'compareTerms' || id === 'newPhrase') {
    return 'defineTerm';
  }
  return id === 'compareSentences' || id === 'why' ? 'checkSentence' : id;
}
