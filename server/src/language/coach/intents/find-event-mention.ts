import type { LocalDate } from '@offcuff/domain';

import { parseDateRange } from '../events/parse-dates';
import { joinCueWords } from './compile-cue';
import type { Intent } from './intent';
import type { IntentContent } from './intent-content';
import { normalizeMessage, normalizeSpelling } from './normalize-message';

/** A question or proposal after the first clause, up to the end of its sentence. */
const REQUEST_CLAUSE =
  /(?:[.?!,;]|\band|\bso) (?:what|how|can|could|shall|should|let us)\b[^.?!]*/g;
const EVENT_TOPIC = / (?:about|to discuss) .*/s;

/** Returns the event that `message` names, and the date that it gives. */
export function findEventMention(
  content: IntentContent,
  message: string,
  today: LocalDate,
): Pick<Intent, 'eventName' | 'dateRange'> {
  // In `a meeting about my thesis`, the event is the meeting.
  const eventName =
    findEventName(content, message.replace(EVENT_TOPIC, '')) ?? findEventName(content, message);
  // In `I have an exam on Friday, can we practise tomorrow?`, tomorrow is not the exam's date.
  const dateText = normalizeSpelling(content, message).replace(REQUEST_CLAUSE, (clause) =>
    eventName === undefined || findEventName(content, clause) ? clause : '',
  );
  return { eventName, dateRange: parseDateRange(dateText, today) };
}

function findEventName(content: IntentContent, text: string): string | undefined {
  const cueText = joinCueWords(normalizeMessage(content, text));
  return content.eventNames.findLast(({ cues }) => cues.some((cue) => cue.test(cueText)))?.name;
}
