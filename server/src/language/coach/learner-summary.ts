import type {
  DraftType,
  Game,
  Goal,
  Level,
  LocalDate,
  PracticeType,
  Scenario,
} from '@offcuff/domain';

import type { LearnerEvent } from './events/learner-event';
import type { MistakeGroup } from './mistake-groups';

export interface PracticeTotal {
  lastDate: LocalDate;
  dayCount: number;
}

/** Everything that the Coach knows. Its lists of sessions are newest first. */
export interface LearnerSummary {
  level: Level;
  goals: Goal[];
  coins: number;
  streakDays: number;
  now: Date;
  today: LocalDate;
  /** Has no entry for a type that the learner has never completed. */
  practiceTotals: Partial<Record<PracticeType, PracticeTotal>>;
  drafts: { wordCount: number; itemCount: number }[];
  conversations: {
    personaId: string;
    scenario: Scenario;
    averageWpm: number | null;
    fillerCount: number;
  }[];
  rounds: { game: Game; patternId: string | null; playedAt: Date }[];
  mistakeGroups: MistakeGroup[];
  wordbook: { totalCount: number; knownCount: number; strugglingCount: number; dueCount: number };
  /** A saved term that the learner has never used. It is a goal of their next conversation. */
  unusedTerm: { term: string; addedDate: LocalDate } | null;
  /** Only those that the learner can talk to. */
  personas: { id: string; shortName: string; scenarios: Scenario[] }[];
  /** Only those that the learner has not finished. */
  articles: { id: string; title: string; minutes: number }[];
  writingPrompts: {
    id: string;
    type: DraftType;
    title: string;
    text: string;
    goals: Goal[];
    level: Level;
  }[];
  /** Soonest first. */
  events: LearnerEvent[];
}

export function listUpcomingEvents({ events, today }: LearnerSummary): LearnerEvent[] {
  return events.filter(({ endDate }) => endDate >= today);
}

export function hasPracticed({ practiceTotals }: LearnerSummary): boolean {
  return Object.keys(practiceTotals).length > 0;
}

export function findLatestWpm({ conversations }: LearnerSummary): number | null {
  return conversations.find(({ averageWpm }) => averageWpm !== null)?.averageWpm ?? null;
}

/** Returns the feedback items per 100 words, to one decimal place. */
export function calculateIssueRate(drafts: LearnerSummary['drafts']): number {
  const wordCount = drafts.reduce((sum, draft) => sum + draft.wordCount, 0);
  const itemCount = drafts.reduce((sum, draft) => sum + draft.itemCount, 0);
  return wordCount === 0 ? 0 : Number(((itemCount / wordCount) * 100).toFixed(1));
}
