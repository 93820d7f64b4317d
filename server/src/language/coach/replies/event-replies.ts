import { describeCountdown, describeDate } from '../events/describe-event';
import { findEventPlan } from '../events/event-plans';
import type { LearnerEvent } from '../events/learner-event';
import { suggestPreparation } from '../events/suggest-preparation';
import { findEvent, MAX_EVENT_COUNT } from '../events/update-events';
import type { IntentId, ReplyContext } from '../intents/intent';
import { type LearnerSummary, listUpcomingEvents } from '../learner-summary';
import { suggestActivity } from '../named-activities';
import { joinParagraphs, joinSentences } from '../wording';
import type { Question, Reply } from './reply';

const NO_EVENT_TEXT =
  'I have nothing noted for you. Tell me, for example, “I have an interview on Friday”.';

const OUTCOME_OPENINGS: Partial<Record<IntentId, string>> = {
  eventWentWell: 'That’s great to hear. Well done!',
  eventWentBadly: 'I’m sorry. That’s disappointing, and one hard day doesn’t undo your progress.',
  pastEvent: 'Well done for getting through it.',
};

export function answerNewDate(question: Question): Reply {
  const { summary, eventChange } = question;
  const { addedEvent, removedEvent } = eventChange;
  if (!addedEvent) {
    return explainUnsavedDate(question);
  }
  const context = { eventName: addedEvent.name };
  const date = describeDate(addedEvent, summary.today);
  if (removedEvent && removedEvent.startDate !== addedEvent.startDate) {
    const text = `I’ve moved it. ${date} Your preparation follows the new date.`;
    return { text, suggestion: suggestPreparation(summary, addedEvent), context };
  }
  const rehearsal = findEventPlan(addedEvent.name)?.rehearsal;
  const acknowledgement = joinSentences(
    `Noted. ${date}`,
    addedEvent.startDate !== addedEvent.endDate && 'Tell me the day when you know it.',
    addedEvent.endDate > summary.today && 'I’ll help you get ready.',
  );
  return {
    text: joinParagraphs(acknowledgement, rehearsal?.advice),
    suggestion: rehearsal ? suggestActivity(summary, rehearsal) : null,
    context: { ...context, id: 'addEvent' },
  };
}

function explainUnsavedDate({ summary, intent }: Question): Reply {
  const eventName = findEvent(summary.events, intent.eventName)?.name ?? intent.eventName;
  if (eventName === undefined) {
    return { text: askWhichEvent(summary, 'is on Monday'), suggestion: null };
  }
  const text = intent.dateRange
    ? `I can keep track of ${MAX_EVENT_COUNT} dates at a time. Cancel one, and tell me again.`
    : `When is your ${eventName} now? Give me a day, such as “Monday” or “3 March”.`;
  return { text, suggestion: null, context: { eventName } };
}

export function answerCancellation({ summary, intent, eventChange }: Question): Reply {
  const { removedEvent } = eventChange;
  if (removedEvent) {
    const text = `All right, I’ve taken your ${removedEvent.name} out of the plan. If it gets a new date, tell me.`;
    return { text, suggestion: null, context: { eventName: removedEvent.name } };
  }
  const text = intent.eventName
    ? `I had no ${intent.eventName} noted${intent.dateRange ? ' for then' : ''}, so your plan stays as it is.`
    : askWhichEvent(summary, 'is cancelled');
  return { text, suggestion: null };
}

function askWhichEvent({ events: [event] }: LearnerSummary, predicate: string): string {
  return event
    ? `Which one do you mean? Tell me, for example, “My ${event.name} ${predicate}”.`
    : NO_EVENT_TEXT;
}

export function answerEventList({ summary }: Question): Reply {
  const events = listUpcomingEvents(summary);
  const [nextEvent] = events;
  if (!nextEvent) {
    return { text: NO_EVENT_TEXT, suggestion: null };
  }
  return {
    text: events.map((event) => describeCountdown(event, summary.today)).join('\n'),
    suggestion: suggestPreparation(summary, nextEvent),
    context: { eventName: events.length === 1 ? nextEvent.name : undefined },
  };
}

export function answerOutcome({ summary, intent: { id, eventName = '' } }: Question): Reply {
  const opening = OUTCOME_OPENINGS[id];
  if (id === 'eventWentWell' || findEventPlan(eventName)?.isDeadline) {
    const text = joinSentences(opening, 'When the next date comes up, tell me and we’ll prepare.');
    return { text, suggestion: null };
  }
  return {
    text: joinSentences(opening, 'While it’s fresh, describe the hardest moment and try it again.'),
    suggestion: suggestActivity(summary, { activity: 'ownSituation' }),
  };
}

/** Adds to `reply` the date of the event that the question names, or a request for that date. */
export function askForDate({ summary, intent: { eventName } }: Question, reply: Reply): Reply {
  if (eventName === undefined) {
    return reply;
  }
  const event = findEvent(listUpcomingEvents(summary), eventName);
  const text = event
    ? `${describeCountdown(event, summary.today)} ${reply.text}`
    : joinParagraphs(reply.text, 'If it has a date, tell me when, and I’ll plan towards it.');
  return { ...reply, text, context: { eventName } };
}

/** The message with which the Coach opens the chat once `event` is over. */
export function createOutcomeQuestion({ name }: LearnerEvent): {
  text: string;
  context: ReplyContext;
} {
  return {
    text: findEventPlan(name)?.isDeadline
      ? `The deadline for your ${name} has passed. How did it go?`
      : `How did your ${name} go?`,
    context: { id: 'outcomeQuestion', subjects: [], repeatCount: 0, eventName: name },
  };
}
