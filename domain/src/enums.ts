export const LEVELS = ['B1', 'B2', 'C1'] as const;
export type Level = (typeof LEVELS)[number];

export const GOALS = ['work', 'study', 'dailyLife', 'exams'] as const;
export type Goal = (typeof GOALS)[number];

export const DRAFT_TYPES = ['email', 'essay', 'prompt'] as const;
export type DraftType = (typeof DRAFT_TYPES)[number];

export const DRAFT_STATUSES = ['draft', 'checking', 'reviewed', 'failed'] as const;
export type DraftStatus = (typeof DRAFT_STATUSES)[number];

export const AUDIENCES = ['manager', 'colleague', 'client', 'professor', 'friend'] as const;
export type Audience = (typeof AUDIENCES)[number];

export const FEEDBACK_CATEGORIES = ['grammar', 'wordChoice', 'tone', 'structure'] as const;
export type FeedbackCategory = (typeof FEEDBACK_CATEGORIES)[number];

export const FEEDBACK_ITEM_STATES = ['open', 'accepted', 'ignored'] as const;
export type FeedbackItemState = (typeof FEEDBACK_ITEM_STATES)[number];

export const WORD_STATUSES = ['known', 'halfKnown', 'struggling'] as const;
export type WordStatus = (typeof WORD_STATUSES)[number];

export const WORD_SOURCE_TYPES = ['reading', 'writing', 'speaking', 'manual'] as const;
export type WordSourceType = (typeof WORD_SOURCE_TYPES)[number];

export const ARTICLE_SOURCES = ['news', 'business', 'academic'] as const;
export type ArticleSource = (typeof ARTICLE_SOURCES)[number];

export const SCENARIOS = ['interview', 'smallTalk', 'meeting', 'custom'] as const;
export type Scenario = (typeof SCENARIOS)[number];

export const GAMES = ['fixSentence', 'pickNatural', 'toneShift'] as const;
export type Game = (typeof GAMES)[number];

export const UNLOCK_ITEM_TYPES = ['persona', 'gamePack'] as const;
export type UnlockItemType = (typeof UNLOCK_ITEM_TYPES)[number];

export const PRACTICE_TYPES = ['writing', 'game', 'review', 'speaking', 'reading'] as const;
export type PracticeType = (typeof PRACTICE_TYPES)[number];
