import { describe, expect, it } from 'vitest';

import { createSummary, TODAY } from '../../../../test/learner-summaries';
import { detectIntents } from '../intents/detect-intents';
import type { ReplyContext } from '../intents/intent';
import { loadIntentContent } from '../intents/intent-content';
import type { LearnerEvent } from './learner-event';
import { updateEvents } from './update-events';

const content = loadIntentContent();

const MONDAY = '2027-03-15';
const TUESDAY = '2027-03-16';
const FRIDAY = '2027-03-19';

function createEvent(name: string, startDate: string, endDate = startDate): LearnerEvent {
  return { name, startDate, endDate };
}

function applyMessage(
  events: LearnerEvent[],
  message: string,
  lastContext: Partial<ReplyContext> = {},
): LearnerEvent[] {
  const context: ReplyContext = { id: 'unknown', subjects: [], repeatCount: 0, ...lastContext };
  const previousReplies = [{ text: '', suggestion: null, context }];
  const intents = detectIntents(content, message, { today: TODAY, previousReplies });
  return updateEvents(createSummary({ events }), intents).summary.events;
}

describe('a learner with no events', () => {
  it.each([
    ['Can you help me prepare for my interview on Monday?', 'interview'],
    ['How do I prepare for my exam on Monday?', 'exam'],
    ['I was invited to an interview on Monday', 'interview'],
    ['I have an interview on Monday, how do I say that I was laid off?', 'interview'],
    ['I have an interview on Monday, what should I do today?', 'interview'],
    ['I have an interview on Monday. Can we practise tomorrow?', 'interview'],
    ['I have a meeting about my thesis on Monday', 'meeting'],
    ['I had an interview yesterday, the next round is on Monday', 'interview'],
    ['I wrote my essay, it is due on Monday', 'essay'],
    ['Don’t forget my interview on Monday', 'interview'],
    ['I need to write an essay by Monday', 'essay'],
    ['My company has a presentation on Monday', 'presentation'],
    ['I have an exam on the 15th please help', 'exam'],
  ])('gains one from "%s"', (message, name) => {
    expect(applyMessage([], message)).toEqual([createEvent(name, MONDAY)]);
  });

  it.each([
    'Let’s practise an interview today',
    'Can we practise an interview tomorrow?',
    'I will call my mother tomorrow',
    'Is this correct: I have interview on Monday',
    'How do I say I have a meeting tomorrow',
    'I don’t have a meeting tomorrow',
    'I will not go to the meeting tomorrow',
    'I had a meeting last Tuesday',
    'I had a really long meeting on Monday',
    'I did my exam on Monday',
    'On Monday I was in a meeting',
    'I attended a presentation on 2 March',
    'I missed my interview on Monday',
    'My friend has an exam tomorrow',
    'My friend’s exam is tomorrow',
    'Anna has an interview on Friday',
    'My students have an exam tomorrow',
    'Her interview is on Friday',
    'My essay is bad, what should I do today?',
  ])('gains none from "%s"', (message) => {
    expect(applyMessage([], message)).toEqual([]);
  });
});

describe('a stored meeting', () => {
  const events = [createEvent('meeting', FRIDAY)];

  it.each([
    'They cancelled my meeting',
    'Cancel the meeting on Friday',
    'I had to cancel the meeting',
    'The meeting is no longer happening',
    'The meeting is cancelled, what should I do now?',
  ])('is removed by "%s"', (message) => {
    expect(applyMessage(events, message)).toEqual([]);
  });

  it.each([
    'How do I cancel a meeting politely?',
    'How can I say that the meeting is cancelled?',
    'Help me write an email to cancel the meeting',
    'I need to write an email to move the meeting to Monday',
    'Should I cancel my meeting?',
    'What if my meeting is cancelled?',
    'My meeting is not cancelled',
    'Her meeting is cancelled',
    'I am no longer nervous about my meeting',
    'I always forget the meeting agenda',
    'My flight was cancelled so I am late for the meeting',
    'I have a meeting next Friday but my train was cancelled',
    'I have no meeting on Monday',
    'The meeting will be hard, can we talk today?',
    'I have a meeting next week',
  ])('is unchanged by "%s"', (message) => {
    expect(applyMessage(events, message)).toEqual(events);
  });

  it.each(['How do I cancel it politely?', 'My flight is cancelled', 'Never mind'])(
    'is unchanged by the follow-up "%s"',
    (message) => {
      expect(applyMessage(events, message, { eventName: 'meeting' })).toEqual(events);
    },
  );

  it('is moved by a message that denies one day and gives another', () => {
    expect(applyMessage(events, 'My meeting is not happening on Friday, it’s on Monday')).toEqual([
      createEvent('meeting', MONDAY),
    ]);
  });

  it('is kept when the learner repeats the date of another meeting', () => {
    const bothEvents = [createEvent('meeting', MONDAY), ...events];

    expect(applyMessage(bothEvents, 'My meeting is on 19 March')).toEqual(bothEvents);
  });
});

describe('an event with only a week', () => {
  it('takes a day in that week', () => {
    const events = [createEvent('exam', MONDAY, '2027-03-21')];

    expect(applyMessage(events, 'I have an exam on Tuesday')).toEqual([
      createEvent('exam', TUESDAY),
    ]);
  });
});
