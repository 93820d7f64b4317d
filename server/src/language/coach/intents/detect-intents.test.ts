import { describe, expect, it } from 'vitest';

import { TODAY } from '../../../../test/learner-summaries';
import { detectIntents } from './detect-intents';
import type { Intent, ReplyContext } from './intent';
import { loadIntentContent } from './intent-content';

const content = loadIntentContent();

function detectAfter(lastContext: Partial<ReplyContext>, message: string): Intent[] {
  const context: ReplyContext = { id: 'unknown', subjects: [], repeatCount: 0, ...lastContext };
  const previousReplies = [{ text: '', suggestion: null, context }];
  return detectIntents(content, message, { today: TODAY, previousReplies });
}

describe('a message with several clauses', () => {
  it('holds two requests', () => {
    expect(detectAfter({}, 'whats my streak and what does ballpark mean')).toMatchObject([
      { id: 'streak' },
      { id: 'defineTerm', subjects: ['ballpark'] },
    ]);
  });

  it('gives each event its own date', () => {
    expect(detectAfter({}, 'I have an exam on Monday and an interview on Tuesday')).toMatchObject([
      { eventName: 'exam', dateRange: { startDate: '2027-03-15' } },
      { eventName: 'interview', dateRange: { startDate: '2027-03-16' } },
    ]);
  });

  it('is one request if it is a sentence to check', () => {
    const message = 'Is this right: I have an exam on Monday, and my streak is long';

    expect(detectAfter({}, message)).toMatchObject([{ id: 'checkSentence' }]);
  });

  it('is the question that follows an introduction', () => {
    expect(detectAfter({}, 'This is from my email. Can I say I am agree?')).toMatchObject([
      { id: 'checkSentence', subjects: ['I am agree'] },
    ]);
  });
});

describe('a follow-up', () => {
  it('is the sentence that the last question left out', () => {
    expect(detectAfter({ id: 'checkSentence' }, 'I did a mistake in the meeting')).toMatchObject([
      { id: 'checkSentence', subjects: ['I did a mistake in the meeting'] },
    ]);
  });

  it('can be a new question instead of the sentence', () => {
    expect(detectAfter({ id: 'checkSentence' }, 'How am I doing?')).toMatchObject([
      { id: 'progress' },
    ]);
  });

  it.each([
    ['and in an email?', { id: 'formalWording', subjects: ['push back'] }],
    ['how do you pronounce it', { id: 'pronounceTerm', subjects: ['push back'] }],
    ['what about roll out', { id: 'defineTerm', subjects: ['roll out'] }],
    ['I don’t get it', { id: 'example', subjects: ['push back'] }],
  ])('"%s" continues a definition', (message, expectedIntent) => {
    expect(detectAfter({ id: 'defineTerm', subjects: ['push back'] }, message)).toMatchObject([
      expectedIntent,
    ]);
  });

  it('repeats the last question for another answer', () => {
    expect(detectAfter({ id: 'reading', repeatCount: 1 }, 'another one')).toMatchObject([
      { id: 'reading', repeatCount: 2 },
    ]);
  });

  it('refers to the last event as "it"', () => {
    expect(detectAfter({ eventName: 'exam' }, 'they called it off')).toMatchObject([
      { id: 'cancelEvent', eventName: 'exam' },
    ]);
  });
});

describe('a message after the question about how an event went', () => {
  it.each([
    ['It went well', 'eventWentWell'],
    ['Not so well', 'eventWentBadly'],
    ['It was postponed', 'moveEvent'],
    ['It was moved to Friday', 'moveEvent'],
    ['It was cancelled', 'cancelEvent'],
    ['I don’t know yet', 'pastEvent'],
    ['What does nailed mean?', 'defineTerm'],
    ['Is “I did good” correct?', 'checkSentence'],
    ['I don’t know what to practise', 'next'],
  ])('reads "%s" as %s', (message, id) => {
    expect(detectAfter({ id: 'outcomeQuestion', eventName: 'exam' }, message)).toMatchObject([
      { id },
    ]);
  });
});
