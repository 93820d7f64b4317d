import { LEVELS } from '@offcuff/domain';

import type { WritingPrompt } from '@/api/writing';
import type { Settings } from '@/stores/settingsStore';

const USED_PENALTY = 10;
const OTHER_GOAL_PENALTY = 1.5;

/** Orders `prompts` by fit: unused ones first, then by the learner's goals and level. */
export function rankPrompts(
  prompts: readonly WritingPrompt[],
  { level, goals }: Settings,
  usedPromptTexts: ReadonlySet<string | null>,
): WritingPrompt[] {
  function calculatePenalty(prompt: WritingPrompt): number {
    const levelDistance = Math.abs(LEVELS.indexOf(prompt.level) - LEVELS.indexOf(level));
    const matchesGoal = prompt.goals.some((goal) => goals.includes(goal));
    const isUsed = usedPromptTexts.has(prompt.text);
    return levelDistance + (matchesGoal ? 0 : OTHER_GOAL_PENALTY) + (isUsed ? USED_PENALTY : 0);
  }

  return [...prompts].sort((first, second) => calculatePenalty(first) - calculatePenalty(second));
}
