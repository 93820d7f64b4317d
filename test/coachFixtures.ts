import type { CoachMessage, CoachSuggestion, Dashboard } from '@/api/coach';
import type { MistakeGroup, Progress } from '@/api/progress';

export const REVIEW_SUGGESTION: CoachSuggestion = {
  headline: 'Review 8 words',
  reason: 'You have 8 due today.',
  title: 'Review your words',
  subtitle: '8 due today',
  minutes: 2,
  target: { practiceType: 'review' },
};

export const MISTAKE_TARGET = {
  practiceType: 'game',
  game: 'fixSentence',
  patternId: 'verbPreposition',
} as const;

export function createDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  return {
    suggestion: REVIEW_SUGGESTION,
    latestWpm: null,
    lastPartnerName: null,
    newestArticleIds: [],
    mistakeItemCount: 0,
    ...overrides,
  };
}

export function createCoachMessage(overrides: Partial<CoachMessage> = {}): CoachMessage {
  return {
    id: '2',
    role: 'coach',
    text: 'You’re doing well.',
    suggestion: null,
    createdAt: '2027-03-12T09:00:00.000Z',
    ...overrides,
  };
}

export function createMistakeGroup(overrides: Partial<MistakeGroup> = {}): MistakeGroup {
  return {
    patternId: 'verbPreposition',
    title: 'Prepositions after verbs',
    category: 'grammar',
    status: 'recurring',
    writingCount: 3,
    speakingCount: 2,
    cleanDraftCount: 0,
    cleanConversationCount: 0,
    practiceTarget: MISTAKE_TARGET,
    ...overrides,
  };
}

export function createProgress(overrides: Partial<Progress> = {}): Progress {
  return { issueRates: [], speakingPaces: [], wordbookSizes: [], mistakeGroups: [], ...overrides };
}
