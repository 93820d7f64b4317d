import type { FeedbackCategory, Game, Goal, Scenario, WordStatus } from '@offcuff/domain';

export const GOAL_LABELS: Record<Goal, string> = {
  work: 'Work',
  study: 'Study',
  dailyLife: 'Daily life',
  exams: 'Exams',
};

export const CATEGORY_LABELS: Record<FeedbackCategory, string> = {
  grammar: 'Grammar',
  wordChoice: 'Word choice',
  tone: 'Tone',
  structure: 'Structure',
};

export const WORD_STATUS_LABELS: Record<WordStatus, string> = {
  struggling: 'Struggling',
  halfKnown: 'Half-known',
  known: 'Known',
};

export const SCENARIO_LABELS: Record<Scenario, string> = {
  interview: 'Interview',
  smallTalk: 'Small talk',
  meeting: 'Meeting',
  custom: 'Custom',
};

export const GAME_LABELS: Record<Game, string> = {
  fixSentence: 'Fix the sentence',
  pickNatural: 'Pick the natural phrase',
  toneShift: 'Tone shift',
};
