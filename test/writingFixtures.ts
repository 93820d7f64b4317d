import { randomUUID } from 'node:crypto';

import type { Feedback, FeedbackItem } from '@/api/writing';
import type { DraftFields } from '@/stores/draftStore';

const FIRST_SENTENCE = 'Great news 🎉🎉 we has a date to discuss about.';

export const DRAFT_BODY = `${FIRST_SENTENCE} The launch is on the first Monday of March, and the whole team is ready for it.`;

export function createDraft(overrides: Partial<DraftFields> = {}): DraftFields {
  return {
    type: 'email',
    title: 'Launch',
    prompt: null,
    audience: null,
    body: DRAFT_BODY,
    ...overrides,
  };
}

/** Returns feedback on `DRAFT_BODY` with two grammar items in its first sentence. */
export function createFeedback(overrides: Partial<Feedback> = {}): Feedback {
  return {
    version: 1,
    status: 'reviewed',
    isFullReview: false,
    body: DRAFT_BODY,
    items: [createItem('has', 'have'), createItem('discuss about', 'discuss')],
    scores: { grammar: 71, wordChoice: 82, tone: 93, structure: 64 },
    scoreReasons: { grammar: ['Two slips.'], wordChoice: [], tone: [], structure: [] },
    coinsEarned: 10,
    ...overrides,
  };
}

function createItem(quote: string, suggestion: string): FeedbackItem {
  const start = DRAFT_BODY.indexOf(quote);
  return {
    id: randomUUID(),
    start,
    end: start + quote.length,
    sentenceStart: 0,
    sentenceEnd: FIRST_SENTENCE.length,
    category: 'grammar',
    message: `Write “${suggestion}”.`,
    suggestion,
    state: 'open',
    patternId: 'verbForm',
    phrase: null,
  };
}
