import { randomUUID } from 'node:crypto';

import { loadPatterns } from '../src/language/checker/patterns';
import type { LearnerSummary } from '../src/language/coach/learner-summary';
import {
  groupMistakes,
  type MistakeGroup,
  type MistakeOccurrence,
  type PracticeSession,
} from '../src/language/coach/mistake-groups';

export const TODAY = '2027-03-12';

const PATTERNS = loadPatterns();

/** Returns a learner who did every type of practice yesterday and has nothing waiting. */
export function createSummary(overrides: Partial<LearnerSummary> = {}): LearnerSummary {
  const total = { lastDate: '2027-03-11', dayCount: 1 };
  return {
    level: 'C1',
    goals: ['work'],
    coins: 50,
    streakDays: 1,
    now: new Date(`${TODAY}T12:00Z`),
    today: TODAY,
    practiceTotals: { writing: total, speaking: total, reading: total, game: total, review: total },
    drafts: [],
    conversations: [],
    rounds: [],
    mistakeGroups: [],
    wordbook: { totalCount: 0, knownCount: 0, strugglingCount: 0, dueCount: 0 },
    unusedTerm: null,
    personas: [{ id: 'thea', shortName: 'Thea', scenarios: ['meeting', 'smallTalk', 'interview'] }],
    articles: [{ id: 'article', title: 'Why prices rise', minutes: 4 }],
    writingPrompts: [],
    events: [],
    ...overrides,
  };
}

export function createSession(
  date: string,
  sourceType: PracticeSession['sourceType'] = 'writing',
): PracticeSession {
  return { sourceType, sourceId: randomUUID(), createdAt: new Date(date) };
}

export function createOccurrence(overrides: Partial<MistakeOccurrence> = {}): MistakeOccurrence {
  return {
    ...createSession('2027-03-01'),
    id: randomUUID(),
    patternId: 'verbPreposition',
    sentence: 'It depends of the review.',
    start: 11,
    end: 13,
    suggestion: 'on',
    message: 'The verb “depend” takes “on”.',
    ...overrides,
  };
}

export function createGroups(
  occurrences: MistakeOccurrence[],
  sessions: PracticeSession[] = [],
): MistakeGroup[] {
  return groupMistakes(occurrences, sessions, PATTERNS);
}
