import type { IntentId } from '../intents/intent';
import type { PreviousReply } from '../intents/match-intent';

const CARD_FOLLOW_UPS = ['Why that one?', 'Something else'];

const FOLLOW_UPS: Partial<Record<IntentId, string[]>> = {
  next: CARD_FOLLOW_UPS,
  alternative: CARD_FOLLOW_UPS,
  another: CARD_FOLLOW_UPS,
  greeting: CARD_FOLLOW_UPS,
  shortTime: ['Another one'],
  reading: ['Another one'],
  writing: ['Another one'],
  outcomeQuestion: ['It went well', 'Not so well', 'It was postponed'],
};

const SUBJECT_FOLLOW_UPS: Partial<Record<IntentId, string[]>> = {
  checkSentence: ['And in an email?'],
  defineTerm: ['And in an email?', 'Another example'],
  newPhrase: ['Another one', 'And in an email?'],
};

/** Returns the messages that the app offers as chips under `reply`. */
export function listFollowUps({ context, suggestion }: PreviousReply): string[] {
  if (!context) {
    return [];
  }
  if (context.subjects.length === 0 || context.id === 'shortTime') {
    return FOLLOW_UPS[context.id] ?? [];
  }
  // A checked sentence has a card only if it had a fault.
  return [...(suggestion ? ['Why?'] : []), ...(SUBJECT_FOLLOW_UPS[context.id] ?? [])];
}
