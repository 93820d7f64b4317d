import type { Intent } from '../intents/intent';
import type { LearnerSummary } from '../learner-summary';
import { findEventPlan } from './event-plans';
import type { DateRange, EventChange, LearnerEvent } from './learner-event';

export const MAX_EVENT_COUNT = 10;

interface EventUpdate {
  /** With the events as they are after the message. */
  summary: LearnerSummary;
  /** One for each intent. */
  changes: EventChange[];
}

/** Adds, moves and removes the events that the `intents` of one message mention. */
export function updateEvents(initialSummary: LearnerSummary, intents: Intent[]): EventUpdate {
  let summary = initialSummary;
  const changes = intents.map((intent) => {
    const change = planChange(summary, intent);
    const events = summary.events
      .filter((event) => event !== change.removedEvent)
      .concat(change.addedEvent ?? [])
      .sort((first, second) => first.startDate.localeCompare(second.startDate));
    summary = { ...summary, events };
    return change;
  });
  return { summary, changes };
}

/**
 * Returns the soonest event that `eventName` can refer to: one of that name, else one of its kind
 * (`exam` for `IELTS exam`). With no name, it returns the learner's only event.
 */
export function findEvent(events: LearnerEvent[], eventName?: string): LearnerEvent | undefined {
  if (eventName === undefined) {
    return events.length === 1 ? events[0] : undefined;
  }
  const plan = findEventPlan(eventName);
  const [generalName] = Object.keys(plan?.names ?? {});
  return (
    events.find(({ name }) => name === eventName) ??
    events.find(({ name }) => eventName === generalName && findEventPlan(name) === plan)
  );
}

function planChange({ events, today }: LearnerSummary, intent: Intent): EventChange {
  const { id, eventName, dateRange } = intent;
  const eventsOnDate = events.filter((event) => dateRange && doRangesOverlap(event, dateRange));
  const eventOnDate = findEvent(eventsOnDate, eventName);
  switch (id) {
    case 'addEvent':
      return planAddition(events, intent, eventOnDate);
    case 'moveEvent':
      return planAddition(events, intent, eventOnDate ?? findEvent(events, eventName));
    case 'cancelEvent':
      return { removedEvent: dateRange ? eventOnDate : findEvent(events, eventName) };
    case 'eventWentWell':
    case 'eventWentBadly':
    case 'pastEvent': {
      const startedEvents = events.filter(({ startDate }) => startDate <= today);
      return { removedEvent: findEvent(startedEvents, eventName) };
    }
    default:
      return {};
  }
}

function planAddition(
  events: LearnerEvent[],
  { id, eventName, dateRange }: Intent,
  replacedEvent: LearnerEvent | undefined,
): EventChange {
  const name = replacedEvent?.name ?? eventName;
  const isWithinLimit = replacedEvent !== undefined || events.length < MAX_EVENT_COUNT;
  if (!name || !dateRange || !isWithinLimit) {
    return {};
  }
  // `I have an exam next week` does not replace a stored day of that week.
  const isKnownDate = id === 'addEvent' && replacedEvent && containsRange(dateRange, replacedEvent);
  return {
    removedEvent: replacedEvent,
    addedEvent: isKnownDate ? replacedEvent : { name, ...dateRange },
  };
}

function doRangesOverlap(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

function containsRange(outer: DateRange, inner: DateRange): boolean {
  return outer.startDate <= inner.startDate && inner.endDate <= outer.endDate;
}
