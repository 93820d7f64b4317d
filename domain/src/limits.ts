// Lengths are in UTF-16 code units. Every limit is inclusive.

export const ACCOUNT_LIMITS = {
  maxEmailLength: 254,
  minPasswordLength: 8,
  maxPasswordLength: 128,
} as const;

export const PASSWORD_RESET_LIMITS = {
  codeLength: 8,
  codeLifetimeMinutes: 15,
  /** Per code. */
  maxAttemptCount: 5,
  /** Per account. */
  maxMailsPerHour: 5,
} as const;

export const DRAFT_LIMITS = {
  minWordCount: 20,
  maxWordCount: 3000,
  /** Maximum body of a feedback request. */
  maxCheckedBodyLength: 40_000,
  /** Maximum body that syncs. Larger than the checked limit, so an overlong paste is kept. */
  maxStoredBodyLength: 200_000,
  maxTitleLength: 200,
  maxPromptLength: 1000,
  maxDraftCount: 5000,
} as const;

export const WORD_LIMITS = {
  maxTermLength: 120,
  maxDefinitionLength: 1000,
  maxExampleLength: 1000,
  maxReviewSessionSize: 20,
  maxEntryCount: 20_000,
} as const;

export const READING_LIMITS = {
  maxSimplifyWordCount: 60,
  maxSentenceLength: 2000,
  maxTitleLength: 200,
  maxPastedWordCount: 10_000,
  maxPastedTextLength: 120_000,
} as const;

export const CONVERSATION_LIMITS = {
  /** Turn records of both speakers. */
  maxTurnCount: 40,
  maxTurnSeconds: 120,
  maxTypedTurnLength: 2000,
  maxScenarioContextLength: 6000,
  maxMemoryLength: 1500,
  minRewardedUserTurnCount: 6,
} as const;

export const PRONUNCIATION_LIMITS = {
  maxRecordingSeconds: 30,
  maxWordCount: 60,
  maxTextLength: 1000,
} as const;

export const TARGET_WPM = { min: 120, max: 170 } as const;

export const GAME_LIMITS = { roundItemCount: 5, maxAnswerLength: 500 } as const;

/** Stands for the missing phrase in a `pickNatural` prompt. */
export const GAME_PROMPT_GAP = '____';

export const COACH_LIMITS = { maxMessageLength: 1000 } as const;
