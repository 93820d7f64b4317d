import { z } from 'zod';

import {
  suggestArticle,
  suggestConversation,
  suggestFreeWriting,
  suggestGame,
  suggestMistakePractice,
  suggestNextConversation,
  suggestPrompt,
  suggestWritingPrompt,
} from './activities';
import type { LearnerSummary } from './learner-summary';
import type { Suggestion } from './suggestion';

const ACTIVITIES = {
  conversation: (summary) => suggestNextConversation(summary),
  interview: (summary) => suggestConversation(summary, 'interview'),
  meeting: (summary) => suggestConversation(summary, 'meeting'),
  smallTalk: (summary) => suggestConversation(summary, 'smallTalk'),
  ownSituation: (summary) => suggestConversation(summary, 'custom'),
  email: () => suggestFreeWriting('email'),
  essay: () => suggestFreeWriting('essay'),
  writingPrompt: (summary) => suggestPrompt(summary),
  examTask: (summary) => suggestPrompt(summary, { goals: ['exams'] }),
  article: (summary) => suggestArticle(summary),
  pickNatural: () => suggestGame('pickNatural'),
  toneShift: () => suggestGame('toneShift'),
  ownMistakes: ({ mistakeGroups }) =>
    mistakeGroups
      .filter(({ status }) => status !== 'fixed')
      .map(suggestMistakePractice)
      .find(({ target }) => target.practiceType === 'game') ?? suggestGame('fixSentence'),
} satisfies Record<string, (summary: LearnerSummary) => Suggestion | null>;

/** How a file of `content/coach/` names a card. */
export const activitySchema = z.strictObject({
  activity: z.enum(Object.keys(ACTIVITIES) as (keyof typeof ACTIVITIES)[]).optional(),
  /** An id of `content/writing-prompts.yaml`, which overrides `activity`. */
  promptId: z.string().optional(),
});

export function suggestActivity(
  summary: LearnerSummary,
  { activity, promptId }: z.output<typeof activitySchema>,
): Suggestion | null {
  const prompt = summary.writingPrompts.find(({ id }) => id === promptId);
  if (prompt) {
    return suggestWritingPrompt(prompt);
  }
  return activity ? ACTIVITIES[activity](summary) : null;
}
