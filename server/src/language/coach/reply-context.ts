import type { IntentId } from './intent-content';

/** What a reply was about. It is stored with the reply, and a follow-up is read against it. */
export interface ReplyContext {
  intentId: IntentId | 'unknown';
  /** The terms or sentences that the reply discussed. */
  subjects: string[];
  /** How many times in a row the learner has asked for another answer to the same question. */
  repeatCount: number;
  /** The name of the event that the reply discussed, such as `interview`. */
  eventName?: string;
}
